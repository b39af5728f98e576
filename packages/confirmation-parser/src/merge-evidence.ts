import { MAX_IMPORT_SEGMENT_COUNT } from '@business-travel/domain/imports';
import { isNotNil, pickBy, sortBy } from 'es-toolkit';
import { getDatePart, getTimePart, type ParsedSegment } from './parsed-segment';
import { assertWithinLimit } from './rejected-input-error';

function isCompatible(first: string | undefined, second: string | undefined): boolean {
  return !first || !second || first.toLowerCase() === second.toLowerCase();
}

function hasSameStartTime(first: ParsedSegment, second: ParsedSegment): boolean {
  return getTimePart(first.startLocal) !== undefined && first.startLocal === second.startLocal;
}

/** A schedule change lists a flight twice: as cancelled at its old time, and at its new time. */
function isRescheduled(first: ParsedSegment, second: ParsedSegment): boolean {
  return (
    Boolean(first.isCancelled) !== Boolean(second.isCancelled) &&
    !isCompatible(getTimePart(first.startLocal), getTimePart(second.startLocal))
  );
}

function isSameSegment(first: ParsedSegment, second: ParsedSegment): boolean {
  if (first.type !== second.type || isRescheduled(first, second)) return false;
  if (!isCompatible(getDatePart(first.startLocal), getDatePart(second.startLocal))) return false;
  switch (first.type) {
    case 'flight':
      return (
        (first.flightNumber === second.flightNumber || hasSameStartTime(first, second)) &&
        (isCompatible(first.depAirport, second.depAirport) ||
          isCompatible(first.arrAirport, second.arrAirport))
      );
    case 'rail':
      return (
        hasSameStartTime(first, second) ||
        (isCompatible(first.depStation, second.depStation) &&
          isCompatible(getTimePart(first.startLocal), getTimePart(second.startLocal)))
      );
    default:
      return (
        isCompatible(first.confirmationCode, second.confirmationCode) || isCompatible(first.name, second.name)
      );
  }
}

/** A date and time replace the same date without a time. */
function selectLocal(preferred: string | undefined, other: string | undefined): string | undefined {
  return other?.startsWith(preferred ?? '') ? other : preferred;
}

function mergeFields(preferred: ParsedSegment, other: ParsedSegment): ParsedSegment {
  return {
    ...other,
    ...pickBy(preferred, isNotNil),
    startLocal: selectLocal(preferred.startLocal, other.startLocal),
    endLocal: selectLocal(preferred.endLocal, other.endLocal),
  };
}

function isTimeOfFlight(local: string | undefined, { type, startLocal, endLocal }: ParsedSegment): boolean {
  return type === 'flight' && local !== undefined && (local === startLocal || local === endLocal);
}

/** Markup often covers only the first leg, but a text reading that contradicts it is a misreading. */
function complementsMarkup(inferred: ParsedSegment, structured: ParsedSegment[]): boolean {
  const { type, flightNumber, startLocal, endLocal } = inferred;
  if (type === 'rail' && structured.some((segment) => isTimeOfFlight(startLocal, segment))) return false;
  return structured
    .filter((segment) => segment.type === type)
    .every((segment) => {
      if (!startLocal || !endLocal || !segment.startLocal) return false;
      if (type === 'flight') return flightNumber !== segment.flightNumber;
      if (type === 'rail' && getTimePart(startLocal) === getTimePart(segment.startLocal)) return false;
      if (type !== 'rail' && isCompatible(inferred.confirmationCode, segment.confirmationCode)) return false;
      return endLocal <= segment.startLocal || startLocal >= (segment.endLocal ?? segment.startLocal);
    });
}

/** Returns each booking once, by date. Structured data takes precedence field by field. */
export function mergeEvidence(structured: ParsedSegment[], inferred: ParsedSegment[]): ParsedSegment[] {
  const segments: ParsedSegment[] = [];

  function addSegment(segment: ParsedSegment, canBeNew: boolean): void {
    const known = segments.find((candidate) => isSameSegment(candidate, segment));
    if (known) segments[segments.indexOf(known)] = mergeFields(known, segment);
    else if (canBeNew) segments.push(segment);
    assertWithinLimit('too_many_segments', 'segmentCount', segments.length, MAX_IMPORT_SEGMENT_COUNT);
  }

  for (const segment of structured) addSegment(segment, true);
  for (const segment of inferred) addSegment(segment, complementsMarkup(segment, structured));
  return sortBy(segments, [({ startLocal }) => getDatePart(startLocal) ?? '']);
}
