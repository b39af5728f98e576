import { attachmentsTable } from '@business-travel/domain/attachments';
import * as v from 'valibot';
import { isAnyOf } from '../../database';
import { defineJob } from '../../jobs';
import { definePushListener, deleteRecords } from '../../sync';

export const deleteBlobJob = defineJob(
  { name: 'delete-blob', payloadSchema: v.object({ key: v.string() }), maxAttemptCount: 25 },
  ({ adapters }, { key }) => adapters.blobStore.deleteBlob(key),
);

/** Deletes an attachment that arrives after another device deleted its record. */
export const orphanedAttachmentListener = definePushListener(
  attachmentsTable,
  async ({ transaction, userId, savedRecords }) => {
    const recordIds = savedRecords.map(({ recordId }) => recordId);
    const tombstones = await transaction
      .selectFrom('tombstones')
      .select('id')
      .where('userId', '=', userId)
      .where(isAnyOf('id', recordIds))
      .execute();
    const orphanIds = savedRecords
      .filter(({ recordId }) => tombstones.some(({ id }) => id === recordId))
      .map(({ id }) => id);
    await deleteRecords(transaction, attachmentsTable, userId, orphanIds);
  },
);
