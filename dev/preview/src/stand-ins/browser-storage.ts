import type { ByteStorage } from './file-store';

/** Cache Storage keys are URLs. Nothing requests them. */
const ROOT_URL = `${location.origin}/files/`;
const objectUrlsByPath = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open('files');
}

async function readBlob(path: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(ROOT_URL + path);
  return response?.blob();
}

/** Keeps the app's files in Cache Storage, which survives a reload. */
export const browserStorage: ByteStorage = {
  getFileUrl: (path) => `file:///${path}`,
  async getDisplayUri(path) {
    const blob = await readBlob(path);
    if (!blob) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },
  async listFiles(directory) {
    const directoryUrl = `${ROOT_URL}${directory}/`;
    const urls = (await (await openCache()).keys()).map(({ url }) => decodeURI(url));
    const names = urls
      .filter((url) => url.startsWith(directoryUrl))
      .map((url) => url.slice(directoryUrl.length));
    return Promise.all(
      names.map(async (name) => ({ name, sizeBytes: (await readBlob(`${directory}/${name}`))?.size ?? 0 })),
    );
  },
  async readBytes(path) {
    const blob = await readBlob(path);
    if (!blob) throw new Error(`path (${path}) does not exist`);
    return new Uint8Array(await blob.arrayBuffer());
  },
  async writeBytes(path, bytes) {
    const type = path.includes('.pdf') ? 'application/pdf' : 'application/octet-stream';
    objectUrlsByPath.delete(path);
    await (await openCache()).put(ROOT_URL + path, new Response(new Blob([bytes], { type })));
  },
  async deleteFile(path) {
    await (await openCache()).delete(ROOT_URL + path);
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};
