import { sortBy } from 'es-toolkit';
import { countDaysBetween, getLocalDate, type DateRange, type Instant, type ZonedTime } from '../time';
import type { SegmentContent } from './segment';

export function getStartTime(segment: SegmentContent): ZonedTime {
  return {
    instant: segment.startAt,
    timeZone: segment.startTimeZone,
    utcOffsetMin: segment.startUtcOffsetMin,
  };
}

export function getEndTime(segment: SegmentContent): ZonedTime | null {
  if (segment.endAt === null) return null;
  return { instant: segment.endAt, timeZone: segment.endTimeZone, utcOffsetMin: segment.endUtcOffsetMin };
}

export function getLastInstant(segment: Pick<SegmentContent, 'startAt' | 'endAt'>): Instant {
  return segment.endAt ?? segment.startAt;
}

export function getDurationMs(segment: SegmentContent): number | null {
  return segment.endAt === null ? null : segment.endAt - segment.startAt;
}

/** Local end date minus local start date: the +1 or −1 marker of a flight, the night count of a hotel. */
export function getDayOffset(segment: SegmentContent): number {
  const endTime = getEndTime(segment);
  return endTime ? countDaysBetween(getLocalDate(getStartTime(segment)), getLocalDate(endTime)) : 0;
}

/** The local dates that the segment covers. A flight eastward over the date line arrives on the earlier one. */
export function getSegmentDateRange(segment: SegmentContent): DateRange {
  const startDate = getLocalDate(getStartTime(segment));
  const endDate = getLocalDate(getEndTime(segment) ?? getStartTime(segment));
  return startDate <= endDate ? { startDate, endDate } : { startDate: endDate, endDate: startDate };
}

/** The segments that are not cancelled, in order of `startAt`. */
export function listConfirmedSegments<TSegment extends SegmentContent>(segments: TSegment[]): TSegment[] {
  return sortBy(
    segments.filter((segment) => !segment.isCancelled),
    ['startAt'],
  );
}
