import { createPageSchema, PageQuerySchema } from '@business-travel/domain/companies';
import { IdSchema } from '@business-travel/domain/records';
import {
  AudienceRequestSchema,
  IncidentDetailsSchema,
  IncidentRequestSchema,
  IncidentSummarySchema,
  RecipientCountSchema,
  RecipientQuerySchema,
  TravellerStatusSchema,
} from '@business-travel/domain/safety';
import { HOUR_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import { createFileResponse, defineRateLimit, defineRoute, type Route } from '../../http';
import { runTransaction } from '../../run-transaction';
import { requireManager } from '../companies';
import { countAudience } from './audience';
import { exportIncidentLog } from './incident-log';
import { getIncidentDetails, listIncidents } from './incident-queries';
import { refreshItineraries } from './itineraries';
import { closeIncident, issueIncident, repeatSafetyRequest } from './manager-actions';
import { listRecipientStatuses } from './traveller-statuses';

const broadcastLimit = defineRateLimit({ name: 'alert-broadcasts', maxCount: 300, windowMs: HOUR_MS });
const ParamsSchema = v.object({ id: IdSchema });

export const incidentRoutes: Route[] = [
  defineRoute(
    {
      method: 'GET',
      path: '/incidents',
      summary: "List the alerts that concern the company's travellers",
      query: v.object({
        offset: PageQuerySchema.entries.offset,
        state: v.optional(v.picklist(['open', 'closed']), 'open'),
      }),
      response: createPageSchema(IncidentSummarySchema),
    },
    ({ context: { database, adapters }, user, query }) =>
      listIncidents(database, requireManager(user).companyId, query, adapters.clock.now()),
  ),
  defineRoute(
    {
      method: 'POST',
      path: '/incidents/audience',
      summary: 'Count the travellers whose itinerary is in an area',
      body: AudienceRequestSchema,
      response: RecipientCountSchema,
    },
    async ({ context, user, body }) => {
      const { companyId } = requireManager(user);
      await refreshItineraries(context);
      return {
        recipientCount: await countAudience(
          context.database,
          companyId,
          body.area,
          context.adapters.clock.now(),
        ),
      };
    },
  ),
  defineRoute(
    {
      method: 'PUT',
      path: '/incidents/:id',
      summary: 'Issue or update an alert',
      params: ParamsSchema,
      body: IncidentRequestSchema,
    },
    async ({ context, user, params, body }) => {
      const manager = requireManager(user);
      await broadcastLimit.consumeRequest(context, manager.id);
      await issueIncident(context, manager, { ...body, ...params });
    },
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/incidents/:id',
      summary: 'Get an alert with its area and counts',
      params: ParamsSchema,
      response: IncidentDetailsSchema,
    },
    ({ context: { database, adapters }, user, params }) =>
      getIncidentDetails(database, requireManager(user).companyId, params.id, adapters.clock.now()),
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/incidents/:id/recipients',
      summary: "List an alert's recipients, those who need help first",
      params: ParamsSchema,
      query: RecipientQuerySchema,
      response: createPageSchema(TravellerStatusSchema),
    },
    ({ context, user, params, query }) =>
      listRecipientStatuses(context, requireManager(user), params.id, query),
  ),
  defineRoute(
    {
      method: 'POST',
      path: '/incidents/:id/reminders',
      summary: 'Ask one or all of those who have not replied again',
      params: ParamsSchema,
      body: v.object({ userId: v.nullish(IdSchema, null) }),
      response: RecipientCountSchema,
    },
    async ({ context, user, params, body }) => {
      const manager = requireManager(user);
      await broadcastLimit.consumeRequest(context, manager.id);
      const recipientCount = await runTransaction(context, (transaction, now) =>
        repeatSafetyRequest(transaction, manager, { ...params, ...body }, now),
      );
      return { recipientCount };
    },
  ),
  defineRoute(
    { method: 'POST', path: '/incidents/:id/close', summary: 'Close an alert', params: ParamsSchema },
    ({ context, user, params }) =>
      runTransaction(context, (transaction, now) =>
        closeIncident(transaction, requireManager(user), params.id, now),
      ),
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/incidents/:id/log',
      summary: "Export an alert's log as CSV",
      params: ParamsSchema,
    },
    async ({ context: { database, adapters }, user, params }) =>
      createFileResponse(
        await exportIncidentLog(database, requireManager(user), params.id, adapters.clock.now()),
        'text/csv; charset=utf-8',
      ),
  ),
];
