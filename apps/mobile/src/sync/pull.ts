import { PullResponseSchema, SYNCED_TABLES, type PullResponse } from '@business-travel/domain/sync';
import { SECOND_MS } from '@business-travel/domain/time';
import { synchronize, type SyncTableChangeSet } from '@nozbe/watermelondb/sync';
import type { ApiClient } from '../api';
import type { LocalDatabase } from '../database';
import { clockOffsetMs } from '../database/clock-offset';
import { encodeRecord } from '../database/column-values';
import { createConflictResolver } from './resolve-conflict';
import { needsFullPull, serverEpoch } from './sync-state';

/** A smaller difference is mostly network latency. */
const MIN_CLOCK_OFFSET_MS = 10 * SECOND_MS;

/** WatermelonDB's change set, by table name. */
type ChangeSet = Record<string, SyncTableChangeSet>;

export class ServerResetError extends Error {
  constructor(readonly epoch: string) {
    super(`The server was reset to epoch ${epoch}`);
  }
}

async function fetchPage(database: LocalDatabase, api: ApiClient, since: number): Promise<PullResponse> {
  const epoch = (await serverEpoch.readValue(database)) ?? undefined;
  const requestedAt = database.clock.now();
  const page = await api.requestJson('sync', PullResponseSchema, { searchParams: { since, epoch } });
  const receivedAt = database.clock.now();
  if (page.reset) throw new ServerResetError(page.epoch);

  // A slow response, or one that arrived while the app was suspended, says nothing about the clock.
  if (receivedAt - requestedAt < MIN_CLOCK_OFFSET_MS) {
    const offsetMs = page.serverTime - receivedAt;
    await clockOffsetMs.writeValue(database, Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : offsetMs);
  }
  await serverEpoch.writeValue(database, page.epoch);
  return page;
}

/** Omits the tables that this version of the app does not have. */
function toChangeSet({ changes }: PullResponse): ChangeSet {
  const changeSet: ChangeSet = {};
  for (const table of SYNCED_TABLES) {
    const tableChanges = changes[table.name];
    if (!tableChanges) continue;
    const updated = tableChanges.updated.map((record) => ({ ...encodeRecord(table, record), id: record.id }));
    changeSet[table.name] = { created: [], updated, deleted: tableChanges.deleted };
  }
  return changeSet;
}

/** Resolves to true when more pages follow. */
async function pullPage(database: LocalDatabase, api: ApiClient): Promise<boolean> {
  const isFullPull = await needsFullPull.readValue(database);
  let hasMore = false;
  await synchronize({
    database: database.watermelon,
    sendCreatedAsUpdated: true,
    migrationsEnabledAtVersion: 1,
    conflictResolver: createConflictResolver(database.watermelon.adapter.migrations),
    async pullChanges({ lastPulledAt, migration }) {
      const page = await fetchPage(database, api, isFullPull || migration ? 0 : (lastPulledAt ?? 0));
      hasMore = page.hasMore;
      return { changes: toChangeSet(page), timestamp: page.timestamp };
    },
  });
  if (isFullPull) await needsFullPull.writeValue(database, false);
  return hasMore;
}

export async function pullAllPages(database: LocalDatabase, api: ApiClient): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await pullPage(database, api);
}
