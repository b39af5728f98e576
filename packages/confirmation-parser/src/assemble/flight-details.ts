import type { ParsedSegment } from '../parsed-segment';
import { findAirlineByName } from '../tag/airlines';
import type { FlightNumberTag } from '../tag/flight-numbers';
import { filterKeywords } from '../tag/keywords';
import { getLine, listSpansBetween } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';
import { findTerminal } from './details';
import type { FlightLeg } from './flight-legs';

const MAX_TERMINAL_DISTANCE = 60;
const MAX_OPERATOR_NAME_LENGTH = 50;

export function findOperator(
  tagged: TaggedText,
  numbers: FlightNumberTag[],
  { number }: FlightLeg,
  end: number,
): Partial<ParsedSegment> {
  const operating = listSpansBetween(numbers, number.end, end).find(({ isOperating }) => isOperating);
  if (operating)
    return { operatingCarrierCode: operating.carrierCode, operatingFlightNumber: operating.flightNumber };
  const [label] = filterKeywords(listSpansBetween(tagged.keywords, number.end, end), 'operatedBy');
  const carrierCode =
    label && findAirlineByName(tagged.text.slice(label.end, label.end + MAX_OPERATOR_NAME_LENGTH));
  return carrierCode === number.carrierCode ? {} : { operatingCarrierCode: carrierCode };
}

/** Below a row that names both airports, a terminal can belong to either, so the rows of the times decide. */
export function findTerminals(tagged: TaggedText, leg: FlightLeg, end: number): Partial<ParsedSegment> {
  const { origin, destination, departure, arrival } = leg;
  const followsTimes =
    origin.line === destination.line && arrival !== undefined && arrival.line !== departure.line;
  const [first, second] = followsTimes ? [departure, arrival] : [origin, destination];
  const arrivalEnd =
    first.line === second.line
      ? getLine(tagged, second).end
      : Math.min(end, second.end + MAX_TERMINAL_DISTANCE);
  return {
    depTerminal: findTerminal(tagged, first.start, second.start),
    arrTerminal: findTerminal(tagged, second.start, arrivalEnd),
  };
}
