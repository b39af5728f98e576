import type { SyncedTable } from '../records';
import { locationConsentsTable } from './location';
import { safetyRepliesTable } from './replies';

export * from './incident';
export * from './itinerary';
export * from './location';
export * from './replies';
export * from './travellers';

export const SAFETY_TABLES: SyncedTable[] = [locationConsentsTable, safetyRepliesTable];
