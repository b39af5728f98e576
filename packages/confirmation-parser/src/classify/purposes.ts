import { once } from 'es-toolkit';
import phrasesByPurpose from '../../data/purposes.json' with { type: 'json' };
import { OPENING_LENGTH } from '../tag/small-print';
import type { TaggedText } from '../tag/tag-text';
import { createPhraseIndex, findPhrases } from '../text/phrases';
import { listSpansBetween, type Span } from '../text/spans';

/** An `offer` precedes a booking, as a quote does, and a `followUp` follows the journey, as a survey does. */
export type Purpose = keyof typeof phrasesByPurpose;

const getPurposeIndex = once(() =>
  createPhraseIndex(
    Object.entries(phrasesByPurpose).map(
      ([purpose, phrasesByLanguage]) => [purpose, Object.values(phrasesByLanguage).join('|')] as const,
    ),
  ),
);

/** The phrases from offset `start` to `end` that state `purpose`. */
export function findPurposePhrases(tagged: TaggedText, purpose: Purpose, start: number, end: number): Span[] {
  return findPhrases(tagged, listSpansBetween(tagged.words, start, end), getPurposeIndex()).filter(
    ({ values }) => values.includes(purpose),
  );
}

export function hasConfirmationInOpening(tagged: TaggedText): boolean {
  return findPurposePhrases(tagged, 'confirmation', 0, OPENING_LENGTH).length > 0;
}
