import { CrashReportSchema } from '@business-travel/domain/api';
import { HOUR_MS } from '@business-travel/domain/time';
import { sql } from 'kysely';
import * as v from 'valibot';
import { definePublicRoute, defineRateLimit, type Route } from '../../http';

const StatusSchema = v.object({ status: v.string() });
const crashReportLimit = defineRateLimit({ name: 'crash-reports', maxCount: 60, windowMs: HOUR_MS });

export const healthRoutes: Route[] = [
  definePublicRoute(
    { method: 'GET', path: '/health', summary: 'Check that the process responds', response: StatusSchema },
    () => ({ status: 'ok' }),
  ),
  definePublicRoute(
    {
      method: 'GET',
      path: '/ready',
      summary: 'Check that the process reaches its database',
      response: StatusSchema,
    },
    async ({ context }) => {
      await sql`select 1`.execute(context.database);
      return { status: 'ok' };
    },
  ),
  definePublicRoute(
    { method: 'POST', path: '/crash-reports', summary: 'Log an error of the app', body: CrashReportSchema },
    async ({ context, body, clientAddress }) => {
      await crashReportLimit.consumeRequest(context, clientAddress);
      context.logger.error({ crashReport: body }, 'The app reported an error');
    },
  ),
];
