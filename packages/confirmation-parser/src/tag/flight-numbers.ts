import { compact, differenceBy, minBy } from 'es-toolkit';
import { isFirstProduct } from '../classify/first-product';
import { findCellInColumn } from '../text/cells';
import { createSpan, getLine, getText, getTextAfter, getTextBefore, matchAt } from '../text/source-text';
import {
  findSpanBefore,
  getDistance,
  listSpansNear,
  overlapsAny,
  removeOverlaps,
  type Span,
} from '../text/spans';
import { findAirlineByName, type AirlineTag } from './airlines';
import {
  findDesignators,
  FLIGHT_NUMBER,
  parseDesignatorMention,
  type DesignatorMention,
} from './designators';
import { filterKeywords, hasKeyword, hasKind, listKeywords } from './keywords';
import { containsDateOrTime, type TaggedText } from './tag-text';
import { startsWithTrainCategory } from './train-numbers';

export interface FlightNumberTag extends DesignatorMention {
  /** True after "operated by". */
  isOperating: boolean;
}

const NUMBER_AFTER_LABEL = new RegExp(String.raw`[\s:#.,-]{0,3}(?:n[or°]\.? ?)?${FLIGHT_NUMBER}(?!-\d)`, 'y');
const SEAT_AT_LINE_END = /[ \t:-]{1,3}\d\d?[a-l](?=\n|$)/y;
const COPYRIGHT_NOTICE = /©|copyright/;
const MAX_TOPIC_DISTANCE = 600;
const MAX_AIRLINE_DISTANCE = 80;
const MAX_AIRLINE_NAME_LENGTH = 45;

function followsOperatorLabel(tagged: TaggedText, span: Span): boolean {
  const label = findSpanBefore(listKeywords(tagged, 'operatedBy'), span.start);
  return label?.line === span.line && span.start - label.end <= MAX_AIRLINE_NAME_LENGTH;
}

function readNumberAt(
  tagged: TaggedText,
  offset: number,
  carrierCode: string | undefined,
): DesignatorMention[] {
  const [text, number] = matchAt(tagged, NUMBER_AFTER_LABEL, offset) ?? [];
  if (!text || !number || !carrierCode) return [];
  const span = createSpan(tagged, offset + text.length - number.length, number.length);
  // A single digit without a colon or number sign is a position, as in "Flight 1 of 2".
  const isPosition = number.length === 1 && !/^ ?(?::|# )/.test(text);
  const isYear = COPYRIGHT_NOTICE.test(getTextBefore(tagged, span, MAX_AIRLINE_NAME_LENGTH));
  // In "Example SAS, 54 quai Voltaire", a legal form precedes a house number.
  const isHouseNumber = text.startsWith(',') && /^ \p{L}{3}/u.test(getTextAfter(tagged, span, 4));
  const isAircraftType = /^(?: max|-\d00)/.test(getTextAfter(tagged, span, 4));
  if (isPosition || isYear || isHouseNumber || isAircraftType || containsDateOrTime(tagged, span)) return [];
  return parseDesignatorMention(span, `${carrierCode}${number}`, true);
}

/** The cells with only a number in the column below `label`, or else the end of `label`. */
function listNumberOffsets(tagged: TaggedText, label: Span): number[] {
  const offsets: number[] = [];
  let cell = findCellInColumn(tagged, label, 1);
  while (cell && /^\d+$/.test(getText(tagged, cell))) {
    offsets.push(cell.start);
    cell = getLine(tagged, cell).cells.length > 1 ? findCellInColumn(tagged, cell, 1) : undefined;
  }
  return offsets.length > 0 ? offsets : [label.end];
}

/** "Air Canada 837", or "Flight 837" of the airline that is named beside it, first or as the sender. */
function findBareNumbers(
  tagged: TaggedText,
  airlines: AirlineTag[],
  senderCode: string | undefined,
): DesignatorMention[] {
  if (airlines.length === 0 && !senderCode) return [];
  const marketingAirlines = airlines.filter((airline) => !followsOperatorLabel(tagged, airline));
  const candidates = marketingAirlines.length > 0 ? marketingAirlines : airlines;
  const afterLabels = listKeywords(tagged, 'flight').flatMap((label) => {
    const nearbyAirlines = listSpansNear(candidates, label, MAX_AIRLINE_DISTANCE);
    const airline = minBy(nearbyAirlines, (nearby) => getDistance(nearby, label)) ?? candidates[0];
    return listNumberOffsets(tagged, label).flatMap((offset) =>
      readNumberAt(tagged, offset, airline?.values[0] ?? senderCode),
    );
  });
  return [
    ...airlines.flatMap((airline) => readNumberAt(tagged, airline.end, airline.values[0])),
    ...afterLabels,
  ];
}

/** "IC 2311" has the form of a flight number, so the words around it decide. */
function isTrainNumber(tagged: TaggedText, designator: DesignatorMention): boolean {
  // "次" counts Chinese trains, as in "G8609次".
  if (getTextAfter(tagged, designator, 1) === '次' && startsWithTrainCategory(tagged, designator))
    return true;
  if (designator.isCorroborated) return false;
  if (overlapsAny(listKeywords(tagged, 'train'), designator)) return true;
  if (isFirstProduct(tagged, 'train') && !hasKeyword(tagged, 'flight', 'airport', 'terminal')) return true;
  const keywords = listSpansNear(tagged.keywords, designator, MAX_TOPIC_DISTANCE);
  const topics = filterKeywords(keywords, 'flight', 'train', 'railDetail');
  const flightCount = filterKeywords(topics, 'flight').length;
  const railCount = topics.length - flightCount;
  if (startsWithTrainCategory(tagged, designator)) return railCount + 1 >= flightCount;
  const previousTopic = findSpanBefore(topics, designator.start);
  return railCount > flightCount && !(previousTopic && hasKind(previousTopic, 'flight'));
}

/** "AC103 18C" on a line without a time lists the seat of a flight that the text states elsewhere. */
function removeSeatListEntries(tagged: TaggedText, numbers: DesignatorMention[]): DesignatorMention[] {
  const others = numbers.filter(
    (number) =>
      !matchAt(tagged, SEAT_AT_LINE_END, number.end) || containsDateOrTime(tagged, getLine(tagged, number)),
  );
  return differenceBy(numbers, others, ({ flightNumber }) => flightNumber).length === 0 ? others : numbers;
}

export function findFlightNumbers(tagged: TaggedText, airlines: AirlineTag[]): FlightNumberTag[] {
  const senderCode = findAirlineByName(tagged.senderName ?? '');
  const namedCarriers = new Set(compact([senderCode, ...airlines.flatMap(({ values }) => values)]));
  const designators = findDesignators(tagged, namedCarriers).filter(
    (designator) => !isTrainNumber(tagged, designator),
  );
  // Beside a full designator, a single digit is a count, as in "Flights: 2".
  const minLength = designators.some(({ isCorroborated }) => isCorroborated) ? 2 : 1;
  const bareNumbers = findBareNumbers(tagged, airlines, senderCode).filter(
    ({ start, end }) => end - start >= minLength,
  );
  const numbers = removeSeatListEntries(tagged, removeOverlaps([...designators, ...bareNumbers]));
  return numbers.map((number, index) => {
    const { start, end, line, carrierCode, flightNumber, isCorroborated } = number;
    const isOperating =
      index > 0 && numbers[index - 1]?.carrierCode !== carrierCode && followsOperatorLabel(tagged, number);
    return { start, end, line, carrierCode, flightNumber, isCorroborated, isOperating };
  });
}
