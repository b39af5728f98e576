import { partition } from 'es-toolkit';
import { CODE_KINDS } from '../tag/keyword-kinds';
import { getLine } from '../text/source-text';
import { listSpansIn } from '../text/spans';
import { findPurposePhrases } from './purposes';
import { CANCELLATION_KINDS, hasPhrase, listClauses, type Statement } from './statements';

const EXTRA_KINDS = new Set(['extra', 'airportService']);
const OBJECT_KINDS = new Set([
  ...EXTRA_KINDS,
  'flight',
  'train',
  'lodging',
  'hotel',
  'car',
  'otherCode',
  'ticketNumber',
]);

function findObjectKind({ kinds }: Statement): string | undefined {
  return kinds.find((kind) => OBJECT_KINDS.has(kind));
}

/** "Your seat on flight 12", but neither "Your flight and seat" nor "Without payment, your flight". */
function isAboutExtra(statement: Statement): boolean {
  const clause = listClauses(statement.tagged, statement).find((candidate) =>
    hasPhrase(candidate, ...CANCELLATION_KINDS),
  );
  return EXTRA_KINDS.has(findObjectKind(clause ?? statement) ?? findObjectKind(statement) ?? '');
}

/** The first line of the body can be a menu. */
function isTitle(statement: Statement): boolean {
  return statement.line <= 1 && getLine(statement.tagged, statement).cells.length === 1;
}

/** "Your stay is confirmed" or the subject "Free cancellation", but neither the status of a leg nor a code's label. */
function confirmsBooking(statement: Statement): boolean {
  const { tagged, start, end } = statement;
  if (statement.line === 0 && hasPhrase(statement, 'cancellationNoun')) return hasPhrase(statement, 'terms');
  if (hasPhrase(statement, 'retention', ...CANCELLATION_KINDS)) return false;
  const isProseLine =
    listSpansIn(tagged.words, statement).length > 2 && getLine(tagged, statement).cells.length === 1;
  return (
    (statement.line === 0 || (isProseLine && !hasPhrase(statement, ...CODE_KINDS))) &&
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
