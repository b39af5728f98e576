import { DAY_MS } from '@business-travel/domain/time';
import { tripWeatherTable } from '@business-travel/domain/weather';
import { sql } from 'kysely';
import { defineRetentionJob } from '../../jobs';
import { deleteMatchingRecords } from '../../sync';

/** Exceeds the period that a forecast covers. */
const RETENTION_MS = 10 * DAY_MS;

export const weatherRetentionJob = defineRetentionJob('delete-old-weather', async ({ database }, now) => {
  await database
    .deleteFrom('cachedForecasts')
    .where('expiresAt', '<', now - RETENTION_MS)
    .execute();
  await deleteMatchingRecords(database, tripWeatherTable, sql`updated_at < ${now - RETENTION_MS}`);
});
