import { parsedImportsTable, type ParsedImport } from '@business-travel/domain/imports';
import type { ServerContext } from '../../context';
import { enqueueJob } from '../../jobs';
import { lockUsers, saveRecord } from '../../sync';
import { writeImportBlob, type ImportFile } from './import-files';
import { parseImportJob } from './parse-import';

/** Stores `bytes` durably and queues their parsing. A mail passes `newImport`, since no device has created it. */
export async function storeImportFile(
  context: ServerContext,
  file: ImportFile,
  bytes: Uint8Array,
  newImport?: ParsedImport,
): Promise<void> {
  const { userId, id } = file;
  await writeImportBlob(context, userId, id, bytes);
  await context.database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    if (newImport) await saveRecord(transaction, parsedImportsTable, userId, newImport);
    await transaction
      .insertInto('importFiles')
      .values(file)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await enqueueJob(transaction, parseImportJob, { payload: { userId, importId: id } });
  });
}
