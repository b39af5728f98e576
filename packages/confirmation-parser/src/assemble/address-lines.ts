import { findCitiesNamed } from '../places/cities';
import { findCountryCodes } from '../places/countries';
import { hasKind } from '../tag/keywords';
import { containsDateOrTime, type TaggedText } from '../tag/tag-text';
import { isParticle, isSentence } from '../tag/word-classes';
import { getText } from '../text/source-text';
import { listSpansIn, type Span } from '../text/spans';

export const POSTAL_CODE =
  /(?<![a-z\d]|[a-z]\d+-)\d{4,6}(?![a-z]{0,3}\d)|\d{3} \d\d|\d\d-\d{3}(?!\d)|\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}\b/;
const STREET =
  /^(?:rue|avenue|via|viale|corso|piazza|calle|avenida|paseo|rua|ul\.|ул\.) | (?:street|road|avenue|lane|drive|square|way)$|(?:stra(?:ß|ss)e|platz|gasse|straat|gatan|vägen)$/;
const PHONE_OR_TAX_NUMBER = /^[a-z]{1,4}\.?[ -]\+?(?:[ ()-]{0,3}\d){10}/;
/** A label, a price, a footer, a GDS field such as "/RG-", or the next item of a list. */
const NOT_AN_ADDRESS = /[:@€$£¥%!?©>]|\/[a-z]{2}-|^\d\d?\) /;
const RATING = /^\d(?:[.,]\d | (?:stars?|sterne|étoiles|estrellas|estrelas|stelle|sterren)$)/;
/** An unlabelled phone number, or the end of the line. */
const LINE_END = /\(?\+\d|\(\d{3}\) \d|$/;
const MAX_LINE_LENGTH = 140;
const MAX_CONTINUATION_LENGTH = 50;

export function isStreet(text: string): boolean {
  return STREET.test(text);
}

/** Both have digits and stand beside the name of a property, as its address does. */
export function isPhoneNumberOrRating(tagged: TaggedText, cell: Span): boolean {
  const text = getText(tagged, cell);
  return PHONE_OR_TAX_NUMBER.test(text) || RATING.test(text);
}

export function isAddressLine(tagged: TaggedText, cell: Span): boolean {
  const text = getText(tagged, cell);
  if (text.length > MAX_LINE_LENGTH || NOT_AN_ADDRESS.test(text) || containsDateOrTime(tagged, cell))
    return false;
  const words = listSpansIn(tagged.words, cell).filter(
    (word) => word.wordClass !== 'number' && !isParticle(word),
  );
  const [first] = words;
  // "Place", "Via" and "No." are labels elsewhere.
  const startsWithLabel =
    first?.wordClass === 'label' &&
    first.keyword &&
    !hasKind(first.keyword, 'seat', 'railDetail', 'direction') &&
    first.key !== 'no';
  return first !== undefined && !startsWithLabel && !isSentence(words);
}

/** `line` without the phone number or the confirmation code at its end. */
export function trimAddressLine(tagged: TaggedText, line: Span): Span {
  // The "CF" of a British postcode is no label.
  const label = listSpansIn(tagged.keywords, line).find(
    (keyword) =>
      hasKind(keyword, 'phone', 'code', 'supplierCode', 'otherCode') &&
      !/\d/.test(tagged.text.charAt(keyword.end)),
  );
  const text = tagged.text.slice(line.start, label?.start ?? line.end);
  return { start: line.start, end: line.start + text.search(LINE_END), line: line.line };
}

export function continuesAddress(tagged: TaggedText, cell: Span): boolean {
  if (cell.end - cell.start > MAX_CONTINUATION_LENGTH) return false;
  if (!isAddressLine(tagged, cell) || isPhoneNumberOrRating(tagged, cell)) return false;
  const text = getText(tagged, trimAddressLine(tagged, cell));
  return (
    POSTAL_CODE.test(text) ||
    findCountryCodes(text).length > 0 ||
    findCitiesNamed(text.replace(/,.*/, '')).length > 0
  );
}
