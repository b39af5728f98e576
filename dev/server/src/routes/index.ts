import type { Route } from '@business-travel/server/src/http';
import type { FakeAdapters } from '../fakes';
import { createFlightChangeRoute } from './flight-changes';
import { createPushMessagesRoute } from './push-messages';

/** The routes through which a developer or a stand-in reaches the fakes. */
export function createDevRoutes(adapters: FakeAdapters): Route[] {
  return [createPushMessagesRoute(adapters.pushGateway), createFlightChangeRoute(adapters)];
}
