import type { ParsedSegment } from '../parsed-segment';
import { findAirlineByName } from '../tag/airlines';
import type { CodeTag } from '../tag/codes';
import { getCell } from '../text/cells';
import { getLine, getText, type SourceText } from '../text/source-text';
import { listNeighbours } from '../text/spans';
import { MAX_DETAIL_DISTANCE } from './details';
import { MAX_NAME_LENGTH } from './proper-names';

/** What the line of a code says about the booking that has it. */
export interface CodeRow {
  code: string;
  /** The matches of `FLIGHT_REFERENCE`. */
  flightReferences: string[];
  /** The cells before the code, in lower case. */
  vendorNames: string[];
  /** The airlines among `vendorNames`. */
  carrierCodes: (string | undefined)[];
}

/** A list of codes can have the route or the carrier of each: "FRA-JFK  X7Q2LM" or "LH/X7Q2LM". */
const FLIGHT_REFERENCE = /[A-Z]{3}(?:-[A-Z]{3})+|[A-Z\d]{2}\/[A-Z\d]+/g;
const MAX_VENDOR_CELL_COUNT = 2;

export function readCodeRow(source: SourceText, tag: CodeTag): CodeRow {
  const line = getLine(source, tag);
  const lineText = getText(source, line).slice(0, MAX_DETAIL_DISTANCE).toUpperCase();
  const vendorNames = listNeighbours(line.cells, getCell(source, tag), MAX_VENDOR_CELL_COUNT)
    .filter(({ end }) => end < tag.start)
    .map((cell) => getText(source, cell).slice(0, MAX_NAME_LENGTH));
  return {
    code: tag.code,
    flightReferences: lineText.match(FLIGHT_REFERENCE) ?? [],
    vendorNames,
    carrierCodes: vendorNames.map(findAirlineByName),
  };
}

export function namesFlight(
  { code, flightReferences }: CodeRow,
  { carrierCode, depAirport, arrAirport }: ParsedSegment,
): boolean {
  return flightReferences.some(
    (reference) =>
      reference.includes(`${depAirport}-${arrAirport}`) || reference === `${carrierCode}/${code}`,
  );
}

export function namesVendor(
  { vendorNames, carrierCodes }: CodeRow,
  { carrierCode, name }: ParsedSegment,
): boolean {
  if (carrierCode) return carrierCodes.includes(carrierCode);
  return vendorNames.some((vendorName) => vendorName === name?.toLowerCase());
}
