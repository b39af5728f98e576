import { parseFlightDesignator, type FlightDesignator } from '@business-travel/domain/trips';
import { flatMap } from 'es-toolkit';
import { AIRPORT_CODE_LENGTH, isMajorAirport } from '../places/airports';
import { findCellInColumn, getCell } from '../text/cells';
import {
  createSpan,
  getLine,
  getText,
  getTextAfter,
  getTextBefore,
  listMatchesAt,
  matchesAt,
} from '../text/source-text';
import {
  findSpanAfter,
  findSpanBefore,
  listSpansBetween,
  listSpansIn,
  listSpansNear,
  type Span,
} from '../text/spans';
import { LETTER } from '../text/words';
import { findIataCode } from './airlines';
import { hasKind, listKeywords } from './keywords';
import { containsDateOrTime, type TaggedText } from './tag-text';
import { isSentence, listOffsetsBeforeNumbers } from './word-classes';

export interface DesignatorMention extends Span, FlightDesignator {
  /** True if a "flight" label precedes it, a route follows it, or the text names its airline. */
  isCorroborated: boolean;
}

export const FLIGHT_NUMBER = String.raw`(\d{1,4})(?![\d${LETTER}%]|[:.]\d|,\d{2,3}\b(?![月:./-]))`;
const DESIGNATOR = new RegExp(
  String.raw`(?<![\d${LETTER}])([a-z]{2,3}|[a-z]\d|\d[a-z])(?:\)? #|\) |\s|-| - )?0?${FLIGHT_NUMBER}`,
  'y',
);
const AIRCRAFT_TYPE =
  /^(?:a ?(?:220|3[0-8]\d)|b ?7[0-8]\d|e ?[12][79]\d|q400|(?:atr|crj|erj|md)[ -]?\d+|co2)$/;
