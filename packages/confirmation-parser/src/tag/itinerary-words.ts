import { isMajorAirport } from '../places/airports';
import { getText } from '../text/source-text';
import { isNearAny, overlapsAny, type Span } from '../text/spans';
import { listKeywords } from './keywords';
import { containsDateOrTime, type TaggedText } from './tag-text';
import { isSentence, type TaggedWord } from './word-classes';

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
    if (isSentence(words) && !mayStateRoute(tagged, cell, anchors)) continue;
    const isLong = cell.end - cell.start > radius;
    for (const word of words) {
      if (!isLong || isNearAny(anchors, word, radius)) itineraryWords.push(word);
    }
  }
  return itineraryWords;
}
