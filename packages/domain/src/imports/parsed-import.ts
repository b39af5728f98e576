import * as v from 'valibot';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';
import { createTextSchema } from '../text';
import { InstantSchema } from '../time';
import { SegmentDraftSchema } from '../trips';

export const MAX_IMPORT_TEXT_LENGTH = 200_000;
export const MAX_IMPORT_SEGMENT_COUNT = 100;

const ImportedSegmentSchema = v.object({
  /** Becomes the segment's id, so two devices that accept the same booking create one record. */
  id: IdSchema,
  draft: SegmentDraftSchema,
  decision: v.picklist(['undecided', 'accepted', 'discarded']),
});
export type ImportedSegment = v.InferOutput<typeof ImportedSegmentSchema>;

const ParsedImportSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  state: v.picklist(['pending', 'parsed', 'failed', 'reviewed']),
  failureReason: v.nullable(v.picklist(['no_booking', 'unreadable'])),
  /** The sender of a forwarded mail. Null for pasted text. */
  rawFrom: v.nullable(createTextSchema(320)),
  receivedAt: InstantSchema,
  /** When the vendor sent the confirmation, if the input says so. */
  issuedAt: v.nullable(InstantSchema),
  originalText: v.pipe(v.string(), v.maxLength(MAX_IMPORT_TEXT_LENGTH)),
  segments: v.pipe(v.array(ImportedSegmentSchema), v.maxLength(MAX_IMPORT_SEGMENT_COUNT)),
});
export type ParsedImport = v.InferOutput<typeof ParsedImportSchema>;
export type ImportFailureReason = NonNullable<ParsedImport['failureReason']>;

/** The phone creates a `pending` record, the server parses it once, and the phone records the review. */
export const parsedImportsTable = defineSyncedTable({
  name: 'parsedImports',
  owner: 'user',
  schema: ParsedImportSchema,
});
