import type { Instant } from '@business-travel/domain/time';
import type { AirportWait } from '@business-travel/domain/waits';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

interface CachedWaitsTable {
  airport: string;
  waits: JSONColumnType<AirportWait[], string | undefined>;
  isUnavailable: Generated<boolean>;
  expiresAt: Generated<Instant>;
}

export type CachedWaits = Selectable<CachedWaitsTable>;

declare module '../../database/tables' {
  interface Tables {
    cachedWaits: CachedWaitsTable;
    /** A traveller's latest report for an airport. */
    waitReports: { airport: string; userId: string; minutes: number; reportedAt: Instant };
  }
}
