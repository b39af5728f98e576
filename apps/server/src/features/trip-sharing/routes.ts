import { randomBytes } from 'node:crypto';
import {
  CalendarFeedSchema,
  CalendarFeedTokenSchema,
  type CalendarFeed,
} from '@business-travel/domain/calendar';
import { HOUR_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import { ApiError, definePublicRoute, defineRateLimit, defineRoute, type Route } from '../../http';
import { buildUserCalendar } from './user-calendar';

declare module '../../database/tables' {
  interface Tables {
    /** The token is not hashed, so that each of the user's devices can show the link. It only reads this database's trips. */
    calendarFeeds: { userId: string; token: string };
  }
}

const TOKEN_BYTE_COUNT = 32;
const FEED_RESOURCE = { path: '/calendar-feed', response: CalendarFeedSchema };

const feedRateLimit = defineRateLimit({ name: 'calendar-feed', maxCount: 120, windowMs: HOUR_MS });

function toCalendarFeed(token: string | undefined): CalendarFeed {
  return { path: token ? `calendar-feeds/${token}/trips.ics` : null };
}

export const calendarFeedRoutes: Route[] = [
  defineRoute(
    { ...FEED_RESOURCE, method: 'GET', summary: 'Get the link of the calendar feed' },
    async ({ context, user }) => {
      const feed = await context.database
        .selectFrom('calendarFeeds')
        .select('token')
        .where('userId', '=', user.id)
        .executeTakeFirst();
      return toCalendarFeed(feed?.token);
    },
  ),
  defineRoute(
    { ...FEED_RESOURCE, method: 'PUT', summary: 'Turn the calendar feed on, keeping an existing link' },
    async ({ context, user }) => {
      const { token } = await context.database
        .insertInto('calendarFeeds')
        .values({ userId: user.id, token: randomBytes(TOKEN_BYTE_COUNT).toString('base64url') })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId: user.id }))
        .returning('token')
        .executeTakeFirstOrThrow();
      return toCalendarFeed(token);
    },
  ),
  defineRoute(
    { ...FEED_RESOURCE, method: 'DELETE', summary: 'Revoke the link of the calendar feed' },
    async ({ context, user }) => {
      await context.database.deleteFrom('calendarFeeds').where('userId', '=', user.id).execute();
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
      const feed = await context.database
        .selectFrom('calendarFeeds')
        .select('userId')
        .where('token', '=', token)
        .executeTakeFirst();
      if (!feed) throw new ApiError(404, 'not_found', 'token is unknown or revoked');
      await feedRateLimit.consumeRequest(context, token);
      return new Response(
        await buildUserCalendar(context.database, feed.userId, context.adapters.clock.now()),
        {
          headers: {
            'Content-Type': 'text/calendar; charset=utf-8',
            'Cache-Control': 'no-store',
            'X-Robots-Tag': 'noindex',
          },
        },
      );
    },
  ),
];
