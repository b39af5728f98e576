import { sql } from 'kysely';
import * as v from 'valibot';
import type { ServerFeature } from '../../feature';
import { definePublicRoute } from '../../http';

const healthRoute = definePublicRoute(
  {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server reaches its database',
    response: v.object({ status: v.string() }),
  },
  async ({ context }) => {
    await sql`select 1`.execute(context.database);
    return { status: 'ok' };
  },
);

export const healthFeature: ServerFeature = { routes: [healthRoute] };
