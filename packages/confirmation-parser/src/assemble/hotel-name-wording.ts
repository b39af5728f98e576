import { sum } from 'es-toolkit';
import { hasKind } from '../tag/keywords';
import { containsDateOrTime, type TaggedText } from '../tag/tag-text';
import { isNameWord, isParticle, type TaggedWord } from '../tag/word-classes';
import { getText } from '../text/source-text';
import { listSpansIn, type Span } from '../text/spans';
import { isStreet } from './address-lines';
import { isLabel } from './labelled-values';
import { MAX_NAME_LENGTH } from './proper-names';

const SCORES = {
  lodgingWord: 3.6,
  roomWord: -4,
  label: -2.5,
  enclosedLabel: -0.5,
  commonWord: -1,
  houseNumber: -2,
  street: -0.5,
  company: -2,
  roomType: -1,
  sentence: -1.5,
};
/** Punctuation, a web address, a code, a single letter, or a phrase such as "Inside the hotel". */
const NOT_A_NAME =
  /[:@?。]|\.com\b|www\.|\d{6}|\d[ -]star| - \p{L}$|^ ?\(|^\P{L}*\p{L}?\P{L}*$|(?:^| )(?:the|a[nt]?|im|zum|das|el|del|al|do|o|het|l|dell)[ '’]h[oô]tel\)?$/u;
/** "2 apartments". */
const COUNTED_NOUN = /^\d\d? (?:x )?\S+$/;
const HOUSE_NUMBER = /^\d+\p{L}?\b|\d\p{L}?$/u;
const ROOM_TYPE = /\b(?:loft|studio|apartment)\b/;
/** The chain, the agency and the company in the footer have an address too. */
const COMPANY =
  / (?:hotels|travel|tours|reisen|voyages|viajes)\b| (?:a[/-]s|s\.(?:p\.)?a\.?|sas|a[bg]|oy|gmbh|ltd|limited|group|inc\.?|llc)$/;
const SENTENCE_END = /!$|\p{L}{4}\.$/u;

function scoreWord(word: TaggedWord, index: number, words: TaggedWord[]): number {
  const { wordClass, keyword, start } = word;
  if (keyword && keyword.start < start) return 0;
  if (wordClass === 'common') return isParticle(word) ? 0 : SCORES.commonWord;
  // "Plaza" and "Place" mean a seat in some languages.
  if (wordClass !== 'label' || !keyword || hasKind(keyword, 'seat')) return 0;
  if (hasKind(keyword, 'hotel')) return SCORES.roomWord;
  const next = words[index + 1];
  const isEnclosed = words[index - 1]?.wordClass === 'name' && next !== undefined && isNameWord(next);
  return isEnclosed ? SCORES.enclosedLabel : SCORES.label;
}

/** How much the words of `span` read like the name of a property. Unknown words alone score 0. */
export function scoreWording(tagged: TaggedText, span: Span): number {
  if (span.end - span.start > MAX_NAME_LENGTH || containsDateOrTime(tagged, span)) return -Infinity;
  const [text, words] = [getText(tagged, span), listSpansIn(tagged.words, span)];
  if (isLabel(tagged, span) || NOT_A_NAME.test(text)) return -Infinity;
  if (HOUSE_NUMBER.test(text) && isStreet(text.replace(/^\d+,? | \d+\p{L}?$/u, ''))) return -Infinity;
  const hasLodgingWord =
    words.some(({ keyword }) => keyword && hasKind(keyword, 'lodging')) &&
    words.some(({ keyword }) => keyword !== words[0]?.keyword);
  return (
    sum(words.map(scoreWord)) +
    (hasLodgingWord && !COUNTED_NOUN.test(text) ? SCORES.lodgingWord : 0) +
    (ROOM_TYPE.test(text) ? SCORES.roomType : 0) +
    (!hasLodgingWord && HOUSE_NUMBER.test(text) ? SCORES.houseNumber : 0) +
    (isStreet(text) ? SCORES.street : 0) +
    (COMPANY.test(text) ? SCORES.company : 0) +
    (SENTENCE_END.test(text) ? SCORES.sentence : 0)
  );
}
