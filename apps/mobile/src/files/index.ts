export { type FileAccount, getAccountPath } from './account-path';
export { fileRevisionStore, notifyFilesChanged } from './file-revision';
export { assertFreeSpace, downloadFile, downloadGeneratedFile, uploadFile } from './transfers';
export { FileTooLargeError, PhotoAccessDeniedError, StorageFullError } from './errors';
export { shareBytes } from './share-bytes';
