import {
  createPendingImport,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_TITLE_LENGTH,
  parsedImportsTable,
} from '@business-travel/domain/imports';
import { trimToNull } from '@business-travel/domain/text';
import { applyWrites, deleteRecord, findRecord, listUnsyncedIds, prepareCreate } from '../../database';
import { reportUnexpectedError } from '../../expected-errors';
import { assertFreeSpace, FileTooLargeError, getAccountPath, uploadFile } from '../../files';
import type { PickedFile } from '../../ports/media';
import type { AccountServices } from '../../services';

/** Holds each picked file, named by the id of its import, until the server has it. */
const QUEUE_DIRECTORY = 'imports';
const STAGING_FILE_NAME = 'picked-import';

async function listQueuedIds(account: AccountServices): Promise<string[]> {
  const files = await account.adapters.fileStore.listFiles(getAccountPath(account, QUEUE_DIRECTORY));
  return files.map(({ name }) => name);
}

export async function countQueuedFiles(account: AccountServices): Promise<number> {
  return (await listQueuedIds(account)).length;
}

export async function createFileImport(
  account: AccountServices,
  { uri, name, sizeBytes }: PickedFile,
): Promise<void> {
  const { database, adapters } = account;
  if (sizeBytes > MAX_IMPORT_BYTES) throw new FileTooLargeError(sizeBytes, MAX_IMPORT_BYTES);
  await assertFreeSpace(account, sizeBytes);
  const id = database.generateId();
  // The file enters the queue last, because a sync discards a queued file that has no record.
  const stagingPath = getAccountPath(account, STAGING_FILE_NAME);
  await adapters.fileStore.importFile(uri, stagingPath);
  const title = trimToNull(name.slice(0, MAX_IMPORT_TITLE_LENGTH));
  await applyWrites(database, [
    prepareCreate(parsedImportsTable, id, { ...createPendingImport('file', database.clock.now()), title }),
  ]);
  await adapters.fileStore.moveFile(stagingPath, getAccountPath(account, QUEUE_DIRECTORY, id));
}

export async function deleteImport(account: AccountServices, id: string): Promise<void> {
  await deleteRecord(account.database, parsedImportsTable, id);
  await account.adapters.fileStore.deleteFile(getAccountPath(account, QUEUE_DIRECTORY, id));
}

async function uploadQueuedFile(account: AccountServices, id: string): Promise<void> {
  const path = getAccountPath(account, QUEUE_DIRECTORY, id);
  // Another device can have deleted the import.
  if (await findRecord(account.database, parsedImportsTable, id))
    await uploadFile(account, { apiPath: `imports/${id}/file`, path });
  await account.adapters.fileStore.deleteFile(path);
}

/** A file whose upload fails stays queued for the next sync. */
export async function uploadQueuedFiles(account: AccountServices): Promise<void> {
  const queuedIds = await listQueuedIds(account);
  const unsyncedIds = await listUnsyncedIds(account.database, parsedImportsTable);
  for (const id of queuedIds.filter((queuedId) => !unsyncedIds.includes(queuedId))) {
    await uploadQueuedFile(account, id).catch(reportUnexpectedError);
  }
}
