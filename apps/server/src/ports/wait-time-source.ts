import type { AirportWait } from '@business-travel/domain/waits';

export interface WaitTimeSource {
  coversAirport(airportCode: string): boolean;
  fetchWaits(airportCode: string): Promise<AirportWait[]>;
}
