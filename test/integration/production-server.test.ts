import { getDatabaseUrl, runAdminStatement } from '@business-travel/dev-server/src/databases';
import { describe, expect, it } from 'vitest';
import { PRODUCTION_ENTRY_PATH, startServerProcess } from '../support/server-process';
import { createTestDatabase } from '../support/test-databases';

/** No provider is configured, and no test sends mail. */
function startProductionServer(DATABASE_URL) {
  const settings = {
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'no-reply@example.com',
    FORWARDING_DOMAIN: 'trips.example.com',
    OPERATOR_CONTACT: 'operator@example.com',
  };
  return startServerProcess({ ...settings, DATABASE_URL }, PRODUCTION_ENTRY_PATH);
}

describe('the production entry point', () => {
  it('migrates an empty database when two processes start at once', async () => {
    const databaseName = `${process.env.TEMPLATE_DATABASE_NAME}_empty`;
    await runAdminStatement(`create database ${databaseName}`);

    const servers = await Promise.all(
      [databaseName, databaseName].map(getDatabaseUrl).map(startProductionServer),
    );

    expect(await Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/ready`)).status))).toEqual([
      200, 200,
    ]);
  });

  it('exits with code 0 on SIGTERM', async () => {
    const { url, sendSignal } = await startProductionServer(await createTestDatabase());
    await fetch(`${url}/ready`);

    expect(await sendSignal('SIGTERM')).toBe(0);
  });
});
