import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, runAdminStatement } from '@business-travel/dev-server/src/databases';
import { openDatabase } from '@business-travel/server/src/database';

function generateSuffix() {
  return randomBytes(6).toString('hex');
}

/** Migrates one template for the whole run. The returned function drops it and every copy of it. */
export default async function createTemplateDatabase() {
  const templateName = `business_travel_test_${generateSuffix()}`;
  await runAdminStatement(`create database ${templateName}`);
  const { pool } = await openDatabase(getDatabaseUrl(templateName), console.error);
  await pool.end();
  process.env.TEMPLATE_DATABASE_NAME = templateName;

  return async () => {
    const rows = await runAdminStatement('select datname from pg_database where starts_with(datname, $1)', [
      templateName,
    ]);
    for (const { datname } of rows) await runAdminStatement(`drop database ${datname} with (force)`);
  };
}

/** Returns the address of an empty, migrated database. */
export async function createTestDatabase() {
  const databaseName = `${process.env.TEMPLATE_DATABASE_NAME}_${generateSuffix()}`;
  await runAdminStatement(`create database ${databaseName} template ${process.env.TEMPLATE_DATABASE_NAME}`);
  return getDatabaseUrl(databaseName);
}
