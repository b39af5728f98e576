import type { DateRange, Instant, IsoDate } from '../time';
import type { SegmentContent } from './segment';
import { getLastInstant } from './segment-times';

export type TripStatus = 'upcoming' | 'active' | 'past';

export interface CurrentTime {
  now: Instant;
  /** The device's date on the phone; the date at the trip's current stop on the server. */
  today: IsoDate;
}

/** A trip stays active after `endDate` until its last segment has ended, such as an overnight flight home. */
export function getTripStatus(
  trip: DateRange,
  segments: SegmentContent[],
  { now, today }: CurrentTime,
): TripStatus {
  if (today < trip.startDate) return 'upcoming';
  if (today <= trip.endDate) return 'active';
  const hasUnfinishedSegment = segments.some(
    (segment) => !segment.isCancelled && getLastInstant(segment) > now,
  );
  return hasUnfinishedSegment ? 'active' : 'past';
}
