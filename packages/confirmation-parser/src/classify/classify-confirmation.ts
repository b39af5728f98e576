import { difference } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import { isReplacedBy } from './booking-status';
import { findSubjects, getNumber, listNumbers } from './statement-subjects';
import { hasPhrase, listCancellations, statesChange, type Statement } from './statements';

export type ConfirmationKind = 'new' | 'change' | 'cancellation' | 'none';

/** "The rest of your trip is unchanged" names no segment. */
function listRetainedSegments(statements: Statement[], segments: ParsedSegment[]): ParsedSegment[] {
  const retentions = statements.filter(
    (statement) => hasPhrase(statement, 'retention') && !hasPhrase(statement, 'part', 'cancellation'),
  );
  return findSubjects(retentions, segments, true) ?? [];
}

/** A cancellation applies to the segments that it names, or else to all that the mail does not say stand. */
function listCancelledSegments(statements: Statement[], segments: ParsedSegment[]): ParsedSegment[] {
  const cancellations = listCancellations(statements);
  if (cancellations.length === 0 || segments.some(({ isCancelled }) => isCancelled)) return [];
  const numbers = listNumbers(cancellations);
  const namesLeg = numbers.length > 0 && segments.some(getNumber);
  // The itinerary of a rebooking is the new one.
  if (namesLeg || statements.some((statement) => hasPhrase(statement, 'rebooking')))
    return segments.filter((segment) => numbers.includes(getNumber(segment) ?? ''));

  const isPartial = cancellations.some((statement) => hasPhrase(statement, 'part'));
  const hasRetention = statements.some((statement) => hasPhrase(statement, 'retention'));
  const subjects = findSubjects(cancellations, segments, isPartial || hasRetention);
  const unretained = difference(subjects ?? segments, listRetainedSegments(statements, segments));
  const cancelledSegments = subjects && unretained.length === 0 ? subjects : unretained;
  const isDoubtful =
    cancelledSegments.length === segments.length &&
    ((isPartial && segments.length > 1) || statements.some(statesChange));
  return isDoubtful ? [] : cancelledSegments;
}

/** Marks cancelled segments, and drops those that another segment replaces, which then shows as a change. */
export function classifyConfirmation(
  statements: Statement[],
  foundSegments: ParsedSegment[],
): { kind: ConfirmationKind; segments: ParsedSegment[] } {
  if (foundSegments.length === 0) return { kind: 'none', segments: [] };
  const cancelledSegments = listCancelledSegments(statements, foundSegments);
  const markedSegments = foundSegments.map((segment) =>
    cancelledSegments.includes(segment) ? { ...segment, isCancelled: true } : segment,
  );
  const segments = markedSegments.filter(
    (segment) => !segment.isCancelled || !markedSegments.some((other) => isReplacedBy(segment, other)),
  );
  if (segments.every(({ isCancelled }) => isCancelled)) return { kind: 'cancellation', segments };
  const isChange = markedSegments.some(({ isCancelled }) => isCancelled) || statements.some(statesChange);
  return { kind: isChange ? 'change' : 'new', segments };
}
