import * as v from 'valibot';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES, type RecordFields } from '../records';
import { createTextSchema } from '../text';
import { InstantSchema, type Instant } from '../time';
import { SegmentDraftSchema } from '../trips';

export const MAX_IMPORT_BYTES = 25_000_000;
export const MAX_IMPORT_PDF_PAGE_COUNT = 50;
export const MAX_IMPORT_NESTING_DEPTH = 10;
export const MAX_IMPORT_TEXT_LENGTH = 200_000;
export const MAX_IMPORT_SEGMENT_COUNT = 100;
export const MAX_IMPORT_TITLE_LENGTH = 200;
export const MAX_SENDER_LENGTH = 320;

const ImportedSegmentSchema = v.object({
  /** Becomes the segment's id, so two devices that accept the same booking create one record. */
  id: IdSchema,
  draft: SegmentDraftSchema,
  /** The reading with day and month swapped. It is present until the traveller chooses one of the two orders. */
  swappedDraft: v.optional(SegmentDraftSchema),
  decision: v.picklist(['undecided', 'accepted', 'discarded']),
});
export type ImportedSegment = v.InferOutput<typeof ImportedSegmentSchema>;

const FailureReasonSchema = v.picklist([
  'no_booking',
  'no_text',
  'unreadable',
  'encrypted',
  'too_large',
  'too_many_pages',
  'too_deeply_nested',
  'too_many_segments',
  'unknown_sender',
  'unverified_sender',
]);
export type ImportFailureReason = v.InferOutput<typeof FailureReasonSchema>;

const ParsedImportSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  source: v.picklist(['mail', 'paste', 'file']),
  state: v.picklist(['pending', 'parsed', 'failed', 'reviewed']),
  failureReason: v.nullable(FailureReasonSchema),
  /** The subject of a mail or the name of a file. */
  title: v.nullable(createTextSchema(MAX_IMPORT_TITLE_LENGTH)),
  /** The sender of a forwarded mail. */
  rawFrom: v.nullable(createTextSchema(MAX_SENDER_LENGTH)),
  receivedAt: InstantSchema,
  /** When the vendor sent the confirmation, if the input says so. */
  issuedAt: v.nullable(InstantSchema),
  /** The pasted text, or the readable text of a mail or file once it is parsed. */
  originalText: v.pipe(v.string(), v.maxLength(MAX_IMPORT_TEXT_LENGTH)),
  segments: v.pipe(v.array(ImportedSegmentSchema), v.maxLength(MAX_IMPORT_SEGMENT_COUNT)),
});
export type ParsedImport = v.InferOutput<typeof ParsedImportSchema>;

/** A record starts as `pending`, the server parses it once, and the phone records the review. */
export const parsedImportsTable = defineSyncedTable({
  name: 'parsedImports',
  owner: 'user',
  schema: ParsedImportSchema,
});

export function createPendingImport(
  source: ParsedImport['source'],
  receivedAt: Instant,
): RecordFields<ParsedImport> {
  return {
    source,
    state: 'pending',
    failureReason: null,
    title: null,
    rawFrom: null,
    receivedAt,
    issuedAt: null,
    originalText: '',
    segments: [],
  };
}
