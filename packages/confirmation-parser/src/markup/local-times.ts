import {
  addDays,
  getLocalDate,
  getLocalTime,
  getZonedTime,
  InstantSchema,
  type IsoDate,
} from '@business-travel/domain/time';
import { minBy } from 'es-toolkit';
import * as v from 'valibot';
import { getDatePart, getTimePart, joinLocal, type ParsedSegment } from '../parsed-segment';
import { lookUpAirport } from '../places/airports';
import { getArrivalDayOffset } from '../resolve/durations';
import { findSegmentCities } from '../resolve/segment-cities';
import { tagText, type TaggedText } from '../tag/tag-text';
import { getDistance, listSpansIn } from '../text/spans';

export interface LocalizedSegments {
  segments: ParsedSegment[];
  isDateOrderAmbiguous: boolean;
}

const UTC_SUFFIX = /(?:z|\+00:?00)$/i;

function findTimeZone(segment: ParsedSegment, field: 'startLocal' | 'endLocal'): string | undefined {
  const { startCity, endCity = startCity } = findSegmentCities(segment);
  const [airportCode, city] =
    field === 'startLocal' ? [segment.depAirport, startCity] : [segment.arrAirport, endCity];
  return (lookUpAirport(airportCode)?.city ?? city)?.timeZone;
}

function convertFromUtc(segment: ParsedSegment, field: 'startLocal' | 'endLocal'): string | undefined {
  const value = segment[field] ?? '';
  const instant = Date.parse(value);
  const timeZone = UTC_SUFFIX.test(value) && v.is(InstantSchema, instant) && findTimeZone(segment, field);
  if (!timeZone) return undefined;
  const zonedTime = getZonedTime(instant, timeZone);
  return joinLocal(getLocalDate(zonedTime), getLocalTime(zonedTime));
}

function findNextDate(earliest: string | undefined, time: string | undefined): IsoDate | undefined {
  const [date, earliestTime] = [getDatePart(earliest), getTimePart(earliest)];
  return date && earliestTime && time && addDays(date, getArrivalDayOffset(earliestTime, time));
}

function findDateNearTime({ dates, times }: TaggedText, time: string | undefined): IsoDate | undefined {
  const timeTag = times.find((tag) => tag.time === time);
  const travelDates = dates.filter(({ role }) => role !== 'unrelated');
  return timeTag && minBy(travelDates, (date) => getDistance(date, timeTag))?.date;
}

function readLine(values: TaggedText, lineIndex: number): { date?: IsoDate; time?: string } {
  const line = values.lines[lineIndex];
  return line
    ? { date: listSpansIn(values.dates, line)[0]?.date, time: listSpansIn(values.times, line)[0]?.time }
    : {};
}

/** Vendors mark local times as UTC, which shows if the visible text has the `literal` time only. */
function selectVisible(
  visible: TaggedText,
  literal: string | undefined,
  converted: string | undefined,
): string | undefined {
  const [isLiteralVisible, isConvertedVisible] = [literal, converted].map((local) =>
    visible.times.some(({ time }) => time === getTimePart(local)),
  );
  return converted && (isConvertedVisible || !isLiteralVisible) ? converted : literal;
}

/**
 * Replaces the raw `startLocal` and `endLocal` of structured data with local times. Vendors omit the date and use
 * their own date format, so all values are read as one text. Offsets other than UTC are ignored.
 */
export function localizeTimes(segments: ParsedSegment[], visible: TaggedText): LocalizedSegments {
  if (segments.length === 0) return { segments, isDateOrderAmbiguous: false };
  const rawValues = segments.flatMap(({ startLocal = '', endLocal = '' }) => [startLocal, endLocal]);
  const values = tagText(rawValues.map((value) => value.replace(/\s+/g, ' ')).join('\n'), visible);
  const localizedSegments = segments.map((segment, index) => {
    const [start, end] = [readLine(values, 2 * index), readLine(values, 2 * index + 1)];
    // A hotel's midnight in UTC stands for a date, which a conversion would shift.
    if (segment.type === 'hotel' && start.time === '00:00')
      return { ...segment, startLocal: start.date, endLocal: end.date };

    const startDate = start.date ?? findDateNearTime(visible, start.time);
    const startLocal = selectVisible(
      visible,
      joinLocal(startDate, start.time),
      convertFromUtc(segment, 'startLocal'),
    );
    const endDate =
      end.date ??
      (segment.type === 'rail' ? findNextDate(startLocal, end.time) : findDateNearTime(visible, end.time));
    const endLocal = selectVisible(
      visible,
      joinLocal(endDate, end.time),
      convertFromUtc(segment, 'endLocal'),
    );
    return { ...segment, startLocal, endLocal };
  });
  return { segments: localizedSegments, isDateOrderAmbiguous: values.isDateOrderAmbiguous };
}
