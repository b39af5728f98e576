import { attachmentsTable, type Attachment } from '@business-travel/domain/attachments';
import { journalEntriesTable, type JournalEntry } from '@business-travel/domain/journal';
import { Q } from '@nozbe/watermelondb';
import { findRecord, listRecords, type LocalDatabase } from '../../database';
import { defineLocalQuery } from '../../services';
import { listAttachments, listAttachmentsByRecordId } from '../attachments';

export interface EntryWithPhotos {
  entry: JournalEntry;
  photos: Attachment[];
}

const ENTRY_TABLES = [journalEntriesTable, attachmentsTable];

export async function fetchEntryWithPhotos(
  database: LocalDatabase,
  entryId: string,
): Promise<EntryWithPhotos | null> {
  const entry = await findRecord(database, journalEntriesTable, entryId);
  return entry && { entry, photos: await listAttachments(database, entryId) };
}

/** Newest first. */
async function fetchJournal(database: LocalDatabase, tripId: string): Promise<EntryWithPhotos[]> {
  const entries = await listRecords(
    database,
    journalEntriesTable,
    Q.where('tripId', tripId),
    Q.sortBy('date', Q.desc),
    Q.sortBy('createdAt', Q.desc),
  );
  const photosByEntryId = await listAttachmentsByRecordId(database, entries);
  return entries.map((entry) => ({ entry, photos: photosByEntryId[entry.id] ?? [] }));
}

export const journalQuery = defineLocalQuery(ENTRY_TABLES, fetchJournal);
export const entryQuery = defineLocalQuery(ENTRY_TABLES, fetchEntryWithPhotos);
