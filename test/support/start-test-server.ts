import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readDevConfig } from '@business-travel/dev-server/src/dev-config';
import { createFakeAdapters } from '@business-travel/dev-server/src/fakes';
import { createDevRoutes } from '@business-travel/dev-server/src/routes';
import { seedTripPlans } from '@business-travel/dev-server/src/seed/trips';
import { seedRecords, seedUser } from '@business-travel/dev-server/src/seed/users';
import { JOBS } from '@business-travel/server/src/features';
import { runPendingJobs } from '@business-travel/server/src/jobs';
import { createLogger } from '@business-travel/server/src/logger';
import { createServerContext, startHttpServer } from '@business-travel/server/src/start-server';
import { mapValues } from 'es-toolkit';
import ky from 'ky';
import { createTestDatabase } from './test-databases';

/** The real HTTP server on a loopback port, with its own database and fake providers. Jobs wait for `runJobs`. */
export async function startTestServer({
  settings = {},
  adapters: adapterOverrides = {},
  logger = createLogger(process.env.LOG_LEVEL ?? 'silent'),
} = {}) {
  const blobDirectory = await mkdtemp(path.join(tmpdir(), 'business-travel-blobs-'));
  const config = readDevConfig({
    DATABASE_URL: settings.DATABASE_URL ?? (await createTestDatabase()),
    BLOB_DIRECTORY: blobDirectory,
    PORT: '0',
    ...settings,
  });
  const adapters = { ...createFakeAdapters(config), ...adapterOverrides };
  const context = await createServerContext(config, adapters, logger);
  const httpServer = await startHttpServer(context, createDevRoutes(adapters));
  const url = `http://127.0.0.1:${httpServer.port}`;
  const anonymousApi = ky.create({ prefixUrl: url, throwHttpErrors: false, retry: 0, timeout: false });

  function createApi(token) {
    return anonymousApi.extend({ headers: { Authorization: `Bearer ${token}` } });
  }

  return {
    url,
    context,
    adapters,
    database: context.database,
    anonymousApi,
    createApi,
    /** Returns `{ userId, email, token, api }`. */
    async createUser(profileFields = {}) {
      const session = await seedUser(context, profileFields);
      return { ...session, api: createApi(session.token) };
    },
    seedRecords: (user, table, records) => seedRecords(context, user, table, records),
    seedTrip: (user, trip, segments = []) => seedTripPlans(context, user, [{ trip, segments }]),
    /** Sends `POST /sync`. `changes` maps table names to `updated` records and `deleted` ids, both optional. */
    pushChanges(user, changes, requestOptions = {}) {
      const json = {
        changes: mapValues(changes, (tableChanges) => ({ updated: [], deleted: [], ...tableChanges })),
      };
      return createApi(user.token).post('sync', { json, ...requestOptions });
    },
    /** The user's records of `table`, as a device would pull them. */
    async pullRecords(user, table) {
      const { changes } = await createApi(user.token).get('sync?since=0').json();
      return changes[table.name]?.updated ?? [];
    },
    /** Returns the token, for `adapters.pushGateway.listMessages`. */
    async registerPushToken(user) {
      const token = `ExponentPushToken[${crypto.randomUUID()}]`;
      await createApi(user.token).put('push-token', { json: { token } });
      return token;
    },
    runJobs: () => runPendingJobs(context, JOBS),
    async stop() {
      await httpServer.stop(0);
      await context.pool.end();
      await rm(blobDirectory, { recursive: true });
    },
  };
}
