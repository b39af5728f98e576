import type { Block } from '../normalize/block';
import type { ParsedSegment } from '../parsed-segment';
import { findKeywords, type KeywordKind } from '../tag/keywords';
import { createSourceText, listSpansBetween } from '../tag/spans';
import { splitWords } from '../tag/words';
import { isReplacedBy } from './superseded-sections';

export type ConfirmationKind = 'new' | 'change' | 'cancellation' | 'none';

/** A mail states its purpose in the subject or first sentences. The small print mentions every other case. */
const OPENING_LENGTH = 600;
const SENTENCE = /.+?(?:[。!?]|\p{L}{3}\. |$)/gmu;

interface Statement {
  text: string;
  kinds: KeywordKind[];
}

/** The opening sentences of `block` that state a fact, unlike "If your flight is cancelled". */
function listStatements(block: Block): Statement[] {
  const source = createSourceText(block.text.slice(0, OPENING_LENGTH));
  const keywords = findKeywords(source, splitWords(source));
  return Array.from(source.text.matchAll(SENTENCE), ({ 0: text, index }) => ({
    text,
    kinds: listSpansBetween(keywords, index, index + text.length).flatMap(({ values }) => values),
  })).filter(({ kinds }) => !kinds.includes('condition'));
}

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
  blocks: Block[],
  foundSegments: ParsedSegment[],
): { kind: ConfirmationKind; segments: ParsedSegment[] } {
  if (foundSegments.length === 0) return { kind: 'none', segments: [] };
  const statements = blocks.filter(({ event }) => !event).flatMap(listStatements);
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
