import * as v from 'valibot';
import { InstantSchema, type Instant } from '../time';
import { listColumns, type Column } from './columns';

/** Lower case only, because PostgreSQL returns UUIDs in lower case and the phone compares ids as text. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/));

export const SYNCED_RECORD_ENTRIES = { id: IdSchema, updatedAt: InstantSchema };

export interface SyncedRecord {
  id: string;
  updatedAt: Instant;
}

/** What a caller provides to create a record. */
export type RecordFields<TRecord> = Omit<TRecord, keyof SyncedRecord>;

export type RecordSchema<TRecord> = v.GenericSchema<unknown, TRecord> & { entries: v.ObjectEntries };

export interface Table<TRecord = { id: string }> {
  name: string;
  schema: RecordSchema<TRecord>;
  columns: Column[];
}

export interface SyncedTable<TRecord extends SyncedRecord = SyncedRecord> extends Table<TRecord> {
  /** Devices push and pull `user` tables, and only pull `server` tables. */
  owner: 'user' | 'server';
  /** Each user has one record, whose `id` is the user's id. */
  isSingleton?: boolean;
  /** Deleting a record deletes its attachments. */
  hasAttachments?: boolean;
  /** Deleting the parent record deletes the records that refer to it through `column`. */
  parent?: { table: SyncedTable; column: string };
}

export function defineSyncedTable<TRecord extends SyncedRecord>(
  definition: Omit<SyncedTable<TRecord>, 'columns'>,
): SyncedTable<TRecord> {
  return { ...definition, columns: listColumns(definition.schema.entries) };
}
