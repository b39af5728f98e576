import type { IsoDate } from '@business-travel/domain/time';
import { uniq, uniqBy } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import { resolveArrivalDate } from '../resolve/arrival-date';
import { tagLine, type TaggedLine } from './tag-line';

/** Builds a flight from the lines between its designator and the next one, and the lines before it. */
function assembleFlight(lines: TaggedLine[], precedingLines: TaggedLine[]): ParsedSegment[] {
  const [depAirport, arrAirport] = uniq(lines.flatMap((line) => line.airportCodes));
  const [depTime, arrTime] = lines.flatMap((line) => line.times);
  const linesUntilDeparture = lines.slice(0, lines.findIndex((line) => line.times.length > 0) + 1);
  const depDate = [...precedingLines, ...linesUntilDeparture].findLast((line) => line.dates.length > 0)
    ?.dates[0];
  if (!depAirport || !arrAirport || !depDate || !depTime) return [];

  const codeLine =
    lines.find((line) => line.confirmationCode) ?? precedingLines.findLast((line) => line.confirmationCode);
  const arrDate = arrTime && resolveArrivalDate({ depAirport, arrAirport, depDate, depTime, arrTime });
  return [
    {
      type: 'flight',
      confirmationCode: codeLine?.confirmationCode,
      ...lines[0]?.flight,
      depAirport,
      arrAirport,
      startLocal: `${depDate}T${depTime}`,
      endLocal: arrDate && `${arrDate}T${arrTime}`,
      seat: lines.find((line) => line.seat)?.seat,
    },
  ];
}

/** A date without a year follows the previous date in the text. */
function tagLines(text: string, referenceDate: IsoDate): TaggedLine[] {
  let previousDate = referenceDate;
  return text.split('\n').map((line) => {
    const taggedLine = tagLine(line, previousDate);
    previousDate = taggedLine.dates[0] ?? previousDate;
    return taggedLine;
  });
}

export function assembleFlights(text: string, referenceDate: IsoDate): ParsedSegment[] {
  const lines = tagLines(text, referenceDate);
  const anchorIndexes = lines.flatMap((line, index) => (line.flight ? [index] : []));
  const flights = anchorIndexes.flatMap((anchorIndex, index) =>
    assembleFlight(lines.slice(anchorIndex, anchorIndexes[index + 1]), lines.slice(0, anchorIndex)),
  );
  return uniqBy(flights, (flight) => `${flight.depAirport} ${flight.startLocal}`);
}
