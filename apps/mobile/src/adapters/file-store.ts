import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { encodeHex } from '../files/encode-hex';
import type { FileEntry, FileStore } from '../ports/file-store';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listEntries(directory: Directory, prefix: string): FileEntry[] {
  if (!directory.exists) return [];
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listEntries(entry, `${prefix}${entry.name}/`)
        : { name: prefix + entry.name, sizeBytes: entry.size },
    );
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Much of expo-file-system is synchronous. This turns its exceptions into rejections. */
function runAsPromise<TResult>(operation: () => TResult): Promise<TResult> {
  return Promise.resolve().then(operation);
}

export const fileStore: FileStore = {
  getFileUrl: (path) => getFile(path).uri,
  getDisplayUri: (path) => runAsPromise(() => (getFile(path).exists ? getFile(path).uri : null)),
  listFiles: (directory) => runAsPromise(() => listEntries(new Directory(Paths.document, directory), '')),
  readBytes: (path) => getFile(path).bytes(),
  computeSha256: async (path) =>
    encodeHex(await digest(CryptoDigestAlgorithm.SHA256, await getFile(path).bytes())),
  writeBytes: (path, bytes) => runAsPromise(() => prepareDestination(path).write(bytes)),
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
    return getFile(path).size;
  },
  moveFile: async (sourcePath, path) =>
    getFile(sourcePath).move(prepareDestination(path), { overwrite: true }),
  deleteFile: (path) => runAsPromise(() => deleteIfExists(getFile(path))),
  deleteDirectory: (directory) =>
    runAsPromise(() => deleteIfExists(new Directory(Paths.document, directory))),
  getFreeBytes: () => runAsPromise(() => Paths.availableDiskSpace),
  async downloadFile(path, { url, headers, signal, onProgress }) {
    await File.downloadFileAsync(url, prepareDestination(path), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return getFile(path).size;
  },
  uploadFile: (path, { url, headers, signal, onProgress }) =>
    getFile(path).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),
};
