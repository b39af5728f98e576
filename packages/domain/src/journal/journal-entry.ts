import * as v from 'valibot';
import { LatitudeSchema, LongitudeSchema, MAX_PLACE_NAME_LENGTH } from '../places';
import { POSTCARD_FRAMES } from '../postcards';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';
import { createTextSchema } from '../text';
import { InstantSchema, IsoDateSchema } from '../time';
import { tripsTable } from '../trips';

export const MAX_JOURNAL_TEXT_LENGTH = 5000;
export const MAX_JOURNAL_PHOTO_COUNT = 12;

export const JournalEntrySchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  tripId: IdSchema,
  date: IsoDateSchema,
  text: v.nullable(createTextSchema(MAX_JOURNAL_TEXT_LENGTH)),
  placeName: v.nullable(createTextSchema(MAX_PLACE_NAME_LENGTH)),
  lat: v.nullable(LatitudeSchema),
  lng: v.nullable(LongitudeSchema),
  /** Set when the entry is a saved postcard, whose rendered image is its first photo. */
  postcardFrame: v.nullable(v.picklist(POSTCARD_FRAMES)),
  createdAt: InstantSchema,
});
export type JournalEntry = v.InferOutput<typeof JournalEntrySchema>;

export const journalEntriesTable = defineSyncedTable({
  name: 'journalEntries',
  owner: 'user',
  schema: JournalEntrySchema,
  hasAttachments: true,
  parent: { table: tripsTable, column: 'tripId' },
});
