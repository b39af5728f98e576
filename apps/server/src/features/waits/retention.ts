import { DAY_MS } from '@business-travel/domain/time';
import { airportWaitsTable } from '@business-travel/domain/waits';
import { sql } from 'kysely';
import { defineRetentionJob } from '../../jobs';
import { deleteMatchingRecords } from '../../sync';

const RETENTION_MS = 7 * DAY_MS;

export const waitRetentionJob = defineRetentionJob('delete-old-waits', async ({ database }, now) => {
  await database
    .deleteFrom('cachedWaits')
    .where('expiresAt', '<', now - RETENTION_MS)
    .execute();
  await deleteMatchingRecords(database, airportWaitsTable, sql`updated_at < ${now - RETENTION_MS}`);
});
