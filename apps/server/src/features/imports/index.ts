import type { ServerFeature } from '../../feature';
import { deleteExpiredImportFilesJob } from './import-files';
import { parseImportJob, pastedImportListener } from './parse-import';
import { importRoutes } from './routes';
import { startSmtpListener } from './smtp-listener';

export const importsFeature: ServerFeature = {
  routes: importRoutes,
  jobs: [parseImportJob, deleteExpiredImportFilesJob],
  pushListeners: [pastedImportListener],
  startService: startSmtpListener,
};
