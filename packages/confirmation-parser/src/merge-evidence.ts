import { isNotNil, pickBy } from 'es-toolkit';
import type { ParsedSegment } from './parsed-segment';

function isSameFlight(first: ParsedSegment, second: ParsedSegment): boolean {
  return first.type === 'flight' && first.flightNumber === second.flightNumber;
}

/** Markup takes precedence field by field, and the text supplies the fields and flights that it lacks. */
export function mergeEvidence(
  markupSegments: ParsedSegment[],
  textSegments: ParsedSegment[],
): ParsedSegment[] {
  const mergedSegments = markupSegments.map((markup) => ({
    ...textSegments.find((text) => isSameFlight(markup, text)),
    ...pickBy(markup, isNotNil),
    type: markup.type,
  }));
  const textOnlySegments = textSegments.filter(
    (text) => !markupSegments.some((markup) => isSameFlight(markup, text)),
  );
  return [...mergedSegments, ...textOnlySegments];
}
