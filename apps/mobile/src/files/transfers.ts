import { SECOND_MS } from '@business-travel/domain/time';
import { debounce } from 'es-toolkit';
import { assertBackendSuccess, UnreachableError } from '../api';
import type { TransferOptions } from '../ports/file-store';
import type { FileAccount } from './account-path';
import { StorageFullError } from './errors';
import { notifyFilesChanged } from './file-revision';

interface Transfer {
  /** The backend route, without a leading slash. */
  apiPath: string;
  path: string;
  signal?: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
}

interface Download extends Transfer {
  sizeBytes: number;
  /** Omit it only for a file too large to hash in memory. */
  sha256?: string;
}

/** A transfer has no overall timeout, but ends after this long without progress. */
const STALL_TIMEOUT_MS = 30 * SECOND_MS;
/** Left free for the database. */
const RESERVED_BYTES = 20_000_000;
const PARTIAL_FILE_SUFFIX = '.partial';

export async function assertFreeSpace(
  { adapters }: Pick<FileAccount, 'adapters'>,
  sizeBytes: number,
): Promise<void> {
  if ((await adapters.fileStore.getFreeBytes()) < sizeBytes + RESERVED_BYTES)
    throw new StorageFullError(`No space for sizeBytes (${sizeBytes})`);
}

async function runTransfer<TResult>(
  { adapters, session, closeSignal }: FileAccount,
  { apiPath, signal, onProgress }: Transfer,
  startTransfer: (options: TransferOptions) => Promise<TResult>,
): Promise<TResult> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const restartStallTimer = debounce(abortTransfer, STALL_TIMEOUT_MS);
  const outerSignals = signal ? [closeSignal, signal] : [closeSignal];
  try {
    for (const outerSignal of outerSignals) {
      outerSignal.throwIfAborted();
      outerSignal.addEventListener('abort', abortTransfer);
    }
    restartStallTimer();
    return await startTransfer({
      url: `${adapters.network.apiBaseUrl}/${apiPath}`,
      headers: { Authorization: `Bearer ${session.token}` },
      signal: controller.signal,
      onProgress(transferredBytes) {
        restartStallTimer();
        onProgress?.(transferredBytes);
      },
    });
  } catch (cause) {
    throw new UnreachableError(`The transfer of ${apiPath} did not complete`, { cause });
  } finally {
    restartStallTimer.cancel();
    for (const outerSignal of outerSignals) outerSignal.removeEventListener('abort', abortTransfer);
  }
}

/** The file appears at `path` only when it is complete and verified, so a captive portal's page never does. */
export async function downloadFile(account: FileAccount, download: Download): Promise<void> {
  const { fileStore } = account.adapters;
  const { path, sizeBytes, sha256 } = download;
  await assertFreeSpace(account, sizeBytes);
  const partialPath = path + PARTIAL_FILE_SUFFIX;
  try {
    const receivedBytes = await runTransfer(account, download, (options) =>
      fileStore.downloadFile(partialPath, options),
    );
    const isIntact =
      receivedBytes === sizeBytes &&
      (sha256 === undefined || (await fileStore.computeSha256(partialPath)) === sha256);
    if (!isIntact) throw new UnreachableError(`${download.apiPath} returned other content than expected`);
    await fileStore.moveFile(partialPath, path);
    notifyFilesChanged();
  } finally {
    await fileStore.deleteFile(partialPath);
  }
}

/** For a response whose size and checksum are unknown. The caller must rule out a captive portal. */
export async function downloadGeneratedFile(account: FileAccount, download: Transfer): Promise<void> {
  await runTransfer(account, download, (options) =>
    account.adapters.fileStore.downloadFile(download.path, options),
  );
}

/** Sends the file with PUT. Rejects with `ApiError` or `UnreachableError`. */
export async function uploadFile(account: FileAccount, upload: Transfer): Promise<void> {
  const { status, headers, body } = await runTransfer(account, upload, (options) =>
    account.adapters.fileStore.uploadFile(upload.path, options),
  );
  await assertBackendSuccess(new Response(body || null, { status, headers }));
}
