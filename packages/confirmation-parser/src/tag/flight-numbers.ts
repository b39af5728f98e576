import { parseFlightDesignator, type FlightDesignator } from '@business-travel/domain/trips';
import { minBy } from 'es-toolkit';
import { findIataCode } from './airlines';
import { findCellInColumn } from './cells';
import { filterKeywords } from './keywords';
import {
  createSpan,
  findSpanBefore,
  getDistance,
  getText,
  overlapsAny,
  removeOverlaps,
  type Span,
} from './spans';
import type { TaggedText } from './tag-text';
import { LETTER, type Phrase } from './words';

interface NumberMention extends Span, FlightDesignator {
  /** True if a "flight" label precedes it or the text names its airline. */
  isCorroborated: boolean;
}

export interface FlightNumberTag extends NumberMention {
  /** True after "operated by". */
  isOperating: boolean;
}

const NUMBER = String.raw`(\d{1,4})(?![\d${LETTER}]|[:.,]\d)`;
const CARRIER = String.raw`([A-Z]{2,3}|[A-Z]\d|\d[A-Z])`;
/** The lookahead lets matches overlap, so that "at 3K 512" also yields its last two words. */
const DESIGNATOR = new RegExp(
  String.raw`(?<![\d${LETTER}])(?=(${CARRIER}(?:\)? #|\) |\s|-| - )?0?${NUMBER}))`,
  'gi',
);
const NUMBER_AFTER_LABEL = new RegExp(String.raw`^[\s:#.,-]{0,3}(?:n[or°]\.? ?)?${NUMBER}(?!-\d)`, 'i');
const AIRCRAFT_TYPE =
  /^(?:A ?(?:220|3[0-8]\d)|B ?7[0-8]\d|E ?[12][79]\d|Q400|(?:ATR|CRJ|ERJ|MD)[ -]?\d+|CO2)$/;
/** The rest of a tax or account number. */
const FURTHER_DIGIT_GROUPS = /^ \d{3,4} \d{2,3}\b(?!:)/;
const COPYRIGHT_NOTICE = /©|copyright/i;
const MAX_LABEL_GAP = 4;
const MAX_NUMBER_LENGTH = 16;
const MAX_AIRLINE_NAME_LENGTH = 45;

function followsOperatorLabel(operatorLabels: Span[], span: Span): boolean {
  const label = findSpanBefore(operatorLabels, span.start);
  return label?.line === span.line && span.start - label.end <= MAX_AIRLINE_NAME_LENGTH;
}

function hasLabel(tagged: TaggedText, labels: Span[], span: Span): boolean {
  const label = findSpanBefore(labels, span.start);
  if (!label || label.line < span.line - 1) return false;
  const heading = findCellInColumn(tagged, span, -1);
  return (
    span.start - label.end <= MAX_LABEL_GAP ||
    (heading?.start === label.start && heading.end - label.end <= MAX_LABEL_GAP)
  );
}

/** "LH 400", "LH0400" or, with the ICAO code, "EZY8123". The less usual a spelling, the more support it needs. */
function findCodedNumbers(tagged: TaggedText, airlines: Phrase<string>[]): NumberMention[] {
  const namedCarriers = new Set(airlines.flatMap(({ values }) => values));
  const labels = filterKeywords(tagged.keywords, 'flight');
  return [...tagged.casedText.matchAll(DESIGNATOR)].flatMap(
    ({ 1: text = '', 2: code = '', 3: number = '', index }) => {
      const span = createSpan(tagged, index, text.length);
      const knownCode = findIataCode(code.toUpperCase());
      const isNamed = namedCarriers.has(knownCode ?? '');
      const isCorroborated = isNamed || hasLabel(tagged, labels, span);
      const isUsualSpelling = /^[A-Z\d]{2}$/.test(code) && !text.includes('\n');
      const startsWithWord = /^[A-Z]+\s/i.test(text) && overlapsAny(tagged.keywords, span);

      if (AIRCRAFT_TYPE.test(text)) return [];
      if (startsWithWord && !(isNamed && isUsualSpelling)) return [];
      if (!isUsualSpelling && !(knownCode && isCorroborated && number.length > 1)) return [];
      if (
        !isCorroborated &&
        FURTHER_DIGIT_GROUPS.test(tagged.text.slice(span.end, span.end + MAX_NUMBER_LENGTH))
      )
        return [];
      // Gates and seats, such as "D43", have the form of a short designator.
      if ((!knownCode || /^.\d\d/.test(text)) && !isCorroborated && number.length < 3) return [];
      const designator = parseFlightDesignator(`${knownCode ?? code}${number}`);
      return designator ? { ...span, ...designator, isCorroborated } : [];
    },
  );
}

