import { listSpansBetween, type SourceText, type Span } from './spans';
import { CJK_CHARACTER, isAdjacent, type Phrase, type Word } from './words';

const MAX_WORD_COUNT = 4;
const MAX_CJK_CHARACTER_COUNT = 9;
const MAX_NAME_LENGTH = 40;
/** Polish and Russian decline names after "from" and "to": "z Warszawy", "в Москву". */
const INFLECTING_PREPOSITION = /(?:^|\s)(?:ze?|do|из|в|до) $/i;
const CASE_ENDING = /(?:ia|[aiyаеиуыя])$/i;
const NOMINATIVE_ENDINGS = ['', 'a', 'а', 'ь'];
const CYRILLIC_LETTERS = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const LATIN_SPELLINGS = 'a,b,v,g,d,e,e,zh,z,i,y,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,,y,,e,yu,ya'.split(
  ',',
);

/** The reference data has Russian names for large cities only, and romanized names for the rest. */
function romanizeName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[а-яё]/g, (letter) => LATIN_SPELLINGS[CYRILLIC_LETTERS.indexOf(letter)] ?? '');
}

function listSpellings({ text }: SourceText, start: number, end: number): string[] {
  const name = text.slice(start, end);
  const isInflected = INFLECTING_PREPOSITION.test(text.slice(Math.max(start - 4, 0), start));
  const forms = isInflected
    ? [name, ...NOMINATIVE_ENDINGS.map((ending) => name.replace(CASE_ENDING, ending))]
    : [name];
  return /[а-я]/i.test(name) ? [...forms, ...forms.map(romanizeName)] : forms;
}

/** The runs of adjacent words that start with `first`, longest first. */
function listWordRuns(source: SourceText, words: Word[], first: Word): Span[] {
  const isCjk = CJK_CHARACTER.test(first.key);
  const following = listSpansBetween(words, first.end, first.start + MAX_NAME_LENGTH);
  const runs: Span[] = [first];
  for (const word of following.slice(0, (isCjk ? MAX_CJK_CHARACTER_COUNT : MAX_WORD_COUNT) - 1)) {
    if (/\d/.test(word.key) || !isAdjacent(source, runs[0] ?? first, word)) break;
    runs.unshift({ start: first.start, end: word.end, line: first.line });
  }
  return runs.filter(({ start, end }) => end - start >= (isCjk ? 2 : 3));
}

/** Finds the longest runs of `words` that start like a proper name and for which `findPlaces` has results. */
export function findPlaceNames<TPlace>(
  source: SourceText,
  words: Word[],
  findPlaces: (name: string) => TPlace[],
): Phrase<TPlace>[] {
  const names: Phrase<TPlace>[] = [];
  for (const word of words) {
    if (word.start < (names.at(-1)?.end ?? 0) || /[\p{Ll}\d]/u.test(source.casedText.charAt(word.start)))
      continue;
    for (const { start, end, line } of listWordRuns(source, words, word)) {
      const values = listSpellings(source, start, end)
        .map((spelling) => findPlaces(spelling))
        .find((places) => places.length > 0);
      if (!values) continue;
      names.push({ start, end, line, values });
      break;
    }
  }
  return names;
}
