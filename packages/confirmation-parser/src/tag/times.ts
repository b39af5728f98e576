import type { IsoTime } from '@business-travel/domain/time';
import { createSpan, findSpanBefore, overlapsAny, removeOverlaps, type SourceText, type Span } from './spans';
import { LETTER } from './words';

export interface TimeMention extends Span {
  time: IsoTime;
}

const PREFIX = '(?:(?<prefix>午前|午後|上午|下午|中午|晚上|凌晨|早上|오전|오후) ?)?';
const MERIDIEM = String.raw`(?<suffix>[ \t]?[ap]\.? ?m\b\.?|[ap]\b| ?(?:صباح|مساء)[\u0627\u064b]{0,2}| ?[صم](?![${LETTER}]))`;
const HOUR = String.raw`(?<!\d[:.,]?)(?<hour>\d\d?)`;
const MINUTE = String.raw`(?<minute>[0-5]\d)(?!\d)`;
const NOT_AN_OFFSET = String.raw`(?<!\+|(?:GMT|UTC) ?-|T[\d:.]{5,12}-)`;
const AFTERNOON = /p|午後|下午|中午|晚上|오후|^ ?م/i;

function createPattern(source: string): RegExp {
  return new RegExp(source, 'gi');
}

const COLON_TIME = createPattern(
  String.raw`${PREFIX}${NOT_AN_OFFSET}${HOUR}:${MINUTE}(?::\d\d)?${MERIDIEM}?`,
);
const WORDED_TIMES = [
  String.raw`${PREFIX}${HOUR}[時时点시](?![間间간])(?: ?(?<minute>\d\d?)[分분]?)?`,
  String.raw`${HOUR}(?:\.?${MINUTE})?(?<suffix> ?[ap]\.?m\b\.?)(?! \d\d?\.)`,
  String.raw`${HOUR}(?:\.${MINUTE})? ?(?:Uhr|uur)\b`,
  String.raw`\b(?:kl\.?|ore|godz\.) ?(?<hour>\d\d?)\.${MINUTE}`,
  String.raw`${HOUR}\.?${MINUTE} ?hrs\b`,
  String.raw`(?<hour>\d\d?)(?<=\d,? às? \d\d?) ?h\b(?! ?\d)`,
].map(createPattern);
/** "17h50" is a time in French and Portuguese, and a duration elsewhere. */
const LETTER_TIME = createPattern(String.raw`(?<![A-Z])${HOUR} ?[hu] ?${MINUTE}(?! ?m(?:ins?|n)?\b|[A-Z])`);
/** "0930" and "09.30" are times only in context. */
const BARE_TIME = createPattern(
  String.raw`(?<=\s)(?<hour>\d\d|\d(?=\.|\d\d[AP]))\.?${MINUTE}(?<suffix>[AP])?(?=\s|$|\+\d)(?! ?(?:[€$£]|EUR|USD|GBP|CHF))`,
);
const NOON = /\b(?:12(?:[:.]00)? ?)?(?:noon|midday)\b/gi;
const MAX_CONTEXT_GAP = 3;

export function formatTime(hour: number, minute: number, meridiem?: 'am' | 'pm'): IsoTime | undefined {
  const afternoonOffset = meridiem === 'pm' ? 12 : 0;
  const hourOfDay = meridiem && hour <= 12 ? (hour % 12) + afternoonOffset : hour;
  if (hourOfDay > 23 || minute > 59) return undefined;
  return [hourOfDay, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

function matchTimes(source: SourceText, pattern: RegExp, exclusions: Span[][]): TimeMention[] {
  return [...source.text.matchAll(pattern)].flatMap((match) => {
    const { hour, minute = 0, prefix, suffix } = match.groups ?? {};
    const marker = prefix ?? suffix;
    const meridiem = AFTERNOON.test(marker ?? '') ? 'pm' : 'am';
    const time = formatTime(Number(hour), Number(minute), marker ? meridiem : undefined);
    const span = createSpan(source, match.index, match[0].length);
    return time && !exclusions.some((spans) => overlapsAny(spans, span)) ? { ...span, time } : [];
  });
}

function findNoonMentions(source: SourceText): TimeMention[] {
  return Array.from(source.text.matchAll(NOON), ({ 0: text, index }) => ({
    ...createSpan(source, index, text.length),
    time: '12:00',
  }));
}

/** Keeps the times that start a cell or directly follow a date, a label, an airport code or another such time. */
function filterByContext({ casedText }: SourceText, times: TimeMention[], contexts: Span[][]): TimeMention[] {
  const filteredTimes: TimeMention[] = [];
  for (const time of times) {
    const followsContext = [...contexts, filteredTimes].some(
      (spans) => time.start - (findSpanBefore(spans, time.start)?.end ?? -Infinity) <= MAX_CONTEXT_GAP,
    );
    const isDottedCell = /^[\t\n]\d\d\.\d\d(?:[\t\n]|$| \p{Lu})/u.test(
      casedText.slice(time.start - 1, time.end + 2),
    );
    if (
      followsContext ||
      isDottedCell ||
      /(?<!EUR|USD|GBP|CHF|SEK|PLN|RUB)(?<=[A-Z]{3})\)?\s$/.test(casedText.slice(time.start - 6, time.start))
    )
      filteredTimes.push(time);
  }
  return filteredTimes;
}

/** An ambiguous spelling counts unless it occurs like a duration: at most once for two times with a colon. */
export function findTimeMentions(
  source: SourceText,
  exclusions: Span[][],
  contexts: Span[][],
): TimeMention[] {
  const colonTimes = matchTimes(source, COLON_TIME, exclusions);
  const ambiguousSpellings = [
    matchTimes(source, LETTER_TIME, exclusions),
    filterByContext(source, matchTimes(source, BARE_TIME, exclusions), contexts),
  ];
  return removeOverlaps([
    ...colonTimes,
    ...findNoonMentions(source),
    ...WORDED_TIMES.flatMap((pattern) => matchTimes(source, pattern, exclusions)),
    ...ambiguousSpellings.filter((times) => 2 * times.length > colonTimes.length).flat(),
  ]);
}
