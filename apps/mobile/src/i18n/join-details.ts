import { compact } from 'es-toolkit';

const ARABIC_LETTER = /[\u0600-\u06ff]/;

function isolateDirection(text: string): string {
  return ARABIC_LETTER.test(text) ? `\u2067${text}\u2069` : `\u2068${text}\u2069`;
}

/** Joins the parts of a subtitle and skips the missing ones. Beside Arabic text, each part keeps its own direction. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  const parts = compact(details);
  const hasArabicPart = parts.some((part) => ARABIC_LETTER.test(part));
  return (hasArabicPart ? parts.map(isolateDirection) : parts).join(' · ');
}
