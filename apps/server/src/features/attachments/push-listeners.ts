import { attachmentsTable } from '@business-travel/domain/attachments';
import { isAnyOf } from '../../database';
import { definePushListener, deleteRecords } from '../../sync';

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
