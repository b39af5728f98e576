import type { FlightStatusSource } from './flight-status-source';
import type { WaitTimeSource } from './wait-time-source';
import type { WeatherSource } from './weather-source';

export interface TravelDayProviders {
  flightStatusSource: FlightStatusSource | null;
  waitTimeSources: WaitTimeSource[];
  weatherSource: WeatherSource | null;
}