function readNumberAt(tagged: TaggedText, offset: number, carrierCode: string | undefined): NumberMention[] {
  const [text = '', number = ''] =
    NUMBER_AFTER_LABEL.exec(tagged.text.slice(offset, offset + MAX_NUMBER_LENGTH)) ?? [];
  // A single digit without a colon or number sign is a position, as in "Flight 1 of 2".
  const isPosition = number.length === 1 && !/^ ?[:#] /.test(text);
  const designator =
    carrierCode && number && !isPosition ? parseFlightDesignator(carrierCode + number) : null;
  if (!designator) return [];
  return [
    {
      ...createSpan(tagged, offset + text.length - number.length, number.length),
      ...designator,
      isCorroborated: true,
    },
  ];
}

/** "Air Canada 837", or "Flight 837" with the airline named elsewhere. */
function findBareNumbers(
  tagged: TaggedText,
  airlines: Phrase<string>[],
  operatorLabels: Span[],
): NumberMention[] {
  const marketingAirlines = airlines.filter((airline) => !followsOperatorLabel(operatorLabels, airline));
  const candidates = marketingAirlines.length > 0 ? marketingAirlines : airlines;
  const afterAirlines = airlines
    .flatMap(({ end, values }) => readNumberAt(tagged, end, values[0]))
    .filter(
      ({ start }) =>
        !COPYRIGHT_NOTICE.test(tagged.text.slice(Math.max(start - MAX_AIRLINE_NAME_LENGTH, 0), start)),
    );
  const afterLabels = filterKeywords(tagged.keywords, 'flight').flatMap((label) => {
    const carrierCode = minBy(candidates, (airline) => getDistance(airline, label))?.values[0];
    const cellBelow = findCellInColumn(tagged, label, 1);
    const isNumberBelow = cellBelow && /^\d+$/.test(getText(tagged, cellBelow));
    return readNumberAt(tagged, isNumberBelow ? cellBelow.start : label.end, carrierCode);
  });
  return [...afterAirlines, ...afterLabels];
}

export function findFlightNumbers(tagged: TaggedText, airlines: Phrase<string>[]): FlightNumberTag[] {
  const operatorLabels = filterKeywords(tagged.keywords, 'operatedBy');
  const codedNumbers = findCodedNumbers(tagged, airlines);
  // Beside a full designator, a single digit is a count, as in "Flights: 2".
  const bareNumbers = findBareNumbers(tagged, airlines, operatorLabels).filter(
    ({ start, end }) => end - start > 1 || !codedNumbers.some(({ isCorroborated }) => isCorroborated),
  );
  const numbers = removeOverlaps(
    [...codedNumbers, ...bareNumbers].filter(
      (span) => !overlapsAny(tagged.dates, span) && !overlapsAny(tagged.times, span),
    ),
  );
  return numbers.map((number, index) => ({
    ...number,
    isOperating:
      index > 0 &&
      numbers[index - 1]?.carrierCode !== number.carrierCode &&
      followsOperatorLabel(operatorLabels, number),
  }));
}
