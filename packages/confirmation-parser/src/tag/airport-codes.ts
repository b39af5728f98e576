import {
  AIRPORT_CODE_LENGTH,
  findAirportsNamed,
  isMajorAirport,
  lookUpAirport,
  servesSameCity,
} from '../places/airports';
import { getTextAfter, getTextBefore, getTextBetween } from '../text/source-text';
import { findSpanAfter, findSpanBefore, type Span } from '../text/spans';
import { isCjk } from '../text/words';
import { hasKind } from './keywords';
import type { TaggedText } from './tag-text';
import type { TaggedWord } from './word-classes';

export interface AirportCodeMention extends Span {
  code: string;
  /** How clearly the three letters are a code and no word. */
  certainty: 'parenthesized' | 'clear' | 'likely' | 'possible' | 'unlikely';
}

/** Time zones, currencies and ticketing terms that are also airport codes. */
const ABBREVIATIONS = new Set(
  `AIR NON NVA NVB ADT CHD INF PDF USA GMT UTC CET EST EDT CST CDT MST MDT PST PDT BST MSK
  EUR USD GBP CHF RUB CAD AUD SEK NOK DKK PLN BRL JPY CNY`.split(/\s+/),
);
/** Innsbruck and Marseille. */
const KEYWORD_CODES = new Set(['inn', 'mrs']);
const DAY_OFFSET = /\+\d $/;
const SEPARATOR = /[^ .,;'’!?]/;

function isCodeShaped({ key, wordClass }: TaggedWord): boolean {
  if (key.length !== AIRPORT_CODE_LENGTH) return false;
  return wordClass === 'name' || wordClass === 'common' || KEYWORD_CODES.has(key);
}

/** True if `neighbour` cannot form a phrase with a word, from which `gap` separates it. */
function isSeparated(neighbour: TaggedWord | undefined, gap: string): boolean {
  return !neighbour || SEPARATOR.test(gap) || neighbour.wordClass === 'dateOrTime' || isCjk(neighbour);
}

/** True for what an itinerary puts beside a code: "from", a label, a number, a terminal or another code. */
function isItineraryTerm(neighbour: TaggedWord | undefined, gap: string): boolean {
  if (!neighbour || isSeparated(neighbour, gap) || gap.includes(',')) return true;
  const { key, keyword, wordClass } = neighbour;
  if (keyword) return wordClass !== 'namePart' || hasKind(keyword, 'airport');
  return (
    wordClass === 'number' || key.length === 1 || (wordClass === 'name' && isMajorAirport(key.toUpperCase()))
  );
}

function isRoutePartner(neighbour: TaggedWord | undefined, gap: string): boolean {
  return (
    neighbour !== undefined && /^(?: ?[-–/→>] ?|\t)$/.test(gap) && isMajorAirport(neighbour.key.toUpperCase())
  );
}

/** "Goa (GOI)" is not Genoa, whose code is GOA. */
function isCityOfCode(city: TaggedWord, code: TaggedWord): boolean {
  return (
    isCodeShaped(code) &&
    code.key !== city.key &&
    lookUpAirport(code.key.toUpperCase())?.city.name.toLowerCase() === city.key
  );
}

/** Letter case is unknown, so the neighbours tell the code in "MAN – SEA" from the words in "man at sea". */
function getCertainty(tagged: TaggedText, word: TaggedWord, code: string): AirportCodeMention['certainty'] {
  const isMajor = isMajorAirport(code);
  const surroundings = tagged.text.charAt(word.start - 1) + tagged.text.charAt(word.end);
  const isParenthesized = surroundings === '()' || surroundings === '[]';
  if (isParenthesized && isMajor) return 'parenthesized';

  const isWord = word.wordClass === 'common' || ABBREVIATIONS.has(code);
  const [before, after] = [findSpanBefore(tagged.words, word.start), findSpanAfter(tagged.words, word.end)];
  const followsName = before?.wordClass === 'name' && !ABBREVIATIONS.has(code);
  if (isParenthesized && (!isWord || followsName)) return 'parenthesized';
  if (/\d/.test(surroundings) || ABBREVIATIONS.has(code)) return 'unlikely';

  const gapBefore = before ? getTextBetween(tagged, before, word) : '';
  const gapAfter = after ? getTextBetween(tagged, word, after) : '';
  const isInRoute = isRoutePartner(before, gapBefore) || isRoutePartner(after, gapAfter);
  const followsDayOffset = DAY_OFFSET.test(getTextBefore(tagged, word, 3));
  const standsApart = (followsDayOffset || isSeparated(before, gapBefore)) && isSeparated(after, gapAfter);
  if (KEYWORD_CODES.has(word.key)) {
    const isInSchedule = followsDayOffset || [before?.wordClass, after?.wordClass].includes('dateOrTime');
    return isInRoute || (standsApart && isInSchedule) ? 'likely' : 'unlikely';
  }
  if (after && isCityOfCode(word, after)) return 'unlikely';
  if (isWord) return isMajor && (standsApart || isInRoute) ? 'likely' : 'unlikely';
  const evidence = [isMajor, isItineraryTerm(before, gapBefore), isItineraryTerm(after, gapAfter)].filter(
    Boolean,
  );
  if (evidence.length === 3) return 'clear';
  return evidence.length === 2 ? 'possible' : 'unlikely';
}

/** Agents write a route as one word before its times: "ZRHLHR 0945 1030". */
function findCodePairs(tagged: TaggedText, words: TaggedWord[]): AirportCodeMention[] {
  return words
    .filter(({ key, wordClass }) => key.length === 2 * AIRPORT_CODE_LENGTH && wordClass === 'name')
    .filter((word) => /^\s(?:[a-z]{2}\d\s)?\d\d:?\d\d/.test(getTextAfter(tagged, word, 10)))
    .flatMap(({ start, line, key }) => {
      const mentions = [0, AIRPORT_CODE_LENGTH].map((offset): AirportCodeMention => ({
        start: start + offset,
        end: start + offset + AIRPORT_CODE_LENGTH,
        line,
        code: key.slice(offset, offset + AIRPORT_CODE_LENGTH).toUpperCase(),
        certainty: 'clear',
      }));
      return mentions.every(({ code }) => isMajorAirport(code)) && findAirportsNamed(key).length === 0
        ? mentions
        : [];
    });
}

function namesOtherCity({ code, certainty }: AirportCodeMention): boolean {
  if (certainty === 'parenthesized' || certainty === 'unlikely') return false;
  const [airport] = findAirportsNamed(code.toLowerCase());
  if (!airport || servesSameCity(airport.iataCode, code)) return false;
  return isMajorAirport(airport.iataCode) || !isMajorAirport(code);
}

/** "Goa" is the code of Genoa only if the text has other codes without parentheses. */
function removeCityNames(mentions: AirportCodeMention[]): AirportCodeMention[] {
  const codes = mentions.filter((mention) => !namesOtherCity(mention));
  return codes.some(({ certainty }) => certainty === 'clear') ? mentions : codes;
}

export function findAirportCodes(tagged: TaggedText, words: TaggedWord[]): AirportCodeMention[] {
  const mentions: AirportCodeMention[] = [];
  for (const word of words) {
    if (!isCodeShaped(word)) continue;
    const { start, end, line } = word;
    const code = tagged.text.slice(start, end).toUpperCase();
    if (lookUpAirport(code))
      mentions.push({ start, end, line, code, certainty: getCertainty(tagged, word, code) });
  }
  return [...removeCityNames(mentions), ...findCodePairs(tagged, words)];
}
