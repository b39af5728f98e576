import { MINUTE_MS } from '@business-travel/domain/time';
import type { Config } from '@business-travel/server/src/config';
import type { Clock } from '@business-travel/server/src/ports/clock';
import type { WaitTimeSource } from '@business-travel/server/src/ports/wait-time-source';
import type { WeatherSource } from '@business-travel/server/src/ports/weather-source';
import { buildWait } from '../builders/flights';
import { FakeFlightStatusSource } from './fake-flight-status-source';
import { createFakeWeatherSource } from './fake-weather-source';

export interface FakeTravelDayProviders {
  flightStatusSource: FakeFlightStatusSource;
  waitTimeSources: WaitTimeSource[];
  weatherSource: WeatherSource;
}

/** As in production, most airports have no source. */
const MEASURED_AIRPORTS = ['ARN', 'FRA', 'HEL', 'JFK', 'LHR', 'MAD'];

function createFakeWaitTimeSource(clock: Clock): WaitTimeSource {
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

export function createFakeTravelDayProviders(_config: Config, clock: Clock): FakeTravelDayProviders {
  return {
    flightStatusSource: new FakeFlightStatusSource(clock),
    waitTimeSources: [createFakeWaitTimeSource(clock)],
    weatherSource: createFakeWeatherSource(clock),
  };
}
