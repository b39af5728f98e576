import * as v from 'valibot';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';

export const MAX_ATTACHMENT_BYTES = 15_000_000;

export const FILE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
  'application/vnd.apple.pkpass': 'pkpass',
} as const;
export type AttachmentMimeType = keyof typeof FILE_EXTENSIONS;

export const Sha256Schema = v.pipe(v.string(), v.regex(/^[\da-f]{64}$/));

/** The content of an id never changes. */
export const AttachmentFileSchema = v.object({
  id: IdSchema,
  mimeType: v.picklist(Object.keys(FILE_EXTENSIONS) as AttachmentMimeType[]),
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_ATTACHMENT_BYTES)),
  sha256: Sha256Schema,
});
export type AttachmentFile = v.InferOutput<typeof AttachmentFileSchema>;

const AttachmentSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  ...AttachmentFileSchema.entries,
  /** A record in a table that has `hasAttachments`. */
  recordId: IdSchema,
  sortIndex: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1000)),
});
export type Attachment = v.InferOutput<typeof AttachmentSchema>;
export const attachmentsTable = defineSyncedTable({
  name: 'attachments',
  owner: 'user',
  schema: AttachmentSchema,
});

/** Has a record for each attachment whose bytes the server holds. `id` equals `attachmentId`. */
export const attachmentUploadsTable = defineSyncedTable({
  name: 'attachmentUploads',
  owner: 'server',
  schema: v.object({ ...SYNCED_RECORD_ENTRIES, attachmentId: IdSchema }),
  parent: { table: attachmentsTable, column: 'attachmentId' },
});
