import { memoize } from 'es-toolkit';
import type { Phrase } from '../text/phrases';
import { getText, matchesAt, type SourceText } from '../text/source-text';
import { excludeSpans, findSpanBefore, listSpansNear, type Span } from '../text/spans';
import type { Word } from '../text/words';
import { FUNCTION_WORD_KINDS, NAME_PART_KINDS, ROLES, type KeywordKind, type Role } from './keyword-kinds';
import { findStatusPhrases, type StatusPhrase } from './status-phrases';
import { detectLanguages, findKeywordPhrases, type VocabularyEntry } from './vocabulary';

export interface Keyword extends Phrase<KeywordKind> {
  role: Role | undefined;
  /** The class of its words. */
  wordClass: 'namePart' | 'common' | 'label';
}

export interface KeywordTags {
  languages: ReadonlySet<string>;
  keywords: Keyword[];
  keywordsByKind: Map<KeywordKind, Keyword[]>;
  statusPhrases: StatusPhrase[];
}

const SHORT_WORD = /^\p{LC}{1,8}$/u;
/** The "NT" of "NT52K8" or "K52NT8", but not that of "2NT". */
const LETTERS_IN_CODE = /[a-z]+\d{1,6}[a-z]{1,2}\d|(?<=[a-z]\d{1,6})[a-z]/y;
const MAX_ACCIDENTAL_LENGTH = 2;
const HEADING_KINDS = ['field', 'flight', 'train', 'journey', 'hotel', 'otherCode', ...ROLES] as const;

/** "New" heads a row of a change mail, alone or as in "Your new trip", but not in "New York". */
function isPartOfName({ text }: SourceText, keyword: Keyword, keywords: Keyword[]): boolean {
  const { start, end } = keyword;
  if (!hasKind(keyword, 'previous', 'replacement') || !SHORT_WORD.test(text.slice(start, end))) return false;
  if (hasKind(keyword, 'previous') && text[start - 1] === '(') return false;
  const neighbourOffsets = [
    ...(/^\p{L}[ -]$/u.test(text.slice(start - 2, start)) ? [start - 2] : []),
    ...(/^[ -]\p{L}$/u.test(text.slice(end, end + 2)) ? [end + 1] : []),
  ];
  return !neighbourOffsets.every((offset) => {
    const neighbour = findSpanBefore(keywords, offset + 1);
    return neighbour && neighbour.end > offset && hasKind(neighbour, ...HEADING_KINDS);
  });
}

function isPartOfCode(source: SourceText, { start, end }: Span): boolean {
  return end - start <= MAX_ACCIDENTAL_LENGTH && matchesAt(source, LETTERS_IN_CODE, start);
}

/** The Swedish "är" is not the "AR" of an arrival. */
function isAccentedHomonym(source: SourceText, keyword: Keyword): boolean {
  return keyword.role === 'arrival' && getText(source, keyword) === 'är';
}

function groupByKind(keywords: Keyword[]): Map<KeywordKind, Keyword[]> {
  const groups = new Map<KeywordKind, Keyword[]>();
  for (const keyword of keywords) {
    for (const kind of keyword.values) {
      const group = groups.get(kind);
      if (group) group.push(keyword);
      else groups.set(kind, [keyword]);
    }
  }
  return groups;
}

function classifyKeyword(kinds: KeywordKind[]): Keyword['wordClass'] {
  if (NAME_PART_KINDS.some((kind) => kinds.includes(kind))) return 'namePart';
  return FUNCTION_WORD_KINDS.some((kind) => kinds.includes(kind)) ? 'common' : 'label';
}

/** What a phrase with `entries` means in a text in `languages`. */
function readMeaning(entries: VocabularyEntry[], languages: ReadonlySet<string>): Omit<Keyword, keyof Span> {
  const kinds: KeywordKind[] = [];
  for (const { kind, language } of entries) {
    if (!kinds.includes(kind) && languages.has(language)) kinds.push(kind);
  }
  return {
    values: kinds,
    role: ROLES.find((role) => kinds.includes(role)),
    wordClass: classifyKeyword(kinds),
  };
}

export function tagKeywords(source: SourceText, words: Word[], dates: Span[]): KeywordTags {
  const phrases = excludeSpans(findKeywordPhrases(source, words), dates);
  const languages = detectLanguages(phrases);
  const getMeaning = memoize((entries: VocabularyEntry[]) => readMeaning(entries, languages));
  const keywords = phrases
    .map(({ start, end, line, values: entries }) => {
      const { values, role, wordClass } = getMeaning(entries);
      return { start, end, line, values, role, wordClass };
    })
    .filter(
      (keyword, _index, candidates) =>
        keyword.values.length > 0 &&
        !isPartOfCode(source, keyword) &&
        !isAccentedHomonym(source, keyword) &&
        !isPartOfName(source, keyword, candidates),
    );
  return {
    languages,
    keywords,
    keywordsByKind: groupByKind(keywords),
    statusPhrases: excludeSpans(findStatusPhrases(source, words, languages), dates),
  };
}

export function listKeywords({ keywordsByKind }: KeywordTags, kind: KeywordKind): Keyword[] {
  return keywordsByKind.get(kind) ?? [];
}

export function hasKeyword({ keywordsByKind }: KeywordTags, ...kinds: KeywordKind[]): boolean {
  return kinds.some((kind) => keywordsByKind.has(kind));
}

export function countKeywordsNear(
  tags: KeywordTags,
  center: Span,
  radius: number,
  ...kinds: KeywordKind[]
): number {
  return filterKeywords(listSpansNear(tags.keywords, center, radius), ...kinds).length;
}

export function hasKind({ values }: Keyword, ...kinds: KeywordKind[]): boolean {
  return values.some((kind) => kinds.includes(kind));
}

export function filterKeywords(keywords: Keyword[], ...kinds: KeywordKind[]): Keyword[] {
  return keywords.filter(({ values }) => values.some((kind) => kinds.includes(kind)));
}
