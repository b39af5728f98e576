import { addDays, resolveLocalTime, type IsoDate, type IsoTime } from '@business-travel/domain/time';
import { findAirport } from '@business-travel/reference-data/airports';

interface FlightTimes {
  depAirport: string;
  arrAirport: string;
  depDate: IsoDate;
  depTime: IsoTime;
  arrTime: IsoTime;
}

const DAY_OFFSETS = [-1, 0, 1, 2];

/** The first local date on which `arrTime` follows the departure. No flight lasts 24 hours. */
export function resolveArrivalDate({
  depAirport,
  arrAirport,
  depDate,
  depTime,
  arrTime,
}: FlightTimes): IsoDate | undefined {
  const depTimeZone = findAirport(depAirport)?.city.timeZone;
  const arrTimeZone = findAirport(arrAirport)?.city.timeZone;
  if (!depTimeZone || !arrTimeZone) return undefined;
  const departureAt = resolveLocalTime(depDate, depTime, depTimeZone).instant;
  return DAY_OFFSETS.map((dayOffset) => addDays(depDate, dayOffset)).find(
    (date) => resolveLocalTime(date, arrTime, arrTimeZone).instant > departureAt,
  );
}
