import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createFileStore } from '@business-travel/dev-preview/src/stand-ins/file-store';

/** A `FileStore` on real files under `rootDirectory`. */
export function createDirectoryFileStore(rootDirectory, fetchResource) {
  const resolvePath = (path) => join(rootDirectory, path);
  const storage = {
    getFileUrl: (path) => `file://${resolvePath(path)}`,
    getDisplayUri: async (path) => (existsSync(resolvePath(path)) ? storage.getFileUrl(path) : null),
    async listFiles(directory) {
      const names = existsSync(resolvePath(directory))
        ? await readdir(resolvePath(directory), { recursive: true })
        : [];
      const entries = await Promise.all(
        names.map(async (name) => ({ name, stats: await stat(join(rootDirectory, directory, name)) })),
      );
      return entries
        .filter(({ stats }) => stats.isFile())
        .map(({ name, stats }) => ({ name, sizeBytes: stats.size }));
    },
    readBytes: async (path) => new Uint8Array(await readFile(resolvePath(path))),
    async writeBytes(path, bytes) {
      await mkdir(dirname(resolvePath(path)), { recursive: true });
      await writeFile(resolvePath(path), bytes);
    },
    deleteFile: (path) => rm(resolvePath(path), { force: true }),
    getFreeBytes: async () => 10_000_000_000,
    readUri: async (uri) => new Uint8Array(await readFile(uri.replace('file://', ''))),
  };
  return createFileStore(storage, fetchResource);
}
