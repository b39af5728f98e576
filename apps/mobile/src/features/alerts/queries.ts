import { alertsTable } from '@business-travel/domain/alerts';
import { Q } from '@nozbe/watermelondb';
import * as v from 'valibot';
import { countRecords, defineLocalValue, findRecord, listRecords, localValuesTable } from '../../database';
import { defineLocalQuery } from '../../services';

/** The `deliveredAt` of the newest alert that the feed has shown on this device. */
export const lastReadAt = defineLocalValue('alerts-last-read-at', v.number(), 0);

export const alertsQuery = defineLocalQuery([alertsTable], (database) =>
  listRecords(database, alertsTable, Q.sortBy('deliveredAt', Q.desc)),
);
export const alertQuery = defineLocalQuery([alertsTable], (database, alertId: string) =>
  findRecord(database, alertsTable, alertId),
);
export const unreadCountQuery = defineLocalQuery([alertsTable, localValuesTable], async (database) =>
  countRecords(database, alertsTable, Q.where('deliveredAt', Q.gt(await lastReadAt.readValue(database)))),
);
