import {
  MAX_PUSH_BYTES,
  PullQuerySchema,
  PullResponseSchema,
  PushRequestSchema,
  PushResponseSchema,
} from '@business-travel/domain/sync';
import { defineRoute, type Route } from '../http';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { PushListener } from './push-listener';

export function createSyncRoutes(pushListeners: PushListener[]): Route[] {
  return [
    defineRoute(
      {
        method: 'GET',
        path: '/sync',
        summary: 'Pull the changes after a version',
        query: PullQuerySchema,
        response: PullResponseSchema,
      },
      ({ context, user, query }) => pullChanges(context, user.id, query),
    ),
    defineRoute(
      {
        method: 'POST',
        path: '/sync',
        summary: 'Push local changes',
        body: PushRequestSchema,
        maxBodyBytes: MAX_PUSH_BYTES,
        response: PushResponseSchema,
      },
      async ({ context, user, body }) => ({
        rejected: await pushChanges(context, user.id, body.changes, pushListeners),
      }),
    ),
  ];
}
