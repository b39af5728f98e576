import { isUtf8 } from 'node:buffer';
import { normalizeTypedText } from '@business-travel/domain/text';

const LINK = /<?(?:https?:\/\/|mailto:)\S+/gi;
const LINE_BREAKS = /[\r\n\f\v\u0085\u2028\u2029]+/;
const CONTROL_CHARACTERS = /[^\P{Cc}\s]|\u034f/gu;
const QUOTE_PREFIX = /^[>\s]+/;
const CELL_SEPARATOR = /[\s|]{2,}|[\t|]/g;
const CONTENT = /[\p{L}\p{N}→]/u;

/** For files, which unlike MIME parts declare no charset. */
export function decodeText(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return new TextDecoder('utf-16be').decode(bytes);
  return new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1252').decode(bytes);
}

/** Removes links, quote marks, rules and empty lines, and turns each column gap into one tab. */
export function normalizeLines(text: string): string {
  return normalizeTypedText(text)
    .replace(CONTROL_CHARACTERS, '')
    .replace(LINK, '')
    .replace(/[‐‑‒−]/g, '-')
    .split(LINE_BREAKS)
    .filter((line) => CONTENT.test(line))
    .map((line) => line.replace(QUOTE_PREFIX, '').replace(CELL_SEPARATOR, '\t').trim())
    .join('\n');
}
