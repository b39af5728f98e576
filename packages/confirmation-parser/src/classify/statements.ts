import type { KeywordKind } from '../tag/keyword-kinds';
import { hasKeyword } from '../tag/keywords';
import { getOpeningEnd } from '../tag/small-print';
import { listStatusPhrases, type StatusKind } from '../tag/status-phrases';
import type { TaggedText } from '../tag/tag-text';
import type { Phrase } from '../text/phrases';
import { findMatchSpans, getText } from '../text/source-text';
import { joinSpans, listSpansBetween, sortSpans, type Span } from '../text/spans';

/** A sentence, or the part of one, that states what has happened to a booking. */
export interface Statement extends Span {
  tagged: TaggedText;
  /** The kinds of its keywords and status phrases, in the order of the text. */
  kinds: (KeywordKind | StatusKind)[];
}

const SENTENCE = /.+?(?:[。!?]|[\p{L}\d]{3}\)?\. |$)/gmu;
const CLAUSE = /.+?(?:[,;،]|$)/g;
const CANCELLATION_PHRASE_KINDS = ['cancellation', 'cancellationTopic', 'cancellationNoun'] as const;
export const CANCELLATION_KINDS = [...CANCELLATION_PHRASE_KINDS, 'cancelledStatus'] as const;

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

export function listClauses(tagged: TaggedText, sentence: Span): Statement[] {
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
  const phrases = listStatusPhrases(
    tagged,
    'change',
    'changeTopic',
    'rebooking',
    ...CANCELLATION_PHRASE_KINDS,
  );
  if (phrases.length === 0 && !hasKeyword(tagged, 'cancelledStatus')) return [];
  return findMatchSpans(tagged, SENTENCE, { start: 0, end: getOpeningEnd(tagged), line: 0 })
    .filter((sentence) => !getText(tagged, sentence).endsWith('?'))
    .flatMap((sentence) => splitSentence(tagged, sentence))
    .filter((statement) => !hasPhrase(statement, 'condition'));
}
