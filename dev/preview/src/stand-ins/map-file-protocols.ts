import { addProtocol, type RequestParameters } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { browserStorage } from './browser-storage';

// MapLibre Native reads `file://` and `pmtiles://file://` URLs itself. These handlers do so from browser storage.

const FILE_URL_PREFIX = browserStorage.getFileUrl('');
const STORAGE_URL_PREFIX = 'storage://';
const archiveProtocol = new Protocol();

addProtocol('storage', async ({ url, type }) => {
  const response = new Response(await browserStorage.readBytes(url.slice(STORAGE_URL_PREFIX.length)));
  const data: unknown = await (type === 'json' ? response.json() : response.arrayBuffer());
  return { data };
});

addProtocol('pmtiles', async (request, controller) => {
  const fileUrl = request.url.replace(/^pmtiles:\/\/|(\/\d+){3}$/g, '');
  if (!archiveProtocol.get(fileUrl)) {
    const bytes = await browserStorage.readBytes(fileUrl.slice(FILE_URL_PREFIX.length));
    archiveProtocol.add(new PMTiles(new FileSource(new File([bytes], fileUrl))));
  }
  return archiveProtocol.tilev4(request, controller);
});

/** maplibre-gl accepts no handler for the `file` protocol. */
export function redirectFileRequest(url: string): RequestParameters {
  return { url: url.startsWith(FILE_URL_PREFIX) ? url.replace(FILE_URL_PREFIX, STORAGE_URL_PREFIX) : url };
}
