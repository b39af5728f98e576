import { MAP_ASSETS_VERSION, MapFileSchema } from '@business-travel/domain/base-map';
import { unzipSync } from 'fflate';
import { downloadFile, getAccountPath } from '../../files';
import type { AccountServices } from '../../services';

export function getAssetsDirectory(account: AccountServices): string {
  return getAccountPath(account, 'maps', `assets-${MAP_ASSETS_VERSION}`);
}

/** The archive moves here once it is unpacked, so an interrupted run does not count. */
function getUnpackedDirectory(account: AccountServices): string {
  return `${getAssetsDirectory(account)}/unpacked`;
}

export async function hasMapAssets(account: AccountServices): Promise<boolean> {
  return (await account.adapters.fileStore.listFiles(getUnpackedDirectory(account))).length > 0;
}

/** Stores the glyphs and sprites that all offline maps share, unless they are there. */
export async function downloadMapAssets(account: AccountServices, signal?: AbortSignal): Promise<void> {
  if (await hasMapAssets(account)) return;
  const { fileStore } = account.adapters;
  const directory = getAssetsDirectory(account);
  const path = `${directory}/assets.zip`;
  const archive = await account.api.requestJson('map/assets', MapFileSchema);
  await downloadFile(account, { ...archive, apiPath: 'map/assets/archive', path, signal });
  for (const [name, bytes] of Object.entries(unzipSync(await fileStore.readBytes(path)))) {
    account.closeSignal.throwIfAborted();
    await fileStore.writeBytes(`${directory}/${name}`, new Uint8Array(bytes));
  }
  await fileStore.moveFile(path, `${getUnpackedDirectory(account)}/assets.zip`);
}
