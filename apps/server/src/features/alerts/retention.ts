import { alertsTable } from '@business-travel/domain/alerts';
import { DAY_MS } from '@business-travel/domain/time';
import { sql } from 'kysely';
import { defineRetentionJob } from '../../jobs';
import { deleteMatchingRecords } from '../../sync';

export const ENDED_ALERT_RETENTION_MS = 90 * DAY_MS;

export const alertRetentionJob = defineRetentionJob('delete-ended-alerts', ({ database }, now) =>
  deleteMatchingRecords(database, alertsTable, sql`expires_at < ${now - ENDED_ALERT_RETENTION_MS}`),
);
