import { SIGNED_IN } from '../access-levels';

export default [
  { route: 'GET /sync', expected: SIGNED_IN, buildRequest: () => ({ searchParams: { since: 0 } }) },
  {
    route: 'POST /sync',
    expected: SIGNED_IN,
    buildRequest: ({ trip }) => ({ json: { changes: { trips: { updated: [], deleted: [trip.id] } } } }),
  },
];
