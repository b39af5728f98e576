import { isUtf8 } from 'node:buffer';
import { stripVTControlCharacters } from 'node:util';
import { normalizeTypedText } from '@business-travel/domain/text';
import { removeDecoration } from './decoration';
import { joinTerminalLines } from './terminal-lines';
import { joinWrappedCells, type PositionedCell } from './wrapped-cells';
import { joinWrappedLines } from './wrapped-lines';

/** Text with only printable ASCII, Western European letters, tabs and line feeds is normalized already. */
const SPECIAL_CHARACTER = /[^\t\n -~À-ÿ]/;
const LINE_BREAK = /\r\n?|[\f\v\u0085\u2028\u2029]/g;
/** U+0307 is the dot that "İ" leaves behind in lower case. */
const INVISIBLE_CHARACTERS = /[^\P{Cc}\s]|\u034f|\u0307/gu;
const QUOTE_PREFIX = /^[>\s]+/;
const COLUMN_GAP = /[ \t]{2,}/g;
const FIXED_WIDTH_CELL = /[^\s>]\S*(?: \S+)*/g;
const INDENTED_ROW = /^>* {4}.*\S {2}/m;
const CONTENT = /[\p{L}\p{N}→]/u;

/** For files, which unlike MIME parts declare no charset. */
export function decodeText(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return new TextDecoder('utf-16be').decode(bytes);
  return new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1252').decode(bytes);
}

function splitFixedWidthCells(line: string): PositionedCell[] {
  return Array.from(line.matchAll(FIXED_WIDTH_CELL), ({ 0: text, index }) => ({ text, position: index }));
}

/** Every line of the result ends in a line feed. */
function normalizeCharacters(text: string): string {
  if (!SPECIAL_CHARACTER.test(text)) return text;
  return normalizeTypedText(stripVTControlCharacters(text))
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE_CHARACTERS, '');
}

function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => CONTENT.test(line));
}

function trimLine(line: string): string {
  const trimmedLine = line.trim();
  return trimmedLine.startsWith('>') ? trimmedLine.replace(QUOTE_PREFIX, '') : trimmedLine;
}

function separateCells(text: string): string {
  const hasColumnGap = text.search(COLUMN_GAP) >= 0;
  if (!hasColumnGap && !text.includes('|')) return text;
  const unwrappedText = INDENTED_ROW.test(text)
    ? joinWrappedCells(splitLines(text).map(splitFixedWidthCells)).join('\n')
    : text;
  return unwrappedText.replaceAll('|', '\t').replace(COLUMN_GAP, '\t');
}

/** Removes links, decoration and empty lines, rejoins wrapped text, and turns column gaps into tabs. */
export function normalizeLines(source: string): string {
  const text = removeDecoration(joinTerminalLines(normalizeCharacters(source)));
  const tabbedText = separateCells(text).replaceAll('\t:', ':');
  return joinWrappedLines(splitLines(tabbedText).map(trimLine));
}
