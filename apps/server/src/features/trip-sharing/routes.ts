import {
  CalendarFeedSchema,
  CalendarFeedTokenSchema,
  type CalendarFeed,
} from '@business-travel/domain/calendar';
import { HOUR_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import {
  ApiError,
  createFileResponse,
  definePublicRoute,
  defineRateLimit,
  defineRoute,
  type Route,
} from '../../http';
import { ensureFeedToken, findFeedToken, findFeedUserId, revokeFeedToken } from './feed-tokens';
import { buildUserCalendar } from './user-calendar';

const FEED_RESOURCE = { path: '/calendar-feed', response: CalendarFeedSchema };

const feedRateLimit = defineRateLimit({ name: 'calendar-feed', maxCount: 120, windowMs: HOUR_MS });

function toCalendarFeed(token: string | undefined): CalendarFeed {
  return { path: token ? `calendar-feeds/${token}/trips.ics` : null };
}

export const calendarFeedRoutes: Route[] = [
  defineRoute(
    { ...FEED_RESOURCE, method: 'GET', summary: 'Get the link of the calendar feed' },
    async ({ context, user }) => toCalendarFeed(await findFeedToken(context.database, user.id)),
  ),
  defineRoute(
    { ...FEED_RESOURCE, method: 'PUT', summary: 'Turn the calendar feed on, keeping an existing link' },
    async ({ context, user }) => toCalendarFeed(await ensureFeedToken(context.database, user.id)),
  ),
  defineRoute(
    { ...FEED_RESOURCE, method: 'DELETE', summary: 'Revoke the link of the calendar feed' },
    async ({ context, user }) => {
      await revokeFeedToken(context.database, user.id);
      return { path: null };
    },
  ),
  definePublicRoute(
    {
      method: 'GET',
      path: '/calendar-feeds/:token/trips.ics',
      summary: 'Read a calendar feed',
      params: v.object({ token: CalendarFeedTokenSchema }),
    },
    async ({ context, params: { token } }) => {
      const userId = await findFeedUserId(context.database, token);
      if (!userId) throw new ApiError(404, 'not_found', 'token is unknown or revoked');
      await feedRateLimit.consumeRequest(context, token);
      return createFileResponse(
        await buildUserCalendar(context.database, userId, context.adapters.clock.now()),
        'text/calendar; charset=utf-8',
      );
    },
  ),
];
