import { partition } from 'es-toolkit';
import { CODE_KINDS, type KeywordKind } from '../tag/keyword-kinds';
import { getOpeningEnd } from '../tag/small-print';
import type { StatusKind } from '../tag/status-phrases';
import type { TaggedText } from '../tag/tag-text';
import type { Phrase } from '../text/phrases';
import { findMatchSpans, getLine, getText } from '../text/source-text';
import { joinSpans, listSpansBetween, listSpansIn, sortSpans, type Span } from '../text/spans';
import { findPurposePhrases } from './purposes';

/** A sentence, or the part of one, that states what has happened to a booking. */
export interface Statement extends Span {
  tagged: TaggedText;
  /** The kinds of its keywords and status phrases, in the order of the text. */
  kinds: (KeywordKind | StatusKind)[];
}

const SENTENCE = /.+?(?:[。!?]|[\p{L}\d]{3}\. |$)/gmu;
const CLAUSE = /.+?(?:[,;،]|$)/g;
const CANCELLATION_KINDS = [
  'cancellation',
  'cancelledStatus',
  'cancellationTopic',
  'cancellationNoun',
] as const;
const OBJECT_KINDS = new Set([
  'extra',
  'flight',
  'train',
  'lodging',
  'hotel',
  'car',
  'otherCode',
  'ticketNumber',
]);

export function hasPhrase({ kinds }: Statement, ...expectedKinds: Statement['kinds']): boolean {
  return kinds.some((kind) => expectedKinds.includes(kind));
}

function createStatement(tagged: TaggedText, { start, end, line }: Span): Statement {
  const phrases = sortSpans<Phrase<KeywordKind | StatusKind>>([
    ...listSpansBetween(tagged.statusPhrases, start, end),
    ...listSpansBetween(tagged.keywords, start, end),
  ]);
  return { start, end, line, tagged, kinds: phrases.flatMap(({ values }) => values) };
}

/** "Your car is cancelled" is complete before ", your flight is not affected" or ", call us if you need another". */
function startsStatement(previous: Statement, clause: Statement): boolean {
  return (
    hasPhrase(previous, 'cancellation', 'cancelledStatus', 'retention') &&
    !hasPhrase(previous, 'condition', 'modal') &&
    hasPhrase(clause, 'cancellation', 'cancelledStatus', 'retention', 'condition', 'modal')
  );
}

function listClauses(tagged: TaggedText, sentence: Span): Statement[] {
  return findMatchSpans(tagged, CLAUSE, sentence).map((clause) => createStatement(tagged, clause));
}

function splitSentence(tagged: TaggedText, sentence: Span): Statement[] {
  const statements: Statement[] = [];
  for (const clause of listClauses(tagged, sentence)) {
    const previous = statements.at(-1);
    if (!previous || startsStatement(previous, clause)) statements.push(clause);
    else statements[statements.length - 1] = createStatement(tagged, joinSpans(previous, clause));
  }
  return statements;
}

/** The statements of the opening, without questions and conditions such as "If your flight is cancelled". */
export function listStatements(tagged: TaggedText): Statement[] {
  const opening = createStatement(tagged, { start: 0, end: getOpeningEnd(tagged), line: 0 });
  if (!hasPhrase(opening, 'change', 'changeTopic', 'rebooking', ...CANCELLATION_KINDS)) return [];
  return findMatchSpans(tagged, SENTENCE, opening)
    .filter((sentence) => !getText(tagged, sentence).endsWith('?'))
    .flatMap((sentence) => splitSentence(tagged, sentence))
    .filter((statement) => !hasPhrase(statement, 'condition'));
}

function findObjectKind({ kinds }: Statement): string | undefined {
  return kinds.find((kind) => OBJECT_KINDS.has(kind));
}

/** "Your seat on flight 12", but neither "Your flight and seat" nor "Without payment, your flight". */
function isAboutExtra(statement: Statement): boolean {
  const clause = listClauses(statement.tagged, statement).find((candidate) =>
    hasPhrase(candidate, ...CANCELLATION_KINDS),
  );
  return (findObjectKind(clause ?? statement) ?? findObjectKind(statement)) === 'extra';
}

/** The first line of the body can be a menu. */
function isTitle(statement: Statement): boolean {
  return statement.line <= 1 && getLine(statement.tagged, statement).cells.length === 1;
}

/** "Your stay is confirmed", but neither the status of one leg nor the label "Confirmation number". */
function confirmsBooking(statement: Statement): boolean {
  const { tagged, start, end } = statement;
  if (hasPhrase(statement, 'retention', ...CANCELLATION_KINDS)) return false;
  const isSentence =
    listSpansIn(tagged.words, statement).length > 2 && getLine(tagged, statement).cells.length === 1;
  return (
    (statement.line === 0 || (isSentence && !hasPhrase(statement, ...CODE_KINDS))) &&
    findPurposePhrases(tagged, 'confirmation', start, end).length > 0
  );
}

/** The terms of a new booking and a note above a forwarded mail use "cancelled" and "refund" too. */
function suggestsCancellation(statement: Statement): boolean {
  if (!hasPhrase(statement, ...CANCELLATION_KINDS) || hasPhrase(statement, 'modal')) return false;
  if (statement.tagged.dates.length === 0) return false;
  if (hasPhrase(statement, 'cancelledStatus', 'completion')) return true;
  return !hasPhrase(statement, 'terms') && (hasPhrase(statement, 'cancellationTopic') || isTitle(statement));
}

function statesCancellation(statement: Statement): boolean {
  return (
    hasPhrase(statement, 'cancellation') ||
    (statement.line === 0 && hasPhrase(statement, 'cancelledStatus') && !hasPhrase(statement, 'modal'))
  );
}

/** Those of `statements` that cancel a booking. After the cancellation of an extra, a refund is that of the extra. */
export function listCancellations(statements: Statement[]): Statement[] {
  const isConfirmation = statements.some(confirmsBooking);
  const [extras, others] = partition(
    statements.filter(
      (statement) => statesCancellation(statement) || (!isConfirmation && suggestsCancellation(statement)),
    ),
    isAboutExtra,
  );
  const cancelsExtra = extras.some((statement) => isTitle(statement) || hasPhrase(statement, 'cancellation'));
  if (!cancelsExtra) return others;
  return others.filter((statement) => hasPhrase(statement, 'cancellation') && findObjectKind(statement));
}

export function statesChange(statement: Statement): boolean {
  if (hasPhrase(statement, 'rebooking', 'change')) return true;
  return hasPhrase(statement, 'changeTopic') && isTitle(statement) && !hasPhrase(statement, 'modal', 'terms');
}
