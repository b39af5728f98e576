import type { ParsedSegment } from '../parsed-segment';
import { isReplacedBy } from './booking-status';
import type { Statement } from './statements';

export type ConfirmationKind = 'new' | 'change' | 'cancellation' | 'none';

/** "Cancellation of your booking" does, unless it continues "is free until Monday". */
function statesCancellation({ kinds }: Statement): boolean {
  return kinds.includes('cancellation') || (kinds.includes('cancellationTopic') && !kinds.includes('terms'));
}

function isNamedIn(statements: Statement[], { carrierCode, flightNumber }: ParsedSegment): boolean {
  const designator = new RegExp(`${carrierCode} ?0*${flightNumber}(?!\\d)`, 'i');
  return flightNumber !== undefined && statements.some(({ text }) => designator.test(text));
}

/** A statement that names a flight cancels that flight alone. */
function applyCancellations(segments: ParsedSegment[], statements: Statement[]): ParsedSegment[] {
  const cancellations = statements.filter(statesCancellation);
  if (cancellations.length === 0 || segments.some(({ isCancelled }) => isCancelled)) return segments;
  const namedSegments = segments.filter((segment) => isNamedIn(cancellations, segment));
  const isRebooking = statements.some(({ kinds }) => kinds.includes('change'));
  const cancelledSegments = namedSegments.length > 0 || isRebooking ? namedSegments : segments;
  return segments.map((segment) =>
    cancelledSegments.includes(segment) ? { ...segment, isCancelled: true } : segment,
  );
}

/** Marks cancelled segments, and drops those that another segment replaces, which then shows as a change. */
export function classifyConfirmation(
  statements: Statement[],
  foundSegments: ParsedSegment[],
): { kind: ConfirmationKind; segments: ParsedSegment[] } {
  if (foundSegments.length === 0) return { kind: 'none', segments: [] };
  const markedSegments = applyCancellations(foundSegments, statements);
  const segments = markedSegments.filter(
    (segment) => !segment.isCancelled || !markedSegments.some((other) => isReplacedBy(segment, other)),
  );
  if (segments.every(({ isCancelled }) => isCancelled)) return { kind: 'cancellation', segments };
  const isChange =
    markedSegments.some(({ isCancelled }) => isCancelled) ||
    statements.some(({ kinds }) => kinds.includes('change'));
  return { kind: isChange ? 'change' : 'new', segments };
}
