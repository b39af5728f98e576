import type { Phrase } from '../text/phrases';
import { getTextBefore, getTextBetween, type SourceText } from '../text/source-text';
import type { Span } from '../text/spans';
import { CJK_CHARACTER } from '../text/words';
import { isArticle, isNameWord, isParticle, type TaggedWord } from './word-classes';

const MAX_WORD_COUNT = 4;
const MAX_CJK_CHARACTER_COUNT = 9;
const NAME_GAP = /^(?:[ '’・/.-]?|\. | \()$/;
/** Polish and Russian decline names after "from" and "to": "z Warszawy", "в Москву". */
const INFLECTING_PREPOSITION = /(?:^|\s)(?:ze?|do|из|в|до) $/;
const CASE_ENDING = /(?:ia|[aiyаеиуыя])$/;
const NOMINATIVE_ENDINGS = ['', 'a', 'а', 'ь'];
const CYRILLIC_LETTERS = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const LATIN_SPELLINGS = 'a,b,v,g,d,e,e,zh,z,i,y,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,,y,,e,yu,ya'.split(
  ',',
);

/** The reference data has Russian names for large cities only, and romanized names for the rest. */
function romanizeName(name: string): string {
  return name.replace(/[а-яё]/g, (letter) => LATIN_SPELLINGS[CYRILLIC_LETTERS.indexOf(letter)] ?? '');
}

function listSpellings(source: SourceText, span: Span): string[] {
  const name = source.text.slice(span.start, span.end);
  const forms = INFLECTING_PREPOSITION.test(getTextBefore(source, span, 4))
    ? [name, ...NOMINATIVE_ENDINGS.map((ending) => name.replace(CASE_ENDING, ending))]
    : [name];
  return /[а-я]/.test(name) ? [...forms, ...forms.map(romanizeName)] : forms;
}

/** "Da Nang" starts with a word that means "from" inside an Italian sentence. */
function canStartName(source: SourceText, word: TaggedWord): boolean {
  return (
    isNameWord(word) ||
    isArticle(word) ||
    (isParticle(word) && !/\p{L} $/u.test(getTextBefore(source, word, 2)))
  );
}

/** The runs of name words that start with the word at `firstIndex`, longest first. */
function listCandidates(source: SourceText, words: TaggedWord[], firstIndex: number): Span[] {
  const first = words[firstIndex];
  if (!first) return [];
  const isCjk = CJK_CHARACTER.test(first.key);
  const candidates: Span[] = [];
  let previous: TaggedWord | undefined;
  for (const word of words.slice(
    firstIndex,
    firstIndex + (isCjk ? MAX_CJK_CHARACTER_COUNT : MAX_WORD_COUNT),
  )) {
    const isJoined =
      !previous ||
      ((isNameWord(word) || isParticle(word)) && NAME_GAP.test(getTextBetween(source, previous, word)));
    if (!isJoined) break;
    if (word.wordClass === 'name' && word.end - first.start >= (isCjk ? 2 : 3))
      candidates.unshift({ start: first.start, end: word.end, line: first.line });
    previous = word;
  }
  return candidates;
}

/** Finds the longest runs of `words` for which `findPlaces` has results. */
export function findPlaceNames<TPlace>(
  source: SourceText,
  words: TaggedWord[],
  findPlaces: (name: string) => TPlace[],
): Phrase<TPlace>[] {
  const names: Phrase<TPlace>[] = [];
  words.forEach((word, index) => {
    if (word.start < (names.at(-1)?.end ?? 0)) return;
    // A label can start a longer name, as in "Tel Aviv".
    if (!canStartName(source, word) && word.wordClass !== 'label') return;
    for (const candidate of listCandidates(source, words, index)) {
      const values = listSpellings(source, candidate)
        .map((spelling) => findPlaces(spelling))
        .find((places) => places.length > 0);
      if (!values) continue;
      names.push({ start: candidate.start, end: candidate.end, line: candidate.line, values });
      return;
    }
  });
  return names;
}
