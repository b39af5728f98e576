import { DAY_MS, HOUR_MS, resolveLocalTime, SECOND_MS, type Instant } from '@business-travel/domain/time';
import { getTripStatus, listConfirmedSegments, type TripPlan } from '@business-travel/domain/trips';
import { getDeviceDate } from '../../device-time';
import type { DownloadRecord } from './download-records';

const LEAD_TIME_MS = 72 * HOUR_MS;
const BASE_RETRY_DELAY_MS = 20 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

export function isTripOver({ trip, segments }: TripPlan, now: Instant): boolean {
  return getTripStatus(trip, segments, { now, today: getDeviceDate(now) }) === 'past';
}

/** True from 72 hours before the first day or the first segment, whichever is earlier, until the trip is over. */
export function isDownloadDue(plan: TripPlan, now: Instant): boolean {
  const firstDayAt = resolveLocalTime(plan.trip.startDate, '00:00', plan.trip.destinationTimeZone).instant;
  const departureAt = Math.min(firstDayAt, listConfirmedSegments(plan.segments)[0]?.startAt ?? Infinity);
  return departureAt - now <= LEAD_TIME_MS && !isTripOver(plan, now);
}

export function hasBackoffElapsed({ attemptCount, attemptedAt }: DownloadRecord, now: Instant): boolean {
  return now - attemptedAt >= Math.min(BASE_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
}

/** A complete trip is checked daily for newer content, and for items that were unavailable. */
export function isRefreshDue({ attemptedAt }: DownloadRecord, now: Instant): boolean {
  return now - attemptedAt >= DAY_MS;
}
