import { findAirport } from '@business-travel/reference-data/airports';
import * as v from 'valibot';
import type { WaitTimeSource } from '../../ports/wait-time-source';
import { createProviderClient } from '../provider-client';
import type { SourceOptions } from './source-options';

const AirportSchema = v.object({ rightnow: v.pipe(v.number(), v.minValue(0)) });

export function createTsaWaitTimesSource(
  { clock, ...options }: SourceOptions,
  apiKey: string,
): WaitTimeSource {
  const client = createProviderClient({ ...options, name: 'TSAWaitTimes' });
  return {
    coversAirport: (airportCode) => findAirport(airportCode)?.city.countryCode === 'US',
    async fetchWaits(airportCode) {
      const { rightnow } = await client.fetchJson(
        `airport/${encodeURIComponent(apiKey)}/${airportCode}/json`,
        AirportSchema,
      );
      // The reply is one estimate for the whole airport, without a timestamp.
      return [
        {
          checkpoint: null,
          terminal: null,
          isFastTrack: false,
          minutes: Math.round(rightnow),
          kind: 'estimated',
          measuredAt: clock.now(),
        },
      ];
    },
  };
}
