import type { ParsedSegment } from '../parsed-segment';
import { findAirlineByName } from '../tag/airlines';
import type { FlightNumberTag } from '../tag/flight-numbers';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { matchAt } from '../text/source-text';
import { listSpansBetween } from '../text/spans';

const OPERATOR_NAME = /[\s:]{0,3}[^\t\n]{1,50}/y;

/** The carrier that operates the flight with `number`, if the text names another one before the offset `end`. */
export function findOperator(
  tagged: TaggedText,
  numbers: FlightNumberTag[],
  number: FlightNumberTag,
  end: number,
): Partial<ParsedSegment> {
  const operating = listSpansBetween(numbers, number.end, end).find(({ isOperating }) => isOperating);
  if (operating)
    return { operatingCarrierCode: operating.carrierCode, operatingFlightNumber: operating.flightNumber };
  const [label] = listSpansBetween(listKeywords(tagged, 'operatedBy'), number.end, end);
  if (
    !label ||
    listSpansBetween(numbers, number.end, label.start).some(
      (other) => other.isCorroborated && other.flightNumber !== number.flightNumber,
    )
  )
    return {};
  const carrierCode = findAirlineByName(matchAt(tagged, OPERATOR_NAME, label.end)?.[0] ?? '');
  return carrierCode === number.carrierCode ? {} : { operatingCarrierCode: carrierCode };
}
