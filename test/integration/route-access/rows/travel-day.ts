import { buildFlight } from '@business-travel/dev-server/src/builders/trips';
import { segmentsTable } from '@business-travel/domain/trips';
import { OWNER_ONLY, PUBLIC, SIGNED_IN } from '../access-levels';

/** Returns the id of a flight of the traveller that departs now. */
async function seedDepartingFlight({ server, traveller, trip }) {
  const segment = { ...buildFlight(trip), startAt: server.adapters.clock.now(), endAt: null };
  await server.seedRecords(traveller, segmentsTable, [segment]);
  return segment.id;
}

export default [
  {
    route: 'GET /flights/status',
    expected: SIGNED_IN,
    buildRequest: () => ({ searchParams: { carrierCode: 'LH', flightNumber: '400', date: '2027-03-15' } }),
  },
  {
    route: 'GET /flights/position',
    expected: OWNER_ONLY,
    allowedCaller: 'traveller',
    buildRequest: async (fixture) => ({ searchParams: { segmentId: await seedDepartingFlight(fixture) } }),
  },
  {
    route: 'PUT /wait-report',
    expected: OWNER_ONLY,
    allowedCaller: 'traveller',
    buildRequest: async (fixture) => ({
      json: { segmentId: await seedDepartingFlight(fixture), minutes: 10 },
    }),
  },
  {
    route: 'POST /barcodes',
    expected: SIGNED_IN,
    buildRequest: () => ({ json: { format: 'PKBarcodeFormatQR', message: 'M1' } }),
  },
  { route: 'GET /calendar-feed', expected: SIGNED_IN },
  { route: 'PUT /calendar-feed', expected: SIGNED_IN },
  { route: 'DELETE /calendar-feed', expected: SIGNED_IN },
  {
    route: 'GET /calendar-feeds/:token/trips.ics',
    expected: PUBLIC,
    // The token is the credential. A manager's feed must not hold their travellers' trips.
    buildRequest: ({ manager }) => manager.api.put('calendar-feed').json(),
  },
];
