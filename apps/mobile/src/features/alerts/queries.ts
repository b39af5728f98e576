import { alertsTable, FeedStatusSchema } from '@business-travel/domain/alerts';
import { Q } from '@nozbe/watermelondb';
import * as v from 'valibot';
import { countRecords, defineLocalValue, findRecord, listRecords, localValuesTable } from '../../database';
import { defineLocalQuery, type AccountServices } from '../../services';

/** The `deliveredAt` of the newest alert that the feed has shown on this device. */
export const lastReadAt = defineLocalValue('alerts-last-read-at', v.number(), 0);

const FeedStatusListSchema = v.array(FeedStatusSchema);
/** Empty until the server has reported them. */
const feedStatuses = defineLocalValue('alert-feed-statuses', FeedStatusListSchema, []);

export async function refreshFeedStatuses({ api, database }: AccountServices): Promise<void> {
  await feedStatuses.writeValue(database, await api.requestJson('alert-feeds', FeedStatusListSchema));
}

export const feedStatusesQuery = defineLocalQuery([localValuesTable], (database) =>
  feedStatuses.readValue(database),
);
export const tripAlertsQuery = defineLocalQuery([alertsTable], (database, tripId: string) =>
  listRecords(database, alertsTable, Q.where('tripId', tripId)),
);
export const alertFeedQuery = defineLocalQuery([alertsTable, localValuesTable], async (database) => ({
  alerts: await listRecords(database, alertsTable, Q.sortBy('deliveredAt', Q.desc)),
  readAt: await lastReadAt.readValue(database),
}));
export const alertQuery = defineLocalQuery([alertsTable], (database, alertId: string) =>
  findRecord(database, alertsTable, alertId),
);
export const unreadCountQuery = defineLocalQuery([alertsTable, localValuesTable], async (database) =>
  countRecords(database, alertsTable, Q.where('deliveredAt', Q.gt(await lastReadAt.readValue(database)))),
);
