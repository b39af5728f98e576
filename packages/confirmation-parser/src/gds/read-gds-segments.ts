import type { IsoDate } from '@business-travel/domain/time';
import { uniqBy } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import { findCodeTags, type CodeTag } from '../tag/codes';
import type { TaggedText } from '../tag/tag-text';
import { getTextBefore } from '../text/source-text';
import { AMADEUS } from './amadeus';
import { buildFlight, buildGroundSegment, type Grammar } from './fields';
import { SABRE } from './sabre';
import { TRAVELPORT } from './travelport';

const GRAMMARS = [SABRE, AMADEUS, TRAVELPORT];
/** Every element has a status such as "HK1", and a date such as "15MAR" on the same line. */
const GDS_LINE = /\d\d[a-z]{3}\b(?:.{1,20}[ \t*][a-z]{2} ?\d\d?\s|(?<=[ \t][a-z]{2} ?\d\d?[ \t].{6,15}))/i;
const ELEMENT_NUMBER = /^\d{1,2}(?: ?\. ?| )(?!\d\d)(?=[A-Z\d]{2})/m;
const VENDOR_LOCATOR = /\b([A-Z\d]{2})\*([A-Z\d]{5,7})\/\d\d[A-Z]{3}/g;
const MAX_ELEMENT_LENGTH = 600;
const CAR_VENDORS = new Map([
  ['AL', 'Alamo'],
  ['EP', 'Europcar'],
  ['ET', 'Enterprise'],
  ['SX', 'Sixt'],
  ['ZD', 'Budget'],
  ['ZE', 'Hertz'],
  ['ZI', 'Avis'],
  ['ZL', 'National'],
  ['ZR', 'Dollar'],
  ['ZT', 'Thrifty'],
]);

function readElement(grammar: Grammar, element: string, referenceDate: IsoDate): ParsedSegment | undefined {
  const firstLines = element.slice(0, MAX_ELEMENT_LENGTH);
  const flight = grammar.flight.exec(firstLines)?.groups;
  if (flight) {
    return {
      ...buildFlight(flight, firstLines, referenceDate),
      confirmationCode: grammar.airlineLocator?.exec(firstLines)?.[1],
    };
  }
  const hotel = grammar.hotel.exec(firstLines)?.groups;
  if (hotel) return buildGroundSegment('hotel', hotel, element, referenceDate);
  const car = grammar.car.exec(firstLines)?.groups;
  return (
    car &&
    buildGroundSegment('car', { ...car, name: CAR_VENDORS.get(car.vendor ?? '') }, element, referenceDate)
  );
}

/** Galileo lists the airlines' own locators below the itinerary: "VLOC-BA*X7Q2LM/01MAR". */
function findVendorLocators(display: string): Map<string | undefined, string | undefined> {
  const matches = uniqBy([...display.matchAll(VENDOR_LOCATOR)], ([, carrierCode]) => carrierCode);
  return new Map(matches.map(([, carrierCode, locator]) => [carrierCode, locator]));
}

/** "Airline locator: KL X7Q2LM" gives the carrier and its code. */
function listLabelledLocators(tagged: TaggedText, codes: CodeTag[]): [string, string][] {
  return codes
    .filter(({ kind }) => kind === 'airlineCode')
    .map((tag) => [getTextBefore(tagged, tag, 3).slice(0, 2).toUpperCase(), tag.code]);
}

/** Reads the terminal display of a passenger name record, which agencies paste into their mail. */
export function readGdsSegments(tagged: TaggedText): ParsedSegment[] {
  const { originalText: text, referenceDate } = tagged;
  if (!GDS_LINE.test(text)) return [];
  const display = text.toUpperCase().replaceAll('\t', ' ');
  const recordLocator = GRAMMARS.map((grammar) => grammar.recordLocator.exec(display)?.[1]).find(Boolean);
  const codes = findCodeTags(tagged);
  const vendorLocators = new Map([...listLabelledLocators(tagged, codes), ...findVendorLocators(display)]);
  const agencyCode = recordLocator ?? codes.find(({ kind }) => kind === 'code')?.code;
  return display.split(ELEMENT_NUMBER).flatMap((lines) => {
    const element = lines.replaceAll('\n', ' ').trim();
    const segment = GRAMMARS.map((grammar) => readElement(grammar, element, referenceDate)).find(Boolean);
    if (!segment) return [];
    const confirmationCode =
      segment.confirmationCode ?? vendorLocators.get(segment.carrierCode) ?? agencyCode;
    return { ...segment, confirmationCode };
  });
}
