import { createPageSchema, PageQuerySchema } from '@business-travel/domain/companies';
import { IdSchema } from '@business-travel/domain/records';
import {
  ActiveTravellerSchema,
  HelpRequestUpdateSchema,
  ManagerReplyRequestSchema,
  TravellerStatusSchema,
  TravelSummarySchema,
} from '@business-travel/domain/safety';
import * as v from 'valibot';
import { defineRoute, type Route, type SessionUser } from '../../http';
import { runTransaction } from '../../run-transaction';
import { requireManager } from '../companies';
import { getTravelSummary, listActiveTravellers } from './active-travellers';
import { recordReply, updateHelpRequest, type ReplyParties } from './replies';
import { listHelpRequests } from './traveller-statuses';

const ParamsSchema = v.object({ userId: IdSchema });

function getManagerParties(user: SessionUser, travellerId: string): ReplyParties {
  return { companyId: requireManager(user).companyId, managerId: user.id, travellerId };
}

export const teamRoutes: Route[] = [
  defineRoute(
    {
      method: 'GET',
      path: '/company/travellers',
      summary: 'List the members who are travelling now',
      query: PageQuerySchema,
      response: createPageSchema(ActiveTravellerSchema),
    },
    ({ context, user, query }) => listActiveTravellers(context, requireManager(user).companyId, query),
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/company/travel-summary',
      summary: 'Count the members who are travelling now',
      response: TravelSummarySchema,
    },
    ({ context, user }) => getTravelSummary(context, requireManager(user).companyId),
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/company/help-requests',
      summary: 'List the members who need help',
      query: v.pick(PageQuerySchema, ['offset']),
      response: createPageSchema(TravellerStatusSchema),
    },
    ({ context, user, query }) => listHelpRequests(context, requireManager(user), query.offset),
  ),
  defineRoute(
    {
      method: 'PATCH',
      path: '/company/members/:userId/help-request',
      summary: 'Acknowledge or resolve a help request',
      params: ParamsSchema,
      body: HelpRequestUpdateSchema,
    },
    ({ context, user, params, body }) => {
      const parties = getManagerParties(user, params.userId);
      return runTransaction(context, (transaction, now) =>
        updateHelpRequest(transaction, parties, body, now),
      );
    },
  ),
  defineRoute(
    {
      method: 'POST',
      path: '/company/members/:userId/safety-replies',
      summary: "Record a reply on a member's behalf",
      params: ParamsSchema,
      body: ManagerReplyRequestSchema,
    },
    ({ context, user, params, body }) => {
      const parties = getManagerParties(user, params.userId);
      return runTransaction(context, (transaction, now) =>
        recordReply(transaction, parties, { ...body, repliedAt: now }, now),
      );
    },
  ),
];
