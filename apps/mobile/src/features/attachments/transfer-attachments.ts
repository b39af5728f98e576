import {
  attachmentsTable,
  attachmentUploadsTable,
  type Attachment,
} from '@business-travel/domain/attachments';
import { Q } from '@nozbe/watermelondb';
import { listRecords, listUnsyncedIds, type LocalDatabase } from '../../database';
import { reportUnexpectedError } from '../../expected-errors';
import { downloadFile, uploadFile } from '../../files';
import type { AccountServices } from '../../services';
import { getAttachmentPath, listStoredPaths } from './attachment-files';

interface PendingTransfers {
  uploads: Attachment[];
  downloads: Attachment[];
}

/** The queues are derived from the records and the disk, so they survive a restart and a server restore. */
async function listPendingTransfers(account: AccountServices): Promise<PendingTransfers> {
  const attachments = await listRecords(account.database, attachmentsTable, Q.sortBy('updatedAt', Q.desc));
  const uploadedIds = new Set(
    (await listRecords(account.database, attachmentUploadsTable)).map(({ id }) => id),
  );
  const storedPaths = await listStoredPaths(account);
  const isStored = (attachment: Attachment): boolean =>
    storedPaths.has(getAttachmentPath(account, attachment));
  return {
    uploads: attachments.filter((attachment) => isStored(attachment) && !uploadedIds.has(attachment.id)),
    downloads: attachments.filter((attachment) => !isStored(attachment) && uploadedIds.has(attachment.id)),
  };
}

export async function countPendingUploads(account: AccountServices): Promise<number> {
  return (await listPendingTransfers(account)).uploads.length;
}

/** The databases whose queues were empty at the last scan, and whose attachment tables have not changed since. */
const idleDatabases = new WeakSet<LocalDatabase>();
const observedDatabases = new WeakSet<LocalDatabase>();

function markIdleUntilChanged(database: LocalDatabase): void {
  if (!observedDatabases.has(database)) {
    observedDatabases.add(database);
    database.watermelon
      .withChangesForTables([attachmentsTable.name, attachmentUploadsTable.name])
      .subscribe(() => idleDatabases.delete(database));
  }
  idleDatabases.add(database);
}

/** Skips the scan of every record and file while the database is idle. */
async function scanUnlessIdle(account: AccountServices): Promise<PendingTransfers> {
  const { database } = account;
  if (idleDatabases.has(database)) return { uploads: [], downloads: [] };
  // The mark precedes the scan, so that a change during the scan clears it.
  markIdleUntilChanged(database);
  try {
    const transfers = await listPendingTransfers(account);
    if (transfers.uploads.length + transfers.downloads.length > 0) idleDatabases.delete(database);
    return transfers;
  } catch (error) {
    idleDatabases.delete(database);
    throw error;
  }
}

/** A transfer that fails does not hold up the others. It is repeated after the next sync. */
export async function transferAttachments(account: AccountServices): Promise<void> {
  const { uploads, downloads } = await scanUnlessIdle(account);
  const unsyncedIds = await listUnsyncedIds(account.database, attachmentsTable);

  function describeTransfer(attachment: Attachment): Attachment & { apiPath: string; path: string } {
    return {
      ...attachment,
      apiPath: `attachments/${attachment.id}/content`,
      path: getAttachmentPath(account, attachment),
    };
  }

  for (const attachment of uploads.filter(({ id }) => !unsyncedIds.includes(id))) {
    await uploadFile(account, describeTransfer(attachment)).catch(reportUnexpectedError);
  }
  for (const attachment of downloads) {
    await downloadFile(account, describeTransfer(attachment)).catch(reportUnexpectedError);
  }
}
