import { getUtcDate, type IsoDate } from '@business-travel/domain/time';
import { parseFlightDesignator } from '@business-travel/domain/trips';
import { decode } from 'bcbp';
import { attempt } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import { getYear, selectUpcomingDate } from '../resolve/year';

type Leg = NonNullable<NonNullable<ReturnType<typeof decode>['data']>['legs']>[number];

const BCBP_HEADER = /^M[1-4].{56}/;

function decodeLegs(barcode: string, year: number): Leg[] {
  const [, pass] = attempt(() => decode(barcode, year));
  return pass?.data?.legs ?? [];
}

/** Reads an IATA bar-coded boarding pass, which states the day of the year but no year and no time. */
export function readBoardingPassSegments(barcode: string, referenceDate: IsoDate): ParsedSegment[] {
  if (!BCBP_HEADER.test(barcode)) return [];
  const year = getYear(referenceDate);
  return decodeLegs(barcode, year).flatMap((leg, index) => {
    const designator = parseFlightDesignator(`${leg.operatingCarrierDesignator}${leg.flightNumber}`);
    if (!designator) return [];
    const dates = [year - 1, year, year + 1]
      .map((candidateYear) => Number(decodeLegs(barcode, candidateYear)[index]?.flightDate))
      .filter(Number.isFinite)
      .map(getUtcDate);
    return {
      type: 'flight',
      ...designator,
      confirmationCode: leg.operatingCarrierPNR,
      depAirport: leg.departureAirport,
      arrAirport: leg.arrivalAirport,
      startLocal: selectUpcomingDate(dates, referenceDate),
      seat: leg.seatNumber?.replace(/^0+/, ''),
    };
  });
}
