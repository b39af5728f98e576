import type { Account, Profile } from '@business-travel/domain/accounts';
import type { Instant } from '@business-travel/domain/time';
import type { Segment, Trip } from '@business-travel/domain/trips';
import type { Generated, Kysely, Transaction as KyselyTransaction } from 'kysely';

export type SyncedRow<TRecord> = TRecord & { userId: string; version: number };

/**
 * The tables that several features read. A feature adds its own by augmenting this interface in its
 * `tables.ts`. Names are camelCase here and snake_case in PostgreSQL.
 */
export interface Tables {
  users: { id: string; email: string; passwordHash: string | null; createdAt: Instant };
  accounts: SyncedRow<Account>;
  profiles: SyncedRow<Profile>;
  trips: SyncedRow<Trip>;
  segments: SyncedRow<Segment>;
  syncCounters: { userId: string; version: Generated<number> };
  syncEpoch: { epoch: string };
  tombstones: { userId: string; tableName: string; id: string; version: number };
}

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;
