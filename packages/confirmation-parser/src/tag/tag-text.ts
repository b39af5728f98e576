import type { IsoDate, IsoTime } from '@business-travel/domain/time';
import { assertWithinLimit } from '../rejected-input-error';
import { resolveOrder } from '../resolve/date-order';
import { resolveDates } from '../resolve/dates';
import { getYear } from '../resolve/year';
import { createSourceText, type SourceText } from '../text/source-text';
import { excludeSpans, overlapsAny, removeOverlaps, sortSpans, type Span } from '../text/spans';
import { listNumberOffsets, splitWords } from '../text/words';
import { filterWeekdays } from './calendar-names';
import { findDateMentions } from './dates';
import { findDayNumbers } from './day-numbers';
import type { Role } from './keyword-kinds';
import { listKeywords, tagKeywords, type KeywordTags } from './keywords';
import { removeOpeningHours } from './opening-hours';
import { findTimeRole, listDateRoles, listRoles } from './roles';
import { findSmallPrint, listPartsBetween } from './small-print';
import { findTimeMentions } from './times';
import { removeAirportCodes } from './weekday-homonyms';
import { groupWordsByCell, tagWords, type CellWords, type TaggedWord } from './word-classes';

export interface DateTag extends Span {
  date: IsoDate;
  role: Role | undefined;
}

export interface TimeTag extends Span {
  time: IsoTime;
  role: Role | undefined;
}

export interface TextContext {
  /** The date on which the text was written. */
  referenceDate: IsoDate;
  /** True to read the less usual order of day and month, where the text allows both. */
  swapsDateOrder?: boolean;
  senderName?: string;
}

/** Each list is sorted by offset. */
export interface TaggedText extends SourceText, KeywordTags, TextContext {
  isDateOrderAmbiguous: boolean;
  words: TaggedWord[];
  cellWords: CellWords[];
  dates: DateTag[];
  times: TimeTag[];
}

/** Far more than the most bookings that an import holds can have. It bounds the work of the later stages. */
const MAX_DATE_AND_TIME_COUNT = 2000;

export function tagText(
  originalText: string,
  { referenceDate, swapsDateOrder, senderName }: TextContext,
): TaggedText {
  const source = createSourceText(originalText);
  const dateMentions = findDateMentions(source, getYear(referenceDate));
  assertWithinLimit('too_many_segments', 'dateCount', dateMentions.length, MAX_DATE_AND_TIME_COUNT);
  const smallPrint = findSmallPrint(source, dateMentions);
  const words = splitWords(source, listPartsBetween(source, smallPrint));
  const keywordTags = tagKeywords(source, words, dateMentions);
  const { keywords, keywordsByKind, languages, statusPhrases } = keywordTags;
  const { mentions, swappedMentions } = resolveOrder(
    removeAirportCodes(source, dateMentions, languages, referenceDate),
    source.text,
    languages,
    referenceDate,
  );
  const fullDates = resolveDates(
    swapsDateOrder && swappedMentions ? swappedMentions : mentions,
    referenceDate,
  );
  const valueOffsets = listNumberOffsets(source, words);
  const weekdays = filterWeekdays(words);
  const dates = removeOverlaps([...fullDates, ...findDayNumbers(source, valueOffsets, weekdays, fullDates)]);
  assertWithinLimit('too_many_segments', 'dateCount', dates.length, MAX_DATE_AND_TIME_COUNT);
  const timeLabels = [listKeywords(keywordTags, 'departure'), listKeywords(keywordTags, 'arrival')];
  const times = removeOpeningHours(
    source,
    excludeSpans(weekdays, dates),
    findTimeMentions(source, valueOffsets, dates, timeLabels),
  );
  assertWithinLimit('too_many_segments', 'timeCount', times.length, MAX_DATE_AND_TIME_COUNT);
  const dateRoles = listDateRoles(source, keywordTags, dates, referenceDate);
  const timeRoles = listRoles(source, keywordTags, times, findTimeRole);
  const taggedWords = tagWords(words, keywordTags, sortSpans([...dates, ...times]));
  return {
    text: source.text,
    originalText,
    lines: source.lines,
    cells: source.cells,
    referenceDate,
    swapsDateOrder,
    senderName,
    isDateOrderAmbiguous: swappedMentions !== undefined,
    languages,
    keywords,
    keywordsByKind,
    statusPhrases,
    words: taggedWords,
    cellWords: groupWordsByCell(taggedWords, source.cells),
    dates: dates.map(({ start, end, line, date }, index) => ({
      start,
      end,
      line,
      date,
      role: dateRoles[index],
    })),
    times: times.map(({ start, end, line, time }, index) => ({
      start,
      end,
      line,
      time,
      role: timeRoles[index],
    })),
  };
}

export function containsDateOrTime({ dates, times }: TaggedText, span: Span): boolean {
  return overlapsAny(dates, span) || overlapsAny(times, span);
}
