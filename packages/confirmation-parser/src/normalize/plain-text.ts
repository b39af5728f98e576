import { isUtf8 } from 'node:buffer';
import { normalizeTypedText } from '@business-travel/domain/text';
import { joinWrappedCells } from './wrapped-cells';

const LINK = /<?(?:https?:\/\/|mailto:)\S+/gi;
const LINE_BREAKS = /[\r\n\f\v\u0085\u2028\u2029]+/;
const CONTROL_CHARACTERS = /[^\P{Cc}\s]|\u034f/gu;
const QUOTE_PREFIX = /^[>\s]+/;
const CELL_SEPARATOR = /[\s|]{2,}|[\t|]/g;
const LABEL_OR_ROW = /^\D{1,25}:|\t/;
const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 80;
const MIN_LOWER_CASE_WORD_COUNT = 3;
const TRAILING_FUNCTION_WORD = / (?:at|on|in|to|from|the|your|is|and|am|um|von|nach|le|du|au|à|de|el|il)$/i;
const CONTENT = /[\p{L}\p{N}→]/u;

/** For files, which unlike MIME parts declare no charset. */
export function decodeText(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return new TextDecoder('utf-16be').decode(bytes);
  return new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1252').decode(bytes);
}

/** True if a mail program seems to have broken a sentence between `line` and `nextLine`. */
function isWrapped(line: string, nextLine: string, hasCapitals: boolean): boolean {
  if (line.length < MIN_WRAP_WIDTH || line.length > MAX_WRAP_WIDTH || /\t|[.:!?]$/.test(line)) return false;
  if (LABEL_OR_ROW.test(nextLine) || (line.match(/ \p{Ll}/gu)?.length ?? 0) < MIN_LOWER_CASE_WORD_COUNT)
    return false;
  if (!hasCapitals) return /^\d/.test(nextLine) || / \d\d?$/.test(line) || TRAILING_FUNCTION_WORD.test(line);
  return /^[\p{Ll}\d]/u.test(nextLine) || / (?:\p{Ll}{1,4}|\d\d?)$/u.test(line);
}

/** Removes links, quote marks, rules and empty lines, rejoins wrapped sentences, and turns column gaps into tabs. */
export function normalizeLines(text: string): string {
  const hasCapitals = /\p{Lu}/u.test(text);
  const contentLines = normalizeTypedText(text)
    .replace(CONTROL_CHARACTERS, '')
    .replace(LINK, '')
    .replace(/[‐‑‒−]/g, '-')
    .split(LINE_BREAKS)
    .filter((line) => CONTENT.test(line));
  return joinWrappedCells(contentLines)
    .map((line) => line.replace(QUOTE_PREFIX, '').replace(CELL_SEPARATOR, '\t').trim())
    .map((line, index, lines) => line + (isWrapped(line, lines[index + 1] ?? '', hasCapitals) ? ' ' : '\n'))
    .join('')
    .trimEnd();
}
