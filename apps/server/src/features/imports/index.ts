import type { ServerFeature } from '../../feature';
import { parseImportJob, pendingImportListener } from './parse-import';

export const importsFeature: ServerFeature = {
  jobs: [parseImportJob],
  pushListeners: [pendingImportListener],
};