const DURATION = /^\d[hu] ?\d\d$/;
/** The rest of a phone, tax or account number. */
const FURTHER_DIGIT_GROUPS = /^[ -]\d{3,4}[ -]\d{2,3}\b(?![:-]\d\d\b)/;
const FIELD_END = /[\t\n]|$| [-–·(]/y;
const MAX_PREFIX_LENGTH = 'EZY - '.length;
const MAX_DATE_GAP = 5;
const MAX_ROW_NUMBER_LENGTH = 3;
const MAX_ROUTE_DISTANCE = 60;
const MAX_TABLE_ROW_COUNT = 8;
const MAX_SENTENCE_RADIUS = 60;
const MAX_LABEL_GAP = 4;
/** "Flight at 1030" has a time, whereas "Flight TO 4700" cannot. */
const LATEST_TIME = 2400;

function hasFlightLabel(tagged: TaggedText, span: Span): boolean {
  const label = findSpanBefore(listKeywords(tagged, 'flight'), span.start);
  const maxRowCount = getLine(tagged, span).cells.length > 2 ? MAX_TABLE_ROW_COUNT : 1;
  if (!label || span.line - label.line > maxRowCount) return false;
  const heading = label.line < span.line ? findCellInColumn(tagged, span, label.line - span.line) : undefined;
  return (
    span.start - label.end <= MAX_LABEL_GAP ||
    (heading?.start === label.start && heading.end - label.end <= MAX_LABEL_GAP)
  );
}

/** True at the start of a row with two airport codes, which need no label to show that it lists a flight. */
function startsRouteRow(tagged: TaggedText, span: Span): boolean {
  const line = getLine(tagged, span);
  if (span.start - line.start > MAX_ROW_NUMBER_LENGTH) return false;
  const codes = listSpansBetween(
    tagged.words,
    span.end,
    Math.min(line.end, span.end + MAX_ROUTE_DISTANCE),
  ).filter(
    ({ key, wordClass }) =>
      key.length === AIRPORT_CODE_LENGTH && wordClass === 'name' && isMajorAirport(key.toUpperCase()),
  );
  return codes.length >= 2;
}

/** In "Flight LA 111", nothing continues a sentence. Only "Flight at 1030" can still be one. */
function isLabelledField(tagged: TaggedText, span: Span): boolean {
  const precedesDate = listSpansBetween(tagged.dates, span.end, span.end + MAX_DATE_GAP).length > 0;
  return (
    (precedesDate || matchesAt(tagged, FIELD_END, span.end)) &&
    hasFlightLabel(tagged, span) &&
    !getText(tagged, span).startsWith('at ')
  );
}

/** "at 800" is a designator given two of: its airline's name, the position of a field's value, three digits. */
function isOrdinaryPhrase(tagged: TaggedText, span: Span, number: string, isAirline: boolean): boolean {
  const word = findSpanAfter(tagged.words, span.start);
  if (!word || word.wordClass === 'name' || !/^[a-z]+\s|^no\d/.test(getText(tagged, span))) return false;
  // "NH" is the code of an airline as well as a hotel brand.
  if (word.key.length === 2 && word.keyword && hasKind(word.keyword, 'lodging')) return false;
  const isNumberSign = word.key === 'no' && !isAirline;
  if (word.key.length > 2 || isNumberSign || (word.keyword && word.keyword.start < word.start)) return true;
  if (findIataCode(word.key) && isLabelledField(tagged, span)) return false;
  const followsDateOrLabel =
    findSpanBefore(tagged.words, span.start)?.wordClass === 'dateOrTime' || hasFlightLabel(tagged, span);
  const canBePreposition = word.keyword !== undefined && Number(number) <= LATEST_TIME;
  const isValue =
    /(?:^|[\t\n]|: )$/.test(getTextBefore(tagged, span, 2)) || (!canBePreposition && followsDateOrLabel);
  return [isAirline, isValue, number.length > 2].filter(Boolean).length < 2;
}

/** A gate ("D43"), a price ("kr430"), a status ("HK1"), a state or part of a long number can look the same. */
function isAmbiguous(tagged: TaggedText, span: Span, number: string, isKnownCarrier: boolean): boolean {
  const text = getText(tagged, span);
  const cell = getCell(tagged, span);
  const nearbyWords = listSpansIn(listSpansNear(tagged.words, span, MAX_SENTENCE_RADIUS), cell);
  return (
    (number.length < 3 && (!isKnownCarrier || /^.\d\d/.test(text))) ||
    /^(?:kr|rs|rm) ?\d|^..\d$/.test(text) ||
    (text.includes('\t') && cell.start < span.start) ||
    FURTHER_DIGIT_GROUPS.test(getTextAfter(tagged, span, 12)) ||
    (!containsDateOrTime(tagged, cell) && isSentence(nearbyWords))
  );
}

/** One mention, or none if `text` is no valid designator. */
export function parseDesignatorMention(
  { start, end, line }: Span,
  text: string,
  isCorroborated: boolean,
): DesignatorMention[] {
  const designator = parseFlightDesignator(text);
  if (!designator) return [];
  const { carrierCode, flightNumber } = designator;
  return [{ start, end, line, carrierCode, flightNumber, isCorroborated }];
}

function readDesignator(
  tagged: TaggedText,
  match: RegExpExecArray,
  namedCarriers: Set<string>,
): DesignatorMention[] {
  const [text, code = '', number = ''] = match;
  const span = createSpan(tagged, match.index, text.length);
  if (containsDateOrTime(tagged, span) || AIRCRAFT_TYPE.test(text) || DURATION.test(text)) return [];
  const knownCode = findIataCode(code);
  const isAirline =
    knownCode !== undefined &&
    (namedCarriers.has(knownCode) || (code.length === 2 && startsRouteRow(tagged, span)));
  if (isOrdinaryPhrase(tagged, span, number, isAirline)) return [];

  const isCorroborated = isAirline || hasFlightLabel(tagged, span);
  const isIataSpelling = code.length === 2 && !text.includes('\n');
  const isIcaoSpelling = /^[a-z]{3}\d{3,4}$/.test(text) && namedCarriers.size > 0;
  if (!isIataSpelling && !(knownCode && (isCorroborated || isIcaoSpelling) && number.length > 1)) return [];
  if (!isCorroborated && isAmbiguous(tagged, span, number, knownCode !== undefined)) return [];
  return parseDesignatorMention(span, `${knownCode ?? code}${number}`, isCorroborated);
}

/** "LH 400", "LH0400" or, with the ICAO code, "EZY8123". The less usual a spelling, the more support it needs. */
export function findDesignators(tagged: TaggedText, namedCarriers: Set<string>): DesignatorMention[] {
  const offsets = listOffsetsBeforeNumbers(tagged.words, MAX_PREFIX_LENGTH);
  return flatMap(listMatchesAt(tagged, [DESIGNATOR], offsets), (match) =>
    readDesignator(tagged, match, namedCarriers),
  );
}
