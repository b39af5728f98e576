import type { KeywordKind } from '../tag/keyword-kinds';
import { filterKeywords, hasKind, type Keyword } from '../tag/keywords';
import { OPENING_LENGTH } from '../tag/small-print';
import type { TaggedText } from '../tag/tag-text';
import { listSpansBetween } from '../text/spans';

export interface Statement {
  /** In lower case. */
  text: string;
  kinds: KeywordKind[];
}

const SENTENCE = /.+?(?:[。!?]|\p{L}{3}\. |$)/gmu;

/** A subject that starts with "Cancelled" states a cancellation. */
function readSubjectStatus(keyword: Keyword): Keyword {
  return keyword.start === 0 && hasKind(keyword, 'cancelledStatus')
    ? { ...keyword, values: ['cancellation'] }
    : keyword;
}

/** The opening sentences that state a change or cancellation as a fact, unlike "If your flight is cancelled". */
export function listStatements({ text, keywords }: TaggedText): Statement[] {
  const openingKeywords = listSpansBetween(keywords, 0, OPENING_LENGTH).map(readSubjectStatus);
  if (filterKeywords(openingKeywords, 'change', 'cancellation', 'cancellationTopic').length === 0) return [];
  return Array.from(text.slice(0, OPENING_LENGTH).matchAll(SENTENCE), ({ 0: sentence, index }) => ({
    text: sentence,
    kinds: listSpansBetween(openingKeywords, index, index + sentence.length).flatMap(({ values }) => values),
  })).filter((statement) => !statement.kinds.includes('condition') && !statement.text.endsWith('?'));
}
