import { once } from 'es-toolkit';
import * as v from 'valibot';
import commonWords from '../../data/common-words.json' with { type: 'json' };
import ar from '../../data/keywords/ar.json' with { type: 'json' };
import brands from '../../data/keywords/brands.json' with { type: 'json' };
import cs from '../../data/keywords/cs.json' with { type: 'json' };
import daNb from '../../data/keywords/da-nb.json' with { type: 'json' };
import de from '../../data/keywords/de.json' with { type: 'json' };
import en from '../../data/keywords/en.json' with { type: 'json' };
import es from '../../data/keywords/es.json' with { type: 'json' };
import fi from '../../data/keywords/fi.json' with { type: 'json' };
import fr from '../../data/keywords/fr.json' with { type: 'json' };
import it from '../../data/keywords/it.json' with { type: 'json' };
import ja from '../../data/keywords/ja.json' with { type: 'json' };
import ko from '../../data/keywords/ko.json' with { type: 'json' };
import nl from '../../data/keywords/nl.json' with { type: 'json' };
import pl from '../../data/keywords/pl.json' with { type: 'json' };
import pt from '../../data/keywords/pt.json' with { type: 'json' };
import ru from '../../data/keywords/ru.json' with { type: 'json' };
import sv from '../../data/keywords/sv.json' with { type: 'json' };
import tr from '../../data/keywords/tr.json' with { type: 'json' };
import zh from '../../data/keywords/zh.json' with { type: 'json' };
import { createPhraseIndex, findPhrases, type Phrase } from '../text/phrases';
import type { SourceText } from '../text/source-text';
import { removeOverlaps } from '../text/spans';
import type { Word } from '../text/words';
import { KEYWORD_KINDS, type KeywordKind } from './keyword-kinds';

export interface VocabularyEntry {
  language: string;
  kind: KeywordKind;
}

const KEYWORD_LISTS = { en, de, fr, es, it, pt, nl, sv, pl, ru, ja, ko, zh, ar, cs, daNb, fi, tr, brands };
/** English occurs in mail of any language, and the other scripts cannot be mistaken for it. */
export const UNIVERSAL_LANGUAGES: ReadonlySet<string> = new Set([
  'en',
  'brands',
  'ru',
  'ja',
  'ko',
  'zh',
  'ar',
]);
const HOTEL_SUFFIX = /hotel(?:l|let)?$/;
const LODGING_ENTRY: VocabularyEntry = { language: 'en', kind: 'lodging' };
const MIN_COMPOUND_LENGTH = 'seehotel'.length;
const MIN_SPECIFIC_KEYWORD_LENGTH = 4;
const MIN_EVIDENCE_LENGTH = 7;

export const getKeywordIndex = once(() =>
  createPhraseIndex<VocabularyEntry>(
    Object.entries(KEYWORD_LISTS).flatMap(([language, phrasesByKind]) =>
      Object.entries<string>(phrasesByKind).map(
        ([kind, phrases]) => [{ language, kind: v.parse(v.picklist(KEYWORD_KINDS), kind) }, phrases] as const,
      ),
    ),
  ),
);

const getCommonWordIndex = once(() => createPhraseIndex(Object.entries(commonWords)));

/** The phrases of the keyword lists, and compounds such as "Seehotel" and "Stadshotellet". */
export function findKeywordPhrases(source: SourceText, words: Word[]): Phrase<VocabularyEntry>[] {
  const phrases = findPhrases(source, words, getKeywordIndex());
  const compounds = words
    .filter(({ key }) => key.length >= MIN_COMPOUND_LENGTH && HOTEL_SUFFIX.test(key))
    .map(({ start, end, line }) => ({ start, end, line, values: [LODGING_ENTRY] }));
  return compounds.length > 0 ? removeOverlaps([...phrases, ...compounds]) : phrases;
}

/** Every language that `phrases` give evidence of, so that "lot" means a flight in Polish mail only. */
export function detectLanguages(phrases: Phrase<VocabularyEntry>[]): ReadonlySet<string> {
  const languages = new Set(UNIVERSAL_LANGUAGES);
  const firstEvidence = new Map<string, VocabularyEntry[]>();
  for (const { start, end, values } of phrases) {
    if (end - start < MIN_SPECIFIC_KEYWORD_LENGTH || values.some(({ language }) => language === 'en'))
      continue;
    for (const { language } of values) {
      // One long keyword suffices, and so do two different short ones.
      const hasOtherEvidence = (firstEvidence.get(language) ?? values) !== values;
      if (end - start >= MIN_EVIDENCE_LENGTH || hasOtherEvidence) languages.add(language);
      else firstEvidence.set(language, values);
    }
  }
  return languages;
}

/** True for the everyday words of `languages`, which tell a sentence from a name. */
export function isCommonWord(key: string, languages: ReadonlySet<string>): boolean {
  const entry = getCommonWordIndex().children.get(key);
  return entry !== undefined && entry.values.some((language) => languages.has(language));
}

export function hasDetectedLanguage(languages: ReadonlySet<string>): boolean {
  return languages.size > UNIVERSAL_LANGUAGES.size;
}
