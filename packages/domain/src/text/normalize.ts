import { deburr } from 'es-toolkit';

const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const NORMALIZED_TEXT = /^[a-z]+(?: [a-z]+)*$/;
const NON_ASCII_CHARACTER = /[^ -~]/;
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

function convertArabicDigits(text: string): string {
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Converts Arabic-Indic digits and the Arabic decimal and group separators to ASCII. */
export function convertArabicNumbers(text: string): string {
  return convertArabicDigits(text).replaceAll('\u066b', '.').replaceAll('\u066c', ',');
}

/** Converts full-width forms, non-breaking spaces and Arabic-Indic digits to ASCII, and drops invisible characters. */
export function normalizeTypedText(text: string): string {
  return convertArabicDigits(text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, ''));
}

/** Lower-case words without Latin accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  if (NORMALIZED_TEXT.test(text)) return text;
  return (NON_ASCII_CHARACTER.test(text) ? deburr(normalizeTypedText(text)) : text)
    .toLowerCase()
    .replace(/['’‘ʻ`]/g, '')
    .replace(/[\s!-/:-@[-_{-~–—·・、，]+/g, ' ')
    .trim();
}

export function splitSearchTerms(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** True when every term of `query` occurs in `text`. An empty `query` matches any text. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchTerms(query).every((term) => normalizedText.includes(term));
}

export function trimToNull(text: string | null | undefined): string | null {
  return text?.trim() || null;
}
