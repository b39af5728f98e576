import {
  PullResponseSchema,
  SYNCED_TABLES,
  USER_OWNED_TABLES,
  type PullResponse,
  type Rejection,
} from '@business-travel/domain/sync';
import { SECOND_MS } from '@business-travel/domain/time';
import { synchronize } from '@nozbe/watermelondb/sync';
import { groupBy, mapValues } from 'es-toolkit';
import type { ApiClient } from '../api';
import type { LocalDatabase } from '../database';
import { clockOffsetMs } from '../database/clock-offset';
import { encodeRecord } from '../database/column-values';
import { pushChangeSet, sendDeletions, type ChangeSet } from './push';
import { recoverFromReset } from './recover-from-reset';
import { createConflictResolver } from './resolve-conflict';
import { needsDeletionReplay, needsFullPull, recentDeletions, rejections, serverEpoch } from './sync-state';

/** A smaller difference is mostly network latency. */
const MIN_CLOCK_OFFSET_MS = 10 * SECOND_MS;

const SYNC_OPTIONS = { sendCreatedAsUpdated: true, migrationsEnabledAtVersion: 1 };

class ServerResetError extends Error {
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
    ...SYNC_OPTIONS,
    database: database.watermelon,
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

async function pullAllPages(database: LocalDatabase, api: ApiClient): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await pullPage(database, api);
}

/** Resolves to true when there was a change to push. */
async function pushLocalChanges(database: LocalDatabase, api: ApiClient): Promise<boolean> {
  let hasPushed = false;
  let rejected: Rejection[] = [];
  await synchronize({
    ...SYNC_OPTIONS,
    database: database.watermelon,
    // WatermelonDB pushes only after a pull, and all pages were pulled already.
    pullChanges: ({ lastPulledAt }) => Promise.resolve({ changes: {}, timestamp: lastPulledAt ?? 1 }),
    async pushChanges({ changes }: { changes: ChangeSet }) {
      hasPushed = USER_OWNED_TABLES.some(({ name }) => Object.values(changes[name] ?? {}).flat().length > 0);
      rejected = await pushChangeSet(database, api, changes);
      const rejectedByTable = groupBy(rejected, ({ tableName }) => tableName);
      return { experimentalRejectedIds: mapValues(rejectedByTable, (group) => group.map(({ id }) => id)) };
    },
  });
  await rejections.writeValue(database, rejected);
  return hasPushed;
}

/** Resolves to true when a reset had requested the replay. */
async function replayDeletions(database: LocalDatabase, api: ApiClient): Promise<boolean> {
  if (!(await needsDeletionReplay.readValue(database))) return false;
  await sendDeletions(api, await recentDeletions.readValue(database));
  await needsDeletionReplay.writeValue(database, false);
  return true;
}

async function exchangeChanges(database: LocalDatabase, api: ApiClient): Promise<void> {
  await pullAllPages(database, api);
  const hasPushed = await pushLocalChanges(database, api);
  const hasReplayed = await replayDeletions(database, api);
  if (hasPushed || hasReplayed) await pullAllPages(database, api);
}

/** Pulls, pushes, and pulls the winners of any conflicts. Only one call may run at a time per database. */
export async function runSync(database: LocalDatabase, api: ApiClient): Promise<void> {
  try {
    await exchangeChanges(database, api);
  } catch (error) {
    if (!(error instanceof ServerResetError)) throw error;
    await recoverFromReset(database, error.epoch);
    await exchangeChanges(database, api);
  }
}
