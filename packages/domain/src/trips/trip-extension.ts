import { containsDateRange, getLocalDate, mergeDateRanges, type DateRange } from '../time';
import { isScheduledTransport, type SegmentContent } from './segment';
import { getSegmentDateRange, getStartTime, listConfirmedSegments } from './segment-times';

/** An overnight journey belongs to the day on which it departs. */
function getRequiredDateRange(segment: SegmentContent): DateRange {
  const startDate = getLocalDate(getStartTime(segment));
  return isScheduledTransport(segment.type)
    ? { startDate, endDate: startDate }
    : getSegmentDateRange(segment);
}

/** The dates that the trip needs in order to cover `segments`, or null if it covers them already. */
export function findTripExtension(trip: DateRange, segments: SegmentContent[]): DateRange | null {
  const requiredRange = listConfirmedSegments(segments)
    .map(getRequiredDateRange)
    .reduce(mergeDateRanges, trip);
  return containsDateRange(trip, requiredRange) ? null : requiredRange;
}
