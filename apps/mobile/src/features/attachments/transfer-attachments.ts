import {
  attachmentsTable,
  attachmentUploadsTable,
  type Attachment,
} from '@business-travel/domain/attachments';
import { Q } from '@nozbe/watermelondb';
import { listRecords, listUnsyncedIds } from '../../database';
import { reportUnexpectedError } from '../../expected-errors';
import { downloadFile, uploadFile } from '../../files';
import type { AccountServices } from '../../services';
import { getAttachmentPath, listStoredPaths } from './attachment-files';

/** The queues are derived from the records and the disk, so they survive a restart and a server restore. */
async function listPendingTransfers(
  account: AccountServices,
): Promise<{ uploads: Attachment[]; downloads: Attachment[] }> {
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

/** A transfer that fails does not hold up the others. It is repeated after the next sync. */
export async function transferAttachments(account: AccountServices): Promise<void> {
  const { uploads, downloads } = await listPendingTransfers(account);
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
