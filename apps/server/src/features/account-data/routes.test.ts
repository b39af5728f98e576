import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { seedDemoData } from '@business-travel/dev-server/src/seed';
import { setUpTestServer } from '@business-travel/test/server';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

async function listTablesContaining(text) {
  const { pool } = server.context;
  const { rows: tables } = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const results = await Promise.all(
    tables.map(({ tablename }) =>
      pool.query(`select 1 from ${tablename} as record where strpos(record::text, $1) > 0`, [text]),
    ),
  );
  return tables.filter((_table, index) => results[index].rowCount > 0).map(({ tablename }) => tablename);
}

describe('GET /account/export', () => {
  it("contains only the user's own trips", async () => {
    const [user, trip] = [await server.createUser(), buildTrip()];
    await server.seedTrip(user, trip);
    await server.seedTrip(await server.createUser(), buildTrip());

    const files = unzipSync(new Uint8Array(await user.api.get('account/export').arrayBuffer()));

    expect(JSON.parse(strFromU8(files['trips.json']))).toEqual([trip]);
  });
});

describe('DELETE /account', () => {
  it("refuses to delete a company's last manager", async () => {
    const { manager } = await seedDemoData(server.context, `${crypto.randomUUID()}.example.com`);

    const response = await server.createApi(manager.token).delete('account');

    expect(await response.json()).toMatchObject({ error: { code: 'last_manager' } });
  });

  it.each(['userId', 'email'])(
    'leaves no row with the %s of a traveller who used every feature',
    async (field) => {
      const { traveller } = await seedDemoData(server.context, `${crypto.randomUUID()}.example.com`);
      await server.runJobs();

      await server.createApi(traveller.token).delete('account');

      expect(await listTablesContaining(traveller[field])).toEqual([]);
    },
  );
});
