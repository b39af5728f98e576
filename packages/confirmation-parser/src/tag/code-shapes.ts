import { findCitiesByName } from '@business-travel/reference-data/cities';
import { getText, getTextAfter, matchAt } from '../text/source-text';
import { listSpansIn, type Span } from '../text/spans';
import { LETTER } from '../text/words';
import { findIataCode } from './airlines';
import { containsDateOrTime, type TaggedText } from './tag-text';

export const RECORD_LOCATOR_LENGTH = 6;
const MIN_CODE_LENGTH = 4;
const MAX_CODE_LENGTH = 24;
/** "0412 8871 33", "PK/48120/27", or groups of letters and digits such as "X7Q2LM" and "AMS-FX881". "CF-" is a label. */
const CODE = new RegExp(
  String.raw`(?<![\d${LETTER}+_@]|(?<![a-z]{4}|\bc(?=f))[\d${LETTER}]-)(?:\d{3,4}(?: \d{2,4}){1,4}|\d\d?(?: \d{3}){2,4}|[a-z\d]{1,10}(?:/\d{1,10}){2}|[a-z\d]{1,25}(?:-[a-z\d]{1,25}|(?<=\d)(?:\.\d|/)\d{2,24}){0,5})(?![\d${LETTER}_@]|[.,:]\d)`,
  'y',
);
const CONSONANT = '[b-df-hj-np-tv-xz]';
const WORD_ONSET = '[bcfgkp][lr]|[dt][rw]|[cgkprstw]h|s[ckl-npqtwz]|[cr]z|kn|pf|wr|v[lr]|zw';
/** Letter sequences that random codes have and words do not. */
const UNPRONOUNCEABLE = new RegExp(
  String.raw`^(?!${WORD_ONSET})${CONSONANT}{2}|(?!.{0,2}[cgt]h|.str)${CONSONANT}{4}|q[^u]|q$|[jv]${CONSONANT}|(?![cs]q|[bdn]j)${CONSONANT}[xjq]|x[^aeioucpt]|(.)\1\1`,
);
const CARRIER_AND_LOCATOR = /^[a-z]{2}-[a-z]{6}$/;
/** "2nights" and "24-hour". */
const COUNT_AND_UNIT = /^\d{1,3}-?[a-z]{4,}$/;

export function isPronounceable(letters: string): boolean {
  return /^[a-z]+$/.test(letters) && !UNPRONOUNCEABLE.test(letters);
}

/** A code that reads like a word must end its phrase, or it could be any word of a sentence. */
export function isCode(tagged: TaggedText, span: Span): boolean {
  const text = getText(tagged, span);
  if (text.length < MIN_CODE_LENGTH || text.length > MAX_CODE_LENGTH) return false;
  if (CARRIER_AND_LOCATOR.test(text))
    return findIataCode(text.slice(0, 2)) !== undefined && !isPronounceable(text.slice(3));
  if (!/\d|^[a-z]{5,8}$/.test(text) || containsDateOrTime(tagged, span)) return false;
  const isKnownWord = listSpansIn(tagged.words, span).every(({ wordClass }) => wordClass !== 'name');
  if (/\d/.test(text)) return !(isKnownWord && COUNT_AND_UNIT.test(text));
  if (isKnownWord) return false;
  const isInSentence = /^(?:[ /-]|, )\p{L}{2}|^ ?:|^\.[a-z]/u.test(getTextAfter(tagged, span, 4));
  return !(isInSentence && isPronounceable(text)) && findCitiesByName(text).length === 0;
}

export function findCodeAt(tagged: TaggedText, { start, line }: Span): Span | undefined {
  const span = { start, end: start + (matchAt(tagged, CODE, start)?.[0].length ?? 0), line };
  return isCode(tagged, span) ? span : undefined;
}

export function consistsOfCode(tagged: TaggedText, span: Span): boolean {
  return findCodeAt(tagged, span)?.end === span.end;
}
