import { createApiClient } from '@business-travel/mobile/src/api';
import {
  applyWrites,
  deleteRecord,
  listRecords,
  openLocalDatabase,
  prepareCreate,
  updateRecord,
} from '@business-travel/mobile/src/database';
import { rejections, runSync } from '@business-travel/mobile/src/sync';
import { onTestFinished } from 'vitest';
import { createDirectoryFileStore } from './directory-file-store';
import { createSqliteDriver } from './sqlite-driver';

/** A reply that is not from the backend. The client does not retry it, so a test loses exactly one response. */
export function createPortalResponse() {
  return new Response('<html>Hotel Wi-Fi</html>', { status: 401 });
}

/** The app's real database and sync code, without screens. Assign `device.fetch` to alter the network. */
export function createDevice(
  server,
  user,
  { clockSkewMs = 0, definition = undefined, databaseDriver = undefined } = {},
) {
  if (!databaseDriver) {
    databaseDriver = createSqliteDriver();
    onTestFinished(databaseDriver.deleteDirectory);
  }
  const clock = { now: () => server.adapters.clock.now() + clockSkewMs };
  const database = openLocalDatabase({ databaseDriver, clock }, user.userId, definition);
  const network = { apiBaseUrl: server.url, fetch: (request, init) => device.fetch(request, init) };
  const api = createApiClient(network, { token: user.token });

  const fileStore = createDirectoryFileStore(`${databaseDriver.directory}/files`, network.fetch);

  const device = {
    /** The part of `AccountServices` that works without React Native. */
    account: {
      session: user,
      api,
      database,
      adapters: { clock, network, fileStore },
      closeSignal: new AbortController().signal,
    },
    database,
    databaseDriver,
    api,
    fetch,
    runSync: () => runSync(database, api),
    listRecords: (table) => listRecords(database, table),
    listRejections: () => rejections.readValue(database),
    createRecords: (table, records) =>
      applyWrites(
        database,
        records.map((record) => prepareCreate(table, record.id, record)),
      ),
    updateRecord: (table, id, changes) => updateRecord(database, table, id, changes),
    deleteRecord: (table, id) => deleteRecord(database, table, id),
    /** Runs a sync through `faultyFetch`, and ignores its failure. */
    async runFaultySync(faultyFetch) {
      device.fetch = faultyFetch;
      await device.runSync().catch(() => undefined);
      device.fetch = fetch;
    },
  };
  return device;
}

/** The server applies a push, but the device never sees the response. */
export async function dropPushResponse(request) {
  const response = await fetch(request);
  return request.method === 'POST' ? createPortalResponse() : response;
}
