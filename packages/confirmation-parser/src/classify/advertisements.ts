import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { listSpansBetween, type Span } from '../text/spans';

const CURRENCY = String.raw`(?:[€£¥₽₩]|r?\$|(?:eur|usd|gbp|chf|sek|pln|kr)\b|zł|kč|руб)`;
const AMOUNT = String.raw`\d[\d., ]{0,9}`;
/** A booking has a price, and an offer a lowest price: "from £89", "ab 49,90 €" or "680元起". */
const LOWEST_PRICE = new RegExp(
  String.raw`(?<!\S)(?:from(?: only| just)?|as low as|starting at|ab(?: nur)?|dès|[aà] partir de|desde|da|vanaf|från|od|от) (?:${CURRENCY} ?\d|${AMOUNT}${CURRENCY})|\d ?(?:元起|원부터|円から)`,
);
const WORD_OF_NEXT_SENTENCE = /[.!?。\n]\s*\p{L}/u;
const MAX_ADVERTISEMENT_DISTANCE = 100;

export function hasLowestPrice(text: string): boolean {
  return LOWEST_PRICE.test(text);
}

/** True if a lowest price or "Book now" refers to `booking`. In "Add parking from £39" below it, it does not. */
export function isAdvertised(tagged: TaggedText, booking: Span): boolean {
  const end = booking.end + MAX_ADVERTISEMENT_DISTANCE;
  const priceIndex = tagged.text.slice(booking.start, end).search(LOWEST_PRICE);
  const offset =
    priceIndex >= 0
      ? booking.start + priceIndex
      : listSpansBetween(listKeywords(tagged, 'advertisement'), booking.start, end)[0]?.start;
  // The full stop can be part of the booking, as in "14.04." or "5 p.m.".
  return offset !== undefined && !WORD_OF_NEXT_SENTENCE.test(tagged.text.slice(booking.end - 1, offset));
}
