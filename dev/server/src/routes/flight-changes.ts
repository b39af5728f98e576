import type { Route } from '@business-travel/server/src/http';
import type { FakeAdapters } from '../fakes';

export const createFlightChangeRoutes: (adapters: FakeAdapters) => Route[] = () => [];
