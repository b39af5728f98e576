import { attachmentsTable, type Attachment, type AttachmentFile } from '@business-travel/domain/attachments';
import { Q } from '@nozbe/watermelondb';
import { differenceBy, groupBy } from 'es-toolkit';
import {
  listRecords,
  prepareCreate,
  prepareDelete,
  prepareUpdate,
  type LocalDatabase,
  type Write,
} from '../../database';
import { defineLocalQuery } from '../../services';

export function listAttachments(database: LocalDatabase, recordId: string): Promise<Attachment[]> {
  return listRecords(database, attachmentsTable, Q.where('recordId', recordId), Q.sortBy('sortIndex'));
}

/** A record without attachments has no key in the result. */
export async function listAttachmentsByRecordId(
  database: LocalDatabase,
  records: { id: string }[],
): Promise<Record<string, Attachment[]>> {
  const hasListedRecord = Q.where('recordId', Q.oneOf(records.map(({ id }) => id)));
  const attachments = await listRecords(database, attachmentsTable, hasListedRecord, Q.sortBy('sortIndex'));
  return groupBy(attachments, ({ recordId }) => recordId);
}

export const attachmentsQuery = defineLocalQuery([attachmentsTable], listAttachments);

/** The writes that make `files` the record's attachments, in that order. Apply them with the record's own write. */
export async function prepareAttachmentWrites(
  database: LocalDatabase,
  recordId: string,
  files: AttachmentFile[],
): Promise<Write[]> {
  const storedAttachments = await listAttachments(database, recordId);
  const deletions = differenceBy(storedAttachments, files, ({ id }) => id).map(({ id }) =>
    prepareDelete(attachmentsTable, id),
  );
  const upserts = files.flatMap((file, sortIndex) => {
    const stored = storedAttachments.find(({ id }) => id === file.id);
    if (!stored) return prepareCreate(attachmentsTable, file.id, { ...file, recordId, sortIndex });
    return stored.sortIndex === sortIndex ? [] : prepareUpdate(attachmentsTable, file.id, { sortIndex });
  });
  return [...deletions, ...upserts];
}
