import type { MapFile } from '@business-travel/domain/base-map';
import { memoize, Mutex } from 'es-toolkit';
import { downloadFile, getAccountPath } from '../../files';
import type { AccountServices } from '../../services';
import { downloadMapAssets } from '../base-map';

interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?: (downloadedBytes: number) => void;
}

const getMutex = memoize((_key: string) => new Mutex());

/** Two downloads of one file would write to the same temporary path. */
async function runExclusively(key: string, task: () => Promise<void>): Promise<void> {
  await getMutex(key).acquire();
  await task().finally(() => getMutex(key).release());
}

function getFilesDirectory(account: AccountServices): string {
  return getAccountPath(account, 'maps', 'files');
}

/** A file is named by its checksum, so packs and versions share what is unchanged. */
export function getPackFilePath(account: AccountServices, { sha256 }: MapFile): string {
  return `${getFilesDirectory(account)}/${sha256}`;
}

export async function listStoredChecksums(account: AccountServices): Promise<Set<string>> {
  const entries = await account.adapters.fileStore.listFiles(getFilesDirectory(account));
  return new Set(entries.map(({ name }) => name));
}

export function downloadSharedAssets(account: AccountServices, signal?: AbortSignal): Promise<void> {
  return runExclusively('assets', () => downloadMapAssets(account, signal));
}

/** Skips the files that are already stored, which is how a download resumes. */
export async function downloadPackFiles(
  account: AccountServices,
  packId: string,
  files: MapFile[],
  { signal, onProgress }: DownloadOptions = {},
): Promise<void> {
  let completedBytes = 0;
  for (const file of files) {
    await runExclusively(file.sha256, async () => {
      if ((await listStoredChecksums(account)).has(file.sha256)) return;
      await downloadFile(account, {
        ...file,
        apiPath: `map/packs/${packId}/${file.sha256}`,
        path: getPackFilePath(account, file),
        signal,
        onProgress: (transferredBytes) => onProgress?.(completedBytes + transferredBytes),
      });
    });
    completedBytes += file.sizeBytes;
    onProgress?.(completedBytes);
  }
}
