import type { IsoDate, IsoTime } from '@business-travel/domain/time';
import { resolveDates } from '../resolve/dates';
import { findDateMentions } from './dates';
import { filterKeywords, findKeywords, type Keyword, type Role } from './keywords';
import { findOpeningHours } from './opening-hours';
import { findRole, findTimetableRole } from './roles';
import { createSourceText, overlapsAny, type SourceText, type Span } from './spans';
import { findTimeMentions } from './times';
import { splitWords, type Word } from './words';

export interface DateTag extends Span {
  date: IsoDate;
  role: Role | undefined;
}

export interface TimeTag extends Span {
  time: IsoTime;
  role: Role | undefined;
}

/** Each list is sorted by offset. */
export interface TaggedText extends SourceText {
  words: Word[];
  keywords: Keyword[];
  dates: DateTag[];
  times: TimeTag[];
}

export function tagText(text: string, referenceDate: IsoDate): TaggedText {
  const source = createSourceText(text);
  const words = splitWords(source);
  const dates = resolveDates(findDateMentions(source, words), text, referenceDate);
  const keywords = findKeywords(source, words).filter((keyword) => !overlapsAny(dates, keyword));
  const openingHours = findOpeningHours(source, words, dates);
  const times = findTimeMentions(
    source,
    [dates, openingHours],
    [dates, filterKeywords(keywords, 'departure', 'arrival')],
  );
  return {
    ...source,
    words,
    keywords,
    dates: dates.map((date) => ({ ...date, role: findRole(source, keywords, date, dates) })),
    times: times.map((time) => ({
      ...time,
      role: findTimetableRole(keywords, time) ?? findRole(source, keywords, time, times),
    })),
  };
}
