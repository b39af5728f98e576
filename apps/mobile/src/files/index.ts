export { type FileAccount, getAccountPath } from './account-path';
export { fileRevisionStore, notifyFilesChanged } from './file-revision';
export { downloadFile, downloadGeneratedFile, hasFreeSpace, uploadFile } from './transfers';
export { FileTooLargeError, PhotoAccessDeniedError, StorageFullError } from './errors';
export { shareBytes } from './share-bytes';
