import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BlobStore } from '../ports/blob-store';

export function createDirectoryBlobStore(directory: string): BlobStore {
  const rootDirectory = path.resolve(directory);

  function resolveBlobPath(key: string): string {
    const blobPath = path.resolve(rootDirectory, key);
    if (!blobPath.startsWith(rootDirectory + path.sep)) {
      throw new RangeError(`key (${key}) must resolve to a path inside ${rootDirectory}`);
    }
    return blobPath;
  }

  return {
    async writeBlob(key, bytes) {
      const blobPath = resolveBlobPath(key);
      const temporaryPath = `${blobPath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(blobPath), { recursive: true });
      try {
        await writeFile(temporaryPath, bytes, { flush: true });
        await rename(temporaryPath, blobPath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async readBlob(key) {
      try {
        return await readFile(resolveBlobPath(key));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw error;
      }
    },
    async deleteBlob(key) {
      await rm(resolveBlobPath(key), { force: true });
    },
  };
}
