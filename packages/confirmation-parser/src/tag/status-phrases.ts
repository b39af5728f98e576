import { once } from 'es-toolkit';
import phrasesByKind from '../../data/status-phrases.json' with { type: 'json' };
import { createPhraseIndex, findPhrases, type Phrase } from '../text/phrases';
import type { SourceText } from '../text/source-text';
import { listSpansBetween } from '../text/spans';
import type { Word } from '../text/words';
import { getOpeningEnd } from './small-print';

/**
 * A `cancellation` states one as a fact, a `cancellationTopic` only names it, and a `cancellationNoun` is also usual in
 * the terms of a booking. A `modal` word makes a statement a possibility, and a `retention` says that something stands.
 * An `extra`, such as a seat, can be cancelled without its booking, and `changedFrom` precedes an old value.
 */
export type StatusKind = keyof typeof phrasesByKind;

export type StatusPhrase = Phrase<StatusKind>;

const getStatusIndex = once(() =>
  createPhraseIndex(
    Object.entries(phrasesByKind).flatMap(([kind, phrasesByLanguage]) =>
      Object.entries<string>(phrasesByLanguage).map(
        ([language, phrases]) => [{ language, kind: kind as StatusKind }, phrases] as const,
      ),
    ),
  ),
);

/** The phrases in the opening of `source` that say what has happened to a booking. */
export function findStatusPhrases(
  source: SourceText,
  words: Word[],
  languages: ReadonlySet<string>,
): StatusPhrase[] {
  return findPhrases(source, listSpansBetween(words, 0, getOpeningEnd(source)), getStatusIndex()).map(
    ({ start, end, line, values }) => ({
      start,
      end,
      line,
      values: values.filter(({ language }) => languages.has(language)).map(({ kind }) => kind),
    }),
  );
}

export function listStatusPhrases(
  { statusPhrases }: { statusPhrases: StatusPhrase[] },
  ...kinds: StatusKind[]
): StatusPhrase[] {
  return statusPhrases.filter(({ values }) => values.some((kind) => kinds.includes(kind)));
}
