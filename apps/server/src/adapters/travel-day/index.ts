import type { Config } from '../../config';
import { OperatorError } from '../../operator-error';
import type { FlightStatusSource } from '../../ports/flight-status-source';
import type { WaitTimeSource } from '../../ports/wait-time-source';
import type { WeatherSource } from '../../ports/weather-source';
import { createAeroApiSource } from './aeroapi-source';
import { createAeroDataBoxSource } from './aerodatabox-source';
import { createMetNorwaySource } from './met-norway-source';
import type { SourceOptions } from './source-options';
import { createSwedaviaSource } from './swedavia-source';
import { createTsaWaitTimesSource } from './tsa-wait-times-source';

function getSourceOptions(config: Config, baseUrl: string): SourceOptions {
  return { baseUrl, operatorContact: config.OPERATOR_CONTACT, clock: Date };
}

/** FlightAware's licence forbids combining its data with another live source, so there is no failover. */
export function createFlightStatusSource(config: Config): FlightStatusSource | null {
  const { AEROAPI_KEY, AERODATABOX_KEY } = config;
  if (AEROAPI_KEY && AERODATABOX_KEY)
    throw new OperatorError('Set either AEROAPI_KEY or AERODATABOX_KEY, not both.');
  if (AEROAPI_KEY) return createAeroApiSource(getSourceOptions(config, config.AEROAPI_URL), AEROAPI_KEY);
  if (AERODATABOX_KEY)
    return createAeroDataBoxSource(getSourceOptions(config, config.AERODATABOX_URL), AERODATABOX_KEY);
  return null;
}

export function createWaitTimeSources(config: Config): WaitTimeSource[] {
  const { SWEDAVIA_KEY, SWEDAVIA_URL, TSA_WAIT_TIMES_KEY, TSA_WAIT_TIMES_URL } = config;
  const sources: WaitTimeSource[] = [];
  if (SWEDAVIA_KEY) sources.push(createSwedaviaSource(getSourceOptions(config, SWEDAVIA_URL), SWEDAVIA_KEY));
  if (TSA_WAIT_TIMES_KEY)
    sources.push(createTsaWaitTimesSource(getSourceOptions(config, TSA_WAIT_TIMES_URL), TSA_WAIT_TIMES_KEY));
  return sources;
}

export function createWeatherSource(config: Config): WeatherSource | null {
  const { MET_NORWAY_URL } = config;
  return MET_NORWAY_URL ? createMetNorwaySource(getSourceOptions(config, MET_NORWAY_URL)) : null;
}
