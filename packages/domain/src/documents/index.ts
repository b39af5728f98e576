import * as v from 'valibot';
import { Sha256Schema } from '../attachments';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';
import { createTextSchema } from '../text';

export const MAX_DOCUMENT_BYTES = 25_000_000;
export const MAX_DOCUMENT_TITLE_LENGTH = 120;
export const PDF_MIME_TYPE = 'application/pdf';
/** PDF readers accept this many bytes before the header. */
const MAX_HEADER_OFFSET = 1024;

export const TravelDocumentSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  companyId: IdSchema,
  /** A document outlives its trip, so this can refer to a deleted one. */
  tripId: v.nullable(IdSchema),
  title: createTextSchema(MAX_DOCUMENT_TITLE_LENGTH),
  sizeBytes: v.number(),
  /** The content of an id never changes. A replacement has a new id. */
  sha256: Sha256Schema,
  /** The name of the company that published it. */
  uploadedBy: v.string(),
});
export type TravelDocument = v.InferOutput<typeof TravelDocumentSchema>;
export const documentsTable = defineSyncedTable({
  name: 'documents',
  owner: 'server',
  schema: TravelDocumentSchema,
});

export const DocumentUploadSchema = v.object({
  title: TravelDocumentSchema.entries.title,
  tripId: v.optional(IdSchema),
  replacesId: v.optional(IdSchema),
});
export type DocumentUpload = v.InferOutput<typeof DocumentUploadSchema>;

/** The header must start a line, after an optional byte order mark, so text that mentions it does not pass. */
export function hasPdfHeader(bytes: Uint8Array): boolean {
  return /^(\xef\xbb\xbf)? *%PDF-\d\.\d/m.test(String.fromCharCode(...bytes.subarray(0, MAX_HEADER_OFFSET)));
}
