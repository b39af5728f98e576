import { isUtf8 } from 'node:buffer';
import { stripVTControlCharacters } from 'node:util';
import { normalizeTypedText } from '@business-travel/domain/text';
import { joinTerminalLines } from './terminal-lines';
import { joinWrappedCells, type PositionedCell } from './wrapped-cells';
import { joinWrappedLines } from './wrapped-lines';

const LINK_OR_IMAGE =
  /[<[(]?(?:https?:\/\/|mailto:)\S+|\[(?:image|cid):[^\]\n]{0,200}\]|<tel:[^>\s]{0,50}>/gi;
/** Mail programs put asterisks around bold text. */
const EMPHASIS = /\*(?<![^\s(]\*)([^*\n]{1,200})\*(?![\p{L}\d])/gu;
/** The dots between a label and its value. */
const DOT_LEADER = /(?: \.{3,40}:?|\.{2,40}:) /g;
const LINE_BREAKS = /[\r\n\f\v\u0085\u2028\u2029]+/;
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

function removeDecoration(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LINK_OR_IMAGE, '')
    .replace(EMPHASIS, '$1')
    .replace(DOT_LEADER, ': ')
    .replace(/[‐‑‒−]/g, '-');
}

function splitLines(text: string): string[] {
  return text.split(LINE_BREAKS).filter((line) => CONTENT.test(line));
}

/** Removes links, decoration and empty lines, rejoins wrapped text, and turns column gaps into tabs. */
export function normalizeLines(source: string): string {
  const text = removeDecoration(joinTerminalLines(normalizeTypedText(stripVTControlCharacters(source))));
  const unwrappedText = INDENTED_ROW.test(text)
    ? joinWrappedCells(splitLines(text).map(splitFixedWidthCells)).join('\n')
    : text;
  const tabbedText = unwrappedText.replaceAll('|', '\t').replace(COLUMN_GAP, '\t').replaceAll('\t:', ':');
  return joinWrappedLines(splitLines(tabbedText).map((line) => line.replace(QUOTE_PREFIX, '').trimEnd()));
}
