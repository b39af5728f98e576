import { isMajorAirport } from '../places/airports';
import { getText } from '../text/source-text';
import { isNearAny, overlapsAny, type Span } from '../text/spans';
import { listKeywords } from './keywords';
import { containsDateOrTime, type TaggedText } from './tag-text';
import { isNameWord, isSentence, type TaggedWord } from './word-classes';

/** "LON BA NYC420.00NUC420.00END" has the codes of cities, which can be those of other airports. */
const FARE_CALCULATION = /\.\d\d ?(?:nuc ?\d|end(?: |roe|$))| [a-z\d]{2} [a-z]{3}\d{1,5}\.\d\d[a-z]/;
const MIN_NAME_RATIO = 0.7;

/** The abbreviations in "Springs, CO to Chicago, IL" are common words, but form no sentence. */
function hasMostlyNames(words: TaggedWord[]): boolean {
  const longWords = words.filter(({ key, wordClass }) => key.length > 2 && wordClass !== 'number');
  return longWords.filter(isNameWord).length >= MIN_NAME_RATIO * longWords.length;
}

function mayStateRoute(tagged: TaggedText, cell: Span, anchors: Span[]): boolean {
  return (
    containsDateOrTime(tagged, cell) ||
    overlapsAny(anchors, cell) ||
    isMajorAirport(/\(([a-z]{3})\)/.exec(getText(tagged, cell))?.[1]?.toUpperCase() ?? '') ||
    (overlapsAny(listKeywords(tagged, 'from'), cell) && overlapsAny(listKeywords(tagged, 'to'), cell))
  );
}

/** The words within `radius` of one of `anchors`, without the sentences that say nothing about a route. */
export function listItineraryWords(tagged: TaggedText, anchors: Span[], radius: number): TaggedWord[] {
  const itineraryWords: TaggedWord[] = [];
  for (const { cell, words } of tagged.cellWords) {
    if (!isNearAny(anchors, cell, radius)) continue;
    if (FARE_CALCULATION.test(getText(tagged, cell))) continue;
    if (isSentence(words) && !hasMostlyNames(words) && !mayStateRoute(tagged, cell, anchors)) continue;
    const isLong = cell.end - cell.start > radius;
    for (const word of words) {
      if (!isLong || isNearAny(anchors, word, radius)) itineraryWords.push(word);
    }
  }
  return itineraryWords;
}
