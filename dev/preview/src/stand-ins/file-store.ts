import { encodeHex } from '@business-travel/mobile/src/files/encode-hex';
import type { FileStore } from '@business-travel/mobile/src/ports/file-store';

type StorageMethod =
  'getFileUrl' | 'getDisplayUri' | 'listFiles' | 'readBytes' | 'writeBytes' | 'deleteFile' | 'getFreeBytes';

export interface ByteStorage extends Pick<FileStore, StorageMethod> {
  /** Reads a URI that a picker returned. */
  readUri(uri: string): Promise<Uint8Array<ArrayBuffer>>;
}

/** Builds the rest of a `FileStore` on `storage`, and transfers whole files with `fetchResource`. */
export function createFileStore(
  storage: ByteStorage,
  fetchResource: (request: Request) => Promise<Response>,
): FileStore {
  async function storeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<number> {
    await storage.writeBytes(path, bytes);
    return bytes.length;
  }

  return {
    ...storage,
    computeSha256: async (path) =>
      encodeHex(await crypto.subtle.digest('SHA-256', await storage.readBytes(path))),
    importFile: async (sourceUri, path) => storeBytes(path, await storage.readUri(sourceUri)),
    async moveFile(sourcePath, path) {
      await storeBytes(path, await storage.readBytes(sourcePath));
      await storage.deleteFile(sourcePath);
    },
    async deleteDirectory(directory) {
      for (const { name } of await storage.listFiles(directory))
        await storage.deleteFile(`${directory}/${name}`);
    },
    async downloadFile(path, { url, headers, signal, onProgress }) {
      const response = await fetchResource(new Request(url, { headers, signal }));
      if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
      const sizeBytes = await storeBytes(path, new Uint8Array(await response.arrayBuffer()));
      onProgress(sizeBytes);
      return sizeBytes;
    },
    async uploadFile(path, { url, headers, signal, onProgress }) {
      const body = await storage.readBytes(path);
      const response = await fetchResource(new Request(url, { method: 'PUT', headers, signal, body }));
      onProgress(body.length);
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    },
  };
}
