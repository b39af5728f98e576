import * as v from 'valibot';
import type { WaitTimeSource } from '../../ports/wait-time-source';
import { createOptionalSchema, OptionalTextSchema, TimestampSchema } from '../field-schemas';
import { createProviderClient } from '../provider-client';
import type { SourceOptions } from './source-options';

const AIRPORT_CODES = ['ARN', 'BMA', 'GOT'];

const QueueSchema = v.object({
  queueName: OptionalTextSchema,
  terminal: OptionalTextSchema,
  currentProjectedWaitTime: v.pipe(v.number(), v.minValue(0)),
  currentTime: TimestampSchema,
  isFastTrack: v.fallback(v.boolean(), false),
});
const WaitTimesSchema = v.object({ waitTimes: v.array(createOptionalSchema(QueueSchema)) });

export function createSwedaviaSource(options: SourceOptions, apiKey: string): WaitTimeSource {
  const headers = { 'Ocp-Apim-Subscription-Key': apiKey, Accept: 'application/json' };
  const client = createProviderClient({ ...options, name: 'Swedavia', headers });
  return {
    coversAirport: (airportCode) => AIRPORT_CODES.includes(airportCode),
    async fetchWaits(airportCode) {
      const { waitTimes } = await client.fetchJson(`airports/${airportCode}`, WaitTimesSchema);
      return waitTimes
        .filter((queue) => queue !== null)
        .map((queue) => ({
          checkpoint: queue.queueName,
          terminal: queue.terminal,
          isFastTrack: queue.isFastTrack,
          minutes: Math.round(queue.currentProjectedWaitTime),
          kind: 'measured',
          measuredAt: queue.currentTime,
        }));
    },
  };
}
