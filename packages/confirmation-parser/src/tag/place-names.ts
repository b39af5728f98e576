import { collectPhrases, type Phrase } from '../text/phrases';
import { getTextBefore, getTextBetween, type SourceText } from '../text/source-text';
import type { Span } from '../text/spans';
import { isCjk } from '../text/words';
import { isArticle, isNameWord, isParticle, type TaggedWord } from './word-classes';

const NAME_LIMITS = { minLength: 3, maxWordCount: 4 };
const CJK_NAME_LIMITS = { minLength: 2, maxWordCount: 9 };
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
  // A label can start a longer name, as in "Tel Aviv".
  if (isNameWord(word) || word.wordClass === 'label') return true;
  if (word.wordClass !== 'common' || !isParticle(word)) return false;
  return isArticle(word) || !/\p{L} $/u.test(getTextBefore(source, word, 2));
}

function continuesName(source: SourceText, previous: TaggedWord, word: TaggedWord): boolean {
  return (isNameWord(word) || isParticle(word)) && NAME_GAP.test(getTextBetween(source, previous, word));
}

function findPlacesAt<TPlace>(
  source: SourceText,
  span: Span,
  findPlaces: (name: string) => TPlace[],
): TPlace[] {
  for (const spelling of listSpellings(source, span)) {
    const places = findPlaces(spelling);
    if (places.length > 0) return places;
  }
  return [];
}

/** The longest name of a place that starts with the word at `firstIndex`. */
function findLongestName<TPlace>(
  source: SourceText,
  words: TaggedWord[],
  firstIndex: number,
  findPlaces: (name: string) => TPlace[],
): Phrase<TPlace> | undefined {
  let word = words[firstIndex];
  if (!word || !canStartName(source, word)) return undefined;
  const { start, line } = word;
  const { minLength, maxWordCount } = isCjk(word) ? CJK_NAME_LIMITS : NAME_LIMITS;
  let longest: Phrase<TPlace> | undefined;
  for (let wordCount = 1; wordCount <= maxWordCount; wordCount += 1) {
    const { end, wordClass } = word;
    if (wordClass === 'name' && end - start >= minLength) {
      const values = findPlacesAt(source, { start, end, line }, findPlaces);
      if (values.length > 0) longest = { start, end, line, values };
    }
    const next = words[firstIndex + wordCount];
    if (!next || !continuesName(source, word, next)) break;
    word = next;
  }
  return longest;
}

/** Finds the longest runs of `words` for which `findPlaces` has results. */
export function findPlaceNames<TPlace>(
  source: SourceText,
  words: TaggedWord[],
  findPlaces: (name: string) => TPlace[],
): Phrase<TPlace>[] {
  return collectPhrases(words, (_word, index) => findLongestName(source, words, index, findPlaces));
}
