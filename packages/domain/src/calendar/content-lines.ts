import type { Instant, IsoDate } from '../time';

const MAX_LINE_BYTES = 75;

/** Escapes a TEXT value (RFC 5545, section 3.3.11), so that it cannot start another property. */
export function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n\u2028\u2029]/g, '\\n')
    .replace(/[^\t -~\u00a0-\uffff]/g, '');
}

/** Folds at 75 bytes (RFC 5545, section 3.1), never inside a character. */
export function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterByteCount = encoder.encode(character).length;
    if (byteCount + characterByteCount > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterByteCount;
  }
  return foldedLine;
}

export function formatDateTimeValue(instant: Instant): string {
  return new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
}

export function formatDateValue(date: IsoDate): string {
  return date.replace(/-/g, '');
}
