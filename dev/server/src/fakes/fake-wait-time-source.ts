import { MINUTE_MS } from '@business-travel/domain/time';
import type { Clock } from '@business-travel/server/src/ports/clock';
import type { WaitTimeSource } from '@business-travel/server/src/ports/wait-time-source';
import { buildWait } from '../builders/flights';

/** As in production, most airports have no source. */
const MEASURED_AIRPORTS = ['ARN', 'FRA', 'HEL', 'JFK', 'LHR', 'MAD'];

export function createFakeWaitTimeSource(clock: Clock): WaitTimeSource {
  return {
    coversAirport: (airportCode) => MEASURED_AIRPORTS.includes(airportCode),
    fetchWaits() {
      const measuredAt = clock.now() - 4 * MINUTE_MS;
      return Promise.resolve([
        buildWait({ checkpoint: 'Security North', minutes: 22, measuredAt }),
        buildWait({ checkpoint: 'Security South', minutes: 14, measuredAt }),
        buildWait({ checkpoint: 'Fast Track', minutes: 4, isFastTrack: true, measuredAt }),
      ]);
    },
  };
}
