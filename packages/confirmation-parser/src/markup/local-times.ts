import {
  addDays,
  getLocalDate,
  getLocalTime,
  getZonedTime,
  InstantSchema,
  type IsoDate,
} from '@business-travel/domain/time';
import { findAirport } from '@business-travel/reference-data/airports';
import { minBy, once } from 'es-toolkit';
import * as v from 'valibot';
import { getDatePart, getTimePart, joinLocal, type ParsedSegment } from '../parsed-segment';
import { getArrivalDayOffset } from '../resolve/flight-times';
import { findSegmentCities } from '../resolve/segment-cities';
import { getDistance } from '../tag/spans';
import { tagText, type TaggedText } from '../tag/tag-text';

const UTC_SUFFIX = /(?:Z|\+00:?00)$/;

function convertFromUtc(value: string, timeZone: string | undefined): string | undefined {
  const instant = Date.parse(value);
  if (!timeZone || !UTC_SUFFIX.test(value) || !v.is(InstantSchema, instant)) return undefined;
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

/**
 * Replaces the raw `startLocal` and `endLocal` of structured data with local times. Vendors omit the date, use
 * their own date format, and mark local times as UTC, so the visible text decides. Other offsets are ignored.
 */
export function localizeTimes(
  segments: ParsedSegment[],
  visibleText: string,
  referenceDate: IsoDate,
): ParsedSegment[] {
  const getVisibleTags = once(() => tagText(visibleText, referenceDate));

  function isVisible(local: string | undefined): boolean {
    return getVisibleTags().times.some(({ time }) => time === getTimePart(local));
  }

  function localizeTime(
    value: string | undefined,
    timeZone: string | undefined,
    earliest?: string,
  ): string | undefined {
    if (!value) return undefined;
    const { dates, times } = tagText(value, referenceDate);
    const time = times[0]?.time;
    const literal = joinLocal(
      dates[0]?.date ?? findNextDate(earliest, time) ?? findDateNearTime(getVisibleTags(), time),
      time,
    );
    const converted = convertFromUtc(value, timeZone);
    return converted && (isVisible(converted) || !isVisible(literal)) ? converted : literal;
  }

  return segments.map((segment) => {
    // A hotel's midnight in UTC stands for a date, which a conversion would shift.
    const isDateOnly = segment.type === 'hotel' && segment.startLocal?.includes('T00:00');
    const [start, end] = [segment.startLocal, segment.endLocal].map((value) =>
      isDateOnly ? value?.split('T')[0] : value,
    );
    const cities = findSegmentCities(segment);
    const startCity = findAirport(segment.depAirport ?? '')?.city ?? cities.startCity;
    const endCity = findAirport(segment.arrAirport ?? '')?.city ?? cities.endCity ?? cities.startCity;
    const startLocal = localizeTime(start, startCity?.timeZone);
    return {
      ...segment,
      startLocal,
      endLocal: localizeTime(end, endCity?.timeZone, segment.type === 'rail' ? startLocal : undefined),
    };
  });
}
