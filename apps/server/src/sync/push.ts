import type { SyncedRecord, SyncedTable } from '@business-travel/domain/records';
import {
  USER_OWNED_TABLES,
  type ChangesByTable,
  type Rejection,
  type WireRecord,
} from '@business-travel/domain/sync';
import type { Instant } from '@business-travel/domain/time';
import { keyBy, partition, uniq, uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { Transaction } from '../database';
import { ApiError } from '../http';
import { describeIssue } from '../http/request-input';
import { deleteRecords } from './delete-records';
import type { PushListener } from './push-listener';
import { findDeletedIds, findRecordIds, findRecords } from './read-records';
import { lockUsers } from './versions';
import { saveRecords } from './write-records';

interface Push {
  transaction: Transaction;
  userId: string;
  now: Instant;
}

interface Outcome {
  accepted: SyncedRecord[];
  rejected: Rejection[];
}

/** A field that the device omits keeps its stored value. In a new record, an omitted nullable field is null. */
function validateRecords(
  { userId, now }: Push,
  table: SyncedTable,
  sentRecords: WireRecord[],
  storedById: Record<string, SyncedRecord>,
): Outcome {
  const nullFields = Object.fromEntries(
    table.columns.filter((column) => column.isNullable).map(({ name }) => [name, null]),
  );
  const outcome: Outcome = { accepted: [], rejected: [] };
  for (const sent of sentRecords) {
    const stored = storedById[sent.id];
    const result = v.safeParse(table.schema, { ...(stored ?? nullFields), ...sent }, { abortEarly: true });
    const rejection = { tableName: table.name, id: sent.id, reason: 'invalid' } as const;
    if (!result.success) {
      outcome.rejected.push({ ...rejection, message: describeIssue(result.issues[0]) });
    } else if (table.isSingleton && sent.id !== userId) {
      outcome.rejected.push({ ...rejection, message: `id (${sent.id}) must equal the user id (${userId})` });
    } else {
      const updatedAt = Math.max(Math.min(result.output.updatedAt, now), stored ? stored.updatedAt + 1 : 0);
      outcome.accepted.push({ ...result.output, updatedAt });
    }
  }
  return outcome;
}

async function rejectOrphans(
  { transaction, userId }: Push,
  table: SyncedTable,
  records: SyncedRecord[],
): Promise<Outcome> {
  const { parent } = table;
  if (!parent) return { accepted: records, rejected: [] };
  const getParentId = (record: SyncedRecord): string => String(Reflect.get(record, parent.column));
  const values = uniq(records.map(getParentId));
  const parentIds = new Set(await findRecordIds(transaction, parent.table, userId, { column: 'id', values }));
  const [accepted, orphans] = partition(records, (record) => parentIds.has(getParentId(record)));
  const rejected = orphans.map((orphan): Rejection => ({
    tableName: table.name,
    id: orphan.id,
    reason: 'parent_deleted',
    message: `${parent.column} (${getParentId(orphan)}) does not exist in ${parent.table.name}`,
  }));
  return { accepted, rejected };
}

/** The winner of a conflict, a stored record or a tombstone, gets a new version so that the device pulls it. */
async function applyUpserts(push: Push, table: SyncedTable, sentRecords: WireRecord[]): Promise<Outcome> {
  if (sentRecords.length === 0) return { accepted: [], rejected: [] };
  const { transaction, userId } = push;
  const ids = sentRecords.map(({ id }) => id);
  const deletedIds = new Set(await findDeletedIds(transaction, table, userId, ids));
  const storedById = keyBy(await findRecords(transaction, table, userId, ids), ({ id }) => id);
  const [staleRecords, newerRecords] = partition(
    uniqBy(sentRecords, ({ id }) => id).filter(({ id }) => !deletedIds.has(id)),
    ({ id, updatedAt }) =>
      typeof updatedAt === 'number' && updatedAt <= (storedById[id]?.updatedAt ?? -Infinity),
  );

  const validation = validateRecords(push, table, newerRecords, storedById);
  const { accepted, rejected } = await rejectOrphans(push, table, validation.accepted);
  const storedWinners = staleRecords.flatMap(({ id }) => storedById[id] ?? []);
  await saveRecords(
    transaction,
    table,
    [...accepted, ...storedWinners].map((record) => ({ ...record, userId })),
  );
  await deleteRecords(transaction, table, userId, [...deletedIds]);
  return { accepted, rejected: [...validation.rejected, ...rejected] };
}

function assertWritableTables(changes: ChangesByTable): void {
  const tableName = Object.keys(changes).find(
    (name) => !USER_OWNED_TABLES.some((table) => table.name === name),
  );
  if (tableName !== undefined) {
    throw new ApiError(
      400,
      'invalid_request',
      `changes: table ${tableName.slice(0, 64)} does not accept pushes`,
    );
  }
}

/** Deletions follow all upserts, so a record that moved out of a deleted trip survives the cascade. */
export async function pushChanges(
  { database, adapters }: ServerContext,
  userId: string,
  changes: ChangesByTable,
  listeners: PushListener[],
): Promise<Rejection[]> {
  assertWritableTables(changes);
  return database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    const push = { transaction, userId, now: adapters.clock.now() };
    const outcomes = new Map<SyncedTable, Outcome>();
    for (const table of USER_OWNED_TABLES) {
      outcomes.set(table, await applyUpserts(push, table, changes[table.name]?.updated ?? []));
    }
    for (const table of USER_OWNED_TABLES.filter(({ isSingleton }) => !isSingleton)) {
      await deleteRecords(transaction, table, userId, changes[table.name]?.deleted ?? []);
    }
    for (const listener of listeners) {
      const savedRecords = outcomes.get(listener.table)?.accepted ?? [];
      const deletedIds = changes[listener.table.name]?.deleted ?? [];
      if (savedRecords.length + deletedIds.length > 0)
        await listener.handlePush({ ...push, savedRecords, deletedIds });
    }
    return [...outcomes.values()].flatMap(({ rejected }) => rejected);
  });
}
