import { attachmentsTable, attachmentUploadsTable } from '@business-travel/domain/attachments';
import type { ServerContext } from '../../context';
import { enqueueJob } from '../../jobs';
import { findRecord, lockUsers, saveRecord } from '../../sync';
import { deleteBlobJob } from './jobs';

/** The trigger on `attachments` builds the same key. */
function getBlobKey(userId: string, attachmentId: string): string {
  return `attachments/${userId}/${attachmentId}`;
}

/** Stores the bytes of an attachment record, and makes the user's devices download them. */
export async function storeAttachmentContent(
  { database, adapters }: ServerContext,
  userId: string,
  id: string,
  bytes: Uint8Array,
): Promise<void> {
  const key = getBlobKey(userId, id);
  await adapters.blobStore.writeBlob(key, bytes);
  await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    if (await findRecord(transaction, attachmentsTable, userId, id)) {
      await saveRecord(transaction, attachmentUploadsTable, userId, {
        id,
        attachmentId: id,
        updatedAt: adapters.clock.now(),
      });
    } else {
      await enqueueJob(transaction, deleteBlobJob, { payload: { key } });
    }
  });
}

export async function readAttachmentContent(
  { database, adapters }: ServerContext,
  userId: string,
  id: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const upload = await findRecord(database, attachmentUploadsTable, userId, id);
  return upload ? adapters.blobStore.readBlob(getBlobKey(userId, id)) : null;
}
