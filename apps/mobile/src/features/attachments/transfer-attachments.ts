import {
  attachmentsTable,
  attachmentUploadsTable,
  type Attachment,
} from '@business-travel/domain/attachments';
import { Q } from '@nozbe/watermelondb';
import { listIds, listRecords, listUnsyncedIds, observeChanges, type LocalDatabase } from '../../database';
import { reportUnexpectedError } from '../../expected-errors';
import { downloadFile, uploadFile } from '../../files';
import type { AccountServices } from '../../services';
import { getAttachmentPath, getAttachmentUri, listStoredIds } from './attachment-files';

interface PendingTransfers {
  uploads: Attachment[];
  downloads: Attachment[];
}

/** Reads every id and file name, so the queues survive a restart and a server restore. */
async function scanPendingIds(account: AccountServices): Promise<string[]> {
  const ids = await listIds(account.database, attachmentsTable);
  const uploadedIds = new Set(await listIds(account.database, attachmentUploadsTable));
  const storedIds = await listStoredIds(account);
  return ids.filter((id) => storedIds.has(id) !== uploadedIds.has(id));
}

async function listPendingTransfers(account: AccountServices, ids: string[]): Promise<PendingTransfers> {
  const { database } = account;
  const hasListedId = Q.where('id', Q.oneOf(ids));
  const attachments = await listRecords(
    database,
    attachmentsTable,
    hasListedId,
    Q.sortBy('updatedAt', Q.desc),
  );
  const uploadedIds = new Set(await listIds(database, attachmentUploadsTable, hasListedId));
  const transfers: PendingTransfers = { uploads: [], downloads: [] };
  for (const attachment of attachments) {
    const isStored = (await getAttachmentUri(account, attachment)) !== null;
    if (isStored && !uploadedIds.has(attachment.id)) transfers.uploads.push(attachment);
    if (!isStored && uploadedIds.has(attachment.id)) transfers.downloads.push(attachment);
  }
  return transfers;
}

export async function countPendingUploads(account: AccountServices): Promise<number> {
  return (await listPendingTransfers(account, await scanPendingIds(account))).uploads.length;
}

/** The attachments that had a pending transfer at their last check, or have changed since. */
const uncheckedIdsByDatabase = new WeakMap<LocalDatabase, Set<string>>();

/** Only the first call for a database scans the account. */
async function getUncheckedIds(account: AccountServices): Promise<Set<string>> {
  const { database } = account;
  const knownIds = uncheckedIdsByDatabase.get(database);
  if (knownIds) return knownIds;

  const uncheckedIds = new Set<string>();
  const addIds = ({ ids }: { ids: string[] }): void => ids.forEach((id) => uncheckedIds.add(id));
  observeChanges(database, attachmentsTable, addIds);
  observeChanges(database, attachmentUploadsTable, addIds);
  addIds({ ids: await scanPendingIds(account) });
  uncheckedIdsByDatabase.set(database, uncheckedIds);
  return uncheckedIds;
}

async function checkAttachments(account: AccountServices): Promise<PendingTransfers> {
  const uncheckedIds = await getUncheckedIds(account);
  let pendingIds = [...uncheckedIds];
  // Cleared before the check, so that a change during the check is kept.
  uncheckedIds.clear();
  try {
    const transfers = await listPendingTransfers(account, pendingIds);
    pendingIds = [...transfers.uploads, ...transfers.downloads].map(({ id }) => id);
    return transfers;
  } finally {
    for (const id of pendingIds) uncheckedIds.add(id);
  }
}

/** A transfer that fails does not hold up the others. It is repeated after the next sync. */
export async function transferAttachments(account: AccountServices): Promise<void> {
  const { uploads, downloads } = await checkAttachments(account);
  const unsyncedIds = new Set(await listUnsyncedIds(account.database, attachmentsTable));

  function describeTransfer(attachment: Attachment): Attachment & { apiPath: string; path: string } {
    return {
      ...attachment,
      apiPath: `attachments/${attachment.id}/content`,
      path: getAttachmentPath(account, attachment),
    };
  }

  for (const attachment of uploads.filter(({ id }) => !unsyncedIds.has(id))) {
    await uploadFile(account, describeTransfer(attachment)).catch(reportUnexpectedError);
  }
  for (const attachment of downloads) {
    await downloadFile(account, describeTransfer(attachment)).catch(reportUnexpectedError);
  }
}
