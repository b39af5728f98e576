import { parsedImportsTable, type ParsedImport } from '@business-travel/domain/imports';
import type { ServerContext } from '../../context';
import { enqueueJob } from '../../jobs';
import { lockUsers, saveRecord } from '../../sync';
import { getBlobKey, type ImportFile } from './import-files';
import { parseImportJob } from './parse-import';

/** Stores `bytes` durably and queues their parsing. A mail passes `newImport`, since no device has created it. */
export async function storeImportFile(
  { database, adapters }: ServerContext,
  file: ImportFile,
  bytes: Uint8Array,
  newImport?: ParsedImport,
): Promise<void> {
  const { userId, id } = file;
  await adapters.blobStore.writeBlob(getBlobKey(userId, id), bytes);
  try {
    await database.transaction().execute(async (transaction) => {
      await lockUsers(transaction, [userId]);
      if (newImport) await saveRecord(transaction, parsedImportsTable, userId, newImport);
      await transaction
        .insertInto('importFiles')
        .values(file)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await enqueueJob(transaction, parseImportJob, { payload: { userId, importId: id } });
    });
  } catch (error) {
    // Without its row, the blob would outlive both the retention period and the account.
    await adapters.blobStore.deleteBlob(getBlobKey(userId, id));
    throw error;
  }
}
