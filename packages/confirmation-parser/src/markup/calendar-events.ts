import type { IsoDate } from '@business-travel/domain/time';
import { assembleSegments } from '../assemble/assemble-segments';
import type { CalendarEvent } from '../normalize/block';
import { getDatePart, getTimePart, type ParsedSegment } from '../parsed-segment';
import { localizeTimes } from './local-times';

function hasSchedule({ type, endLocal }: ParsedSegment): boolean {
  return (type === 'hotel' ? endLocal : getTimePart(endLocal)) !== undefined;
}

/** A description that lists times can cover several legs, so it takes precedence over the event's own times. */
function readSegments(text: string, { start, end }: CalendarEvent, referenceDate: IsoDate): ParsedSegment[] {
  const described = assembleSegments(`${getDatePart(start)}\n${text}`, referenceDate).segments;
  if (described.length > 1) return described;
  const [segment] =
    described.length > 0
      ? described
      : assembleSegments(`${start} - ${end ?? ''}\n${text}`, referenceDate).segments;
  if (!segment) return [];
  const timedSegments = localizeTimes(
    [{ ...segment, startLocal: start, endLocal: end }],
    text,
    referenceDate,
  );
  if (described.length === 0 || !hasSchedule(segment)) return timedSegments;
  // The local date can differ from the date in UTC, which the description was read with.
  const hasSameTimes = timedSegments.every(
    ({ startLocal, endLocal }) =>
      getTimePart(startLocal) === getTimePart(segment.startLocal) &&
      getTimePart(endLocal) === getTimePart(segment.endLocal),
  );
  return hasSameTimes && segment.type !== 'hotel' ? timedSegments : [segment];
}

export function readEventSegments(
  text: string,
  event: CalendarEvent,
  referenceDate: IsoDate,
): ParsedSegment[] {
  const segments = readSegments(text, event, getDatePart(event.start) ?? referenceDate);
  return event.isCancelled ? segments.map((segment) => ({ ...segment, isCancelled: true })) : segments;
}
