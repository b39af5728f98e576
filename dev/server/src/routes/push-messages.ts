import { NotificationContentSchema, PushTokenRequestSchema } from '@business-travel/domain/notifications';
import { definePublicRoute, type Route } from '@business-travel/server/src/http';
import * as v from 'valibot';
import type { FakePushGateway } from '../fakes/fake-push-gateway';

export function createPushMessagesRoute(pushGateway: FakePushGateway): Route {
  return definePublicRoute(
    {
      method: 'GET',
      path: '/dev/push-messages',
      summary: 'Collect the new fake push messages of a device',
      query: PushTokenRequestSchema,
      response: v.array(NotificationContentSchema),
    },
    ({ query }) => pushGateway.collectMessages(query.token),
  );
}
