import { differenceBy, intersection, isEqual, maxBy, memoize, range, uniqBy } from 'es-toolkit';
import { getDatePart, type ParsedSegment } from '../parsed-segment';
import { servesSameCity } from '../places/airports';
import { findAirlineTags } from '../tag/airlines';
import { findAirportTags } from '../tag/airports';
import { findCodeTags, type CodeTag } from '../tag/codes';
import { findFlightNumbers } from '../tag/flight-numbers';
import { listStatusPhrases } from '../tag/status-phrases';
import type { TaggedText } from '../tag/tag-text';
import { findTrainTags } from '../tag/train-numbers';
import { getText, matchAt } from '../text/source-text';
import { excludeSpans, listSpansIn, sortSpans, type Span } from '../text/spans';
import { listIdentifiedSegments } from './identified-segments';
import { hasPhrase, type Statement } from './statements';

/** Returns those of `segments` that `statement` names in one way, such as by their type or date. */
type Selector = (statement: Statement, segments: ParsedSegment[]) => ParsedSegment[];

const TYPES: ParsedSegment['type'][] = ['flight', 'rail', 'hotel', 'car'];
const TYPE_KINDS = {
  flight: ['flight'],
  rail: ['train'],
  hotel: ['hotel', 'hotelName', 'nameIntro', 'nights'],
  car: ['car', 'rentalBrand'],
} as const;

const POSITION = / \d(?![\d:/-]|\.\d)/y;

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function findNumberTags(tagged: TaggedText): (Span & { number: string })[] {
  const tags = sortSpans([
    ...findFlightNumbers(tagged, findAirlineTags(tagged)).map((tag) => ({
      ...tag,
      number: tag.flightNumber,
    })),
    ...findTrainTags(tagged).map((tag) => ({ ...tag, number: getDigits(tag.name) })),
  ]);
  return excludeSpans(tags, sortSpans(findCodeTags(tagged)));
}

/** The numbers of the flights and trains that `statements` name. */
export function listNumbers(statements: Statement[]): string[] {
  const getTags = memoize(findNumberTags);
  return statements
    .flatMap((statement) => listSpansIn(getTags(statement.tagged), statement))
    .map(({ number }) => number);
}

export function getNumber({ type, flightNumber, name }: ParsedSegment): string | undefined {
  return type === 'rail' ? getDigits(name ?? '') : flightNumber;
}

/** The types of segments that phrases of `kinds` name, or else all types. */
export function listNamedTypes(kinds: Statement['kinds']): ParsedSegment['type'][] {
  const types = TYPES.filter((type) => TYPE_KINDS[type].some((kind) => kinds.includes(kind)));
  return types.length > 0 ? types : TYPES;
}

function selectByType(statement: Statement, segments: ParsedSegment[]): ParsedSegment[] {
  return segments.filter(({ type }) => hasPhrase(statement, ...TYPE_KINDS[type]));
}

/** The journey home starts after the longest interval between two legs. */
function selectByDirection(statement: Statement, segments: ParsedSegment[]): ParsedSegment[] {
  const legs = segments.filter(({ type }) => type === 'flight' || type === 'rail');
  const instants = legs.map(({ startLocal = '' }) => Date.parse(startLocal));
  const inboundIndex = maxBy(
    range(1, legs.length),
    (index) => (instants[index] ?? 0) - (instants[index - 1] ?? 0),
  );
  return [
    ...(hasPhrase(statement, 'outbound') ? legs.slice(0, inboundIndex) : []),
    ...(hasPhrase(statement, 'inbound') ? legs.slice(inboundIndex) : []),
  ];
}

/** "Leg 3". */
function selectByPosition(statement: Statement, segments: ParsedSegment[]): ParsedSegment[] {
  const { tagged } = statement;
  const positions = listSpansIn(listStatusPhrases(tagged, 'part'), statement).map(({ end }) =>
    Number(matchAt(tagged, POSITION, end)?.[0]),
  );
  return segments.filter((_segment, index) => positions.includes(index + 1));
}

function selectByDate(statement: Statement, segments: ParsedSegment[]): ParsedSegment[] {
  const dates = listSpansIn(statement.tagged.dates, statement);
  return segments.filter(({ startLocal }) => dates.some(({ date }) => date === getDatePart(startLocal)));
}

/** A sentence names a station by its city, which is the first word. */
function namesStations(text: string, { depStation = '', arrStation = '' }: ParsedSegment): boolean {
  const [start = -1, end = -1] = [depStation, arrStation].map((station) =>
    text.indexOf(station.toLowerCase().replace(/[ (-].*/, '')),
  );
  return start >= 0 && start < end;
}

/** A code or a name selects among the segments of its type, as in "Your flights and Hotel Adler". */
function selectByIdentityOrType(
  statement: Statement,
  segments: ParsedSegment[],
  codes: CodeTag[],
): ParsedSegment[] {
  const identifiedSegments = listIdentifiedSegments(statement, segments, codes);
  return [
    ...identifiedSegments,
    ...differenceBy(selectByType(statement, segments), identifiedSegments, ({ type }) => type),
  ];
}

/** A leg is named by its origin and then its destination, and a stay or rental by its city. */
function selectByLocation(statement: Statement, segments: ParsedSegment[]): ParsedSegment[] {
  const { tagged } = statement;
  const text = getText(tagged, statement);
  const codes = findAirportTags(tagged, listSpansIn(tagged.words, statement))
    .filter(({ score }) => score > 0)
    .map(({ code }) => code);
  return segments.filter((segment) => {
    const { type, depAirport, arrAirport, startCity } = segment;
    if (type === 'flight')
      return [depAirport, arrAirport].every(
        (code, index) => code && servesSameCity(code, codes[index] ?? ''),
      );
    if (type === 'rail') return namesStations(text, segment);
    // "Your Leeds trip" names no hotel.
    return (
      hasPhrase(statement, ...TYPE_KINDS[type]) && startCity && text.includes(startCity.name.toLowerCase())
    );
  });
}

/** "The hotel" does not tell which of several is meant, nor does "the flight" where another part of the trip stands. */
export function isAmbiguousSubject(
  subjects: ParsedSegment[],
  segments: ParsedSegment[],
  isPartial: boolean,
): boolean {
  const type = subjects[0]?.type;
  return (
    (type === 'hotel' || isPartial) &&
    subjects.length < segments.length &&
    isEqual(
      subjects,
      segments.filter((segment) => segment.type === type),
    ) &&
    uniqBy(subjects, ({ confirmationCode }) => confirmationCode).length > 1
  );
}

/**
 * Those of `segments` that `statements` are about, or undefined if they name none. A place or date names a whole
 * trip too, so it counts only if the mail `isPartial`.
 */
export function findSubjects(
  statements: Statement[],
  segments: ParsedSegment[],
  isPartial: boolean,
): ParsedSegment[] | undefined {
  const getCodes = memoize((tagged: TaggedText) => sortSpans(findCodeTags(tagged)));
  const selectors: Selector[] = [
    (statement) => selectByIdentityOrType(statement, segments, getCodes(statement.tagged)),
    selectByDirection,
    ...(isPartial ? [selectByLocation, selectByDate, selectByPosition] : []),
  ];
  let subjects: ParsedSegment[] | undefined;
  for (const select of selectors) {
    const selected = intersection(
      subjects ?? segments,
      statements.flatMap((statement) => select(statement, segments)),
    );
    if (selected.length > 0) subjects = selected;
  }
  return subjects;
}
