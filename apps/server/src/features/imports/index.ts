import type { ServerFeature } from '../../feature';
import { deleteExpiredImportFilesJob, deleteOrphanedImportFileJob } from './import-files';
import { parseImportJob, pastedImportListener } from './parse-import';
import { importRoutes } from './routes';
import { startSmtpListener } from './smtp-listener';

export const importsFeature: ServerFeature = {
  routes: importRoutes,
  jobs: [parseImportJob, deleteExpiredImportFilesJob, deleteOrphanedImportFileJob],
  pushListeners: [pastedImportListener],
  startService: startSmtpListener,
};
