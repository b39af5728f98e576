import { difference, uniq } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import { findCodeTags } from '../tag/codes';
import { isReplacedBy } from './booking-status';
import { listCancellations, statesChange } from './statement-effects';
import {
  findSubjects,
  getNumber,
  isAmbiguousSubject,
  listNamedTypes,
  listNumbers,
} from './statement-subjects';
import { hasPhrase, type Statement } from './statements';

/** It consists of the segments with one of `types` and one of the confirmation `codes`. */
interface CancelledBooking {
  codes: string[];
  types: ParsedSegment['type'][];
}

export interface Classification {
  /** `none` if the input has no segment. */
  kind: 'new' | 'change' | 'cancellation' | 'none';
  segments: ParsedSegment[];
  /** Present for a cancellation that has no itinerary. */
  cancelledBooking?: CancelledBooking;
}

const MAX_CANCELLED_CODE_COUNT = 10;

/** "The rest of your trip is unchanged" names no segment. */
function listRetainedSegments(statements: Statement[], segments: ParsedSegment[]): ParsedSegment[] {
  const retentions = statements.filter(
    (statement) => hasPhrase(statement, 'retention') && !hasPhrase(statement, 'part', 'cancellation'),
  );
  return findSubjects(retentions, segments, true) ?? [];
}

function hasAnyPhrase(statements: Statement[], ...kinds: Statement['kinds']): boolean {
  return statements.some((statement) => hasPhrase(statement, ...kinds));
}

/** The segments that `cancellations` describe, or else all. None if the mail implies a limit that cannot be read. */
function listDescribedSegments(
  cancellations: Statement[],
  statements: Statement[],
  segments: ParsedSegment[],
): ParsedSegment[] {
  const isPartial = hasAnyPhrase(cancellations, 'part');
  const hasRetention = hasAnyPhrase(statements, 'retention');
  // "Only" can narrow a cancellation, but implies no limit: "only the taxes are refunded".
  const canBePartial = isPartial || hasRetention || hasAnyPhrase(cancellations, 'restriction');
  const subjects = findSubjects(cancellations, segments, canBePartial);
  if (subjects && isAmbiguousSubject(subjects, segments, canBePartial)) return [];
  const unretained = difference(subjects ?? segments, listRetainedSegments(statements, segments));
  const described = subjects && unretained.length === 0 ? subjects : unretained;
  const impliesLimit =
    (isPartial && segments.length > 1) ||
    (!hasAnyPhrase(cancellations, 'cancellation') && (hasRetention || statements.some(statesChange))) ||
    hasAnyPhrase(statements, 'change');
  return impliesLimit && described.length === segments.length ? [] : described;
}

function listCancelledSegments(statements: Statement[], segments: ParsedSegment[]): ParsedSegment[] {
  const cancellations = listCancellations(statements);
  if (cancellations.length === 0 || segments.some(({ isCancelled }) => isCancelled)) return [];
  const numbers = listNumbers(cancellations);
  // The itinerary of a rebooking is the new one.
  const needsNumber =
    hasAnyPhrase(statements, 'rebooking') || (numbers.length > 0 && segments.some(getNumber));
  return needsNumber
    ? segments.filter((segment) => numbers.includes(getNumber(segment) ?? ''))
    : listDescribedSegments(cancellations, statements, segments);
}

/** A code stands for a whole booking, so the result is undefined at any sign that a part of it remains. */
function findCancellationByCode(statements: Statement[]): CancelledBooking | undefined {
  const cancellations = listCancellations(statements);
  // A refund alone can be that of a fee.
  if (!hasAnyPhrase(cancellations, 'cancellation', 'cancelledStatus', 'cancellationTopic')) return undefined;
  const isLimited =
    hasAnyPhrase(cancellations, 'part', 'outbound', 'inbound') ||
    hasAnyPhrase(statements, 'retention', 'rebooking', 'change') ||
    listNumbers(cancellations).length > 0;
  if (isLimited) return undefined;
  const tags = uniq(cancellations.map(({ tagged }) => tagged)).flatMap(findCodeTags);
  const codes = uniq(tags.map(({ code }) => code)).slice(0, MAX_CANCELLED_CODE_COUNT);
  return codes.length > 0
    ? { codes, types: listNamedTypes(cancellations.flatMap(({ kinds }) => kinds)) }
    : undefined;
}

/** Marks cancelled segments, and drops those that another segment replaces, which then shows as a change. */
export function classifyConfirmation(
  statements: Statement[],
  foundSegments: ParsedSegment[],
): Classification {
  if (foundSegments.length === 0)
    return { kind: 'none', segments: [], cancelledBooking: findCancellationByCode(statements) };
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
