import type { IsoDate } from '@business-travel/domain/time';
import { assembleSegments } from '../assemble/assemble-segments';
import type { CalendarEvent } from '../normalize/block';
import { getDatePart, getTimePart, type ParsedSegment } from '../parsed-segment';
import { tagText } from '../tag/tag-text';
import { localizeTimes } from './local-times';

function hasSchedule({ type, endLocal }: ParsedSegment): boolean {
  return (type === 'hotel' ? endLocal : getTimePart(endLocal)) !== undefined;
}

/** A description that lists times can cover several legs, so it takes precedence over the event's own times. */
function readSegments(
  text: string,
  { start, end, endUtc = end }: CalendarEvent,
  referenceDate: IsoDate,
): ParsedSegment[] {
  const description = tagText(`${getDatePart(start)}\n${text}`, { referenceDate });
  const described = assembleSegments(description).segments;
  if (described.length > 1) return described;
  const segment =
    described[0] ??
    assembleSegments(tagText(`${start} - ${end ?? ''}\n${text}`, { referenceDate })).segments[0];
  if (!segment) return [];
  const endLocal = segment.arrAirport ? endUtc : end;
  const timedSegments = localizeTimes([{ ...segment, startLocal: start, endLocal }], description).segments;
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
