import { clamp, sumBy } from 'es-toolkit';

export interface MessageLayout {
  text: string;
  /** False when the text has a script that the handwriting font lacks. */
  isHandwritten: boolean;
  direction: 'ltr' | 'rtl';
  /** In percent of the postcard's width. */
  fontSize: number;
}

export const MAX_POSTCARD_MESSAGE_LENGTH = 200;

const MAX_PARAGRAPH_COUNT = 5;
const ARABIC_LETTER = /[\u0621-\u064a]/;
const LEADING_ARABIC_LETTER = /^[^A-Za-z\u00c0-\u052f\u3040-\ud7af]*[\u0621-\u064a]/;
const EAST_ASIAN_CHARACTER = /[\u3000-\ud7af\uff00-\uffef]/;
/** A line break leaves about this many characters of its line unused. */
const LINE_BREAK_WIDTH = 16;
/** The text area stays constant when the font size is this value over the square root of the text's width. */
const FONT_SIZE_FACTOR = 44;
const MIN_FONT_SIZE = 3.5;
const MAX_FONT_SIZE = 6.6;
/** System fonts are wider than the handwriting font at the same size. */
const SYSTEM_FONT_SCALE = 0.7;

/** Shortens `text` to a message without splitting a surrogate pair. */
export function truncateMessage(text: string): string {
  if (text.length <= MAX_POSTCARD_MESSAGE_LENGTH) return text;
  return `${text.slice(0, MAX_POSTCARD_MESSAGE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

function getCharacterWidth(character: string): number {
  if (character === '\n') return LINE_BREAK_WIDTH;
  return EAST_ASIAN_CHARACTER.test(character) ? 2 : 1;
}

/** Drops blank lines, and joins the paragraphs beyond `MAX_PARAGRAPH_COUNT` with spaces. */
function limitParagraphs(message: string): string {
  const paragraphs = message.trim().split(/\s*\n\s*/);
  const lastIndex = MAX_PARAGRAPH_COUNT - 1;
  return [...paragraphs.slice(0, lastIndex), paragraphs.slice(lastIndex).join(' ')].join('\n').trim();
}

/** Depends on the script of `message`, which can differ from the app's language. */
export function computeMessageLayout(message: string): MessageLayout {
  const text = limitParagraphs(message);
  const isHandwritten = !ARABIC_LETTER.test(text) && !EAST_ASIAN_CHARACTER.test(text);
  const textWidth = sumBy(Array.from(text), getCharacterWidth);
  const fontSize = clamp(FONT_SIZE_FACTOR / Math.sqrt(textWidth), MIN_FONT_SIZE, MAX_FONT_SIZE);
  return {
    text,
    isHandwritten,
    direction: LEADING_ARABIC_LETTER.test(text) ? 'rtl' : 'ltr',
    fontSize: isHandwritten ? fontSize : fontSize * SYSTEM_FONT_SCALE,
  };
}
