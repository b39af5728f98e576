import { HOUR_MS, type Instant } from '../time';
import { CHECK_IN_URLS, HOME_PAGE_HOSTS } from './carrier-sites';
import type { Flight } from './flight';
import { isAwaitingDeparture } from './flight-status';

const CHECK_IN_OPEN_OFFSET_MS = 24 * HOUR_MS;
const CHECK_IN_CLOSE_OFFSET_MS = HOUR_MS;

export interface CheckInSite {
  /** The check-in page, or else the home page. */
  url: string;
  homePageUrl: string;
}

/** A delay does not move the window. */
export function getCheckInWindow({ scheduledDepartureAt }: Flight): { opensAt: Instant; closesAt: Instant } {
  return {
    opensAt: scheduledDepartureAt - CHECK_IN_OPEN_OFFSET_MS,
    closesAt: scheduledDepartureAt - CHECK_IN_CLOSE_OFFSET_MS,
  };
}

export function getCheckInState(flight: Flight, now: Instant): 'pending' | 'open' | 'closed' {
  const { opensAt, closesAt } = getCheckInWindow(flight);
  if (now >= closesAt || !isAwaitingDeparture(flight.status)) return 'closed';
  return now >= opensAt ? 'open' : 'pending';
}

export function findOperatingCarrierCode({ segment, info }: Flight): string | null {
  return segment.operatingCarrierCode ?? info?.operatingCarrierCode ?? segment.carrierCode;
}

function findCarrierSite(carrierCode: string | null): CheckInSite | null {
  const host = carrierCode && HOME_PAGE_HOSTS[carrierCode];
  if (!carrierCode || !host) return null;
  const homePageUrl = `https://${host}/`;
  return { url: CHECK_IN_URLS[carrierCode] ?? homePageUrl, homePageUrl };
}

/** The operating carrier's site. A regional operator has none, so its passengers use the marketing carrier's. */
export function findCheckInSite(flight: Flight): CheckInSite | null {
  return findCarrierSite(findOperatingCarrierCode(flight)) ?? findCarrierSite(flight.segment.carrierCode);
}
