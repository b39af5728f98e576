import { CoordinatesSchema } from '@business-travel/domain/places';
import { ReplyRequestSchema } from '@business-travel/domain/safety';
import { MINUTE_MS } from '@business-travel/domain/time';
import { ApiError, defineRateLimit, defineRoute, type Route } from '../../http';
import { runTransaction } from '../../run-transaction';
import { savePosition } from './positions';
import { recordReply } from './replies';

const replyLimit = defineRateLimit({ name: 'safety-replies', maxCount: 30, windowMs: 5 * MINUTE_MS });

const POSITION_REFUSALS = {
  sharing_off: 'shareLocation is off, or the user has no company',
  no_active_trip: 'The user has no active trip',
  too_soon: 'The stored position is less than 30 minutes old',
};

export const travellerRoutes: Route[] = [
  defineRoute(
    {
      method: 'POST',
      path: '/safety-replies',
      summary: 'Reply to a safety request, or call for help',
      body: ReplyRequestSchema,
    },
    async ({ context, user: { id: travellerId, companyId }, body: { position, ...reply } }) => {
      if (companyId === null)
        throw new ApiError(409, 'no_company', 'The user has no company to receive the reply');
      await replyLimit.consumeRequest(context, travellerId);
      await runTransaction(context, (transaction, now) =>
        recordReply(transaction, { companyId, travellerId, managerId: null }, reply, now),
      );
      if (position && reply.state === 'help')
        await savePosition(context, travellerId, position, 'help_request');
    },
  ),
  defineRoute(
    {
      method: 'PUT',
      path: '/position',
      summary: "Share the device's position with the company",
      body: CoordinatesSchema,
    },
    async ({ context, user, body }) => {
      const outcome = await savePosition(context, user.id, body, 'periodic');
      if (outcome !== 'saved') throw new ApiError(409, outcome, POSITION_REFUSALS[outcome]);
    },
  ),
];
