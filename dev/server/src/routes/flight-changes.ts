import { FLIGHT_STATUSES } from '@business-travel/domain/flights';
import { createTextSchema } from '@business-travel/domain/text';
import { parseFlightDesignator } from '@business-travel/domain/trips';
import { pollFlight } from '@business-travel/server/src/features/flights';
import { ApiError, definePublicRoute, type Route } from '@business-travel/server/src/http';
import * as v from 'valibot';
import type { FakeAdapters } from '../fakes';

const FlightChangeSchema = v.object({
  flight: v.string(),
  gate: v.exactOptional(createTextSchema(8)),
  delayMin: v.exactOptional(
    v.pipe(v.number('must be a number of minutes'), v.integer(), v.minValue(-120), v.maxValue(2880)),
  ),
  status: v.exactOptional(v.picklist(FLIGHT_STATUSES)),
});

export function createFlightChangeRoute({ flightStatusSource, clock }: FakeAdapters): Route {
  return definePublicRoute(
    {
      method: 'POST',
      path: '/dev/flight-changes',
      summary: 'Change a flight in the fake source and poll it at once',
      body: FlightChangeSchema,
    },
    async ({ context, body: { flight, ...changes } }) => {
      const designator = parseFlightDesignator(flight);
      if (!designator) throw new ApiError(400, 'invalid_request', `flight (${flight}) must look like LH401`);
      const flights = await context.database
        .updateTable('trackedFlights')
        .set({ nextPollAt: clock.now() })
        .where('flightKey', 'like', `${designator.carrierCode}${designator.flightNumber}/%`)
        .returning('flightKey')
        .execute();
      if (flights.length === 0)
        throw new ApiError(404, 'not_found', `flight (${flight}) is not in any current trip`);
      flightStatusSource.changeFlight(designator, changes);
      for (const { flightKey } of flights) await pollFlight(context, flightKey);
    },
  );
}
