import { findSpanBefore, type Span } from './spans';

export interface Line extends Span {
  /** The parts between tabs. */
  cells: Span[];
}

export interface SourceText {
  /** In lower case. Every rule reads this text, so letter case cannot change a result. */
  text: string;
  /** Has the same offsets as `text`, and supplies only the spelling of names. */
  originalText: string;
  lines: Line[];
  cells: Span[];
}

/** The offset of the first `separator` at or after `start`, or else the end of `text`. */
function findSeparator(text: string, separator: string, start: number): number {
  const offset = text.indexOf(separator, start);
  return offset < 0 ? text.length : offset;
}

export function createSourceText(originalText: string): SourceText {
  // "İ" is the only letter whose lower-case form is longer.
  const text = originalText.replaceAll('İ', 'I').toLowerCase();
  const lines: Line[] = [];
  const cells: Span[] = [];
  let start = 0;
  let tabOffset = findSeparator(text, '\t', 0);
  while (start <= text.length) {
    const [lineStart, line, firstCellIndex] = [start, lines.length, cells.length];
    const end = findSeparator(text, '\n', start);
    while (tabOffset < end) {
      cells.push({ start, end: tabOffset, line });
      start = tabOffset + 1;
      tabOffset = findSeparator(text, '\t', start);
    }
    cells.push({ start, end, line });
    lines.push({ start: lineStart, end, line, cells: cells.slice(firstCellIndex) });
    start = end + 1;
  }
  return { text, originalText, lines, cells };
}

export function createSpan({ lines }: SourceText, start: number, length: number): Span {
  return { start, end: start + length, line: findSpanBefore(lines, start + 1)?.line ?? 0 };
}

export function getLine({ lines }: SourceText, span: Span): Line {
  return lines[span.line] ?? { ...span, cells: [span] };
}

export function getText({ text }: SourceText, { start, end }: Span): string {
  return text.slice(start, end);
}

/** The subject and the first line of the body. */
export function getTitle({ text }: SourceText): string {
  return /^.{0,200}\n?.{0,200}/.exec(text)?.[0] ?? '';
}

export function getOriginalText({ originalText }: SourceText, { start, end }: Span): string {
  return originalText.slice(start, end);
}

export function getTextBefore({ text }: SourceText, { start }: Span, maxLength: number): string {
  return text.slice(Math.max(start - maxLength, 0), start);
}

export function getTextAfter({ text }: SourceText, { end }: Span, maxLength: number): string {
  return text.slice(end, end + maxLength);
}

export function getTextBetween({ text }: SourceText, first: Span, second: Span): string {
  return text.slice(first.end, second.start);
}

/** `pattern` must have the sticky flag. */
export function matchAt({ text }: SourceText, pattern: RegExp, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

/** `pattern` must have the sticky flag. */
export function matchesAt({ text }: SourceText, pattern: RegExp, offset: number): boolean {
  pattern.lastIndex = offset;
  return pattern.test(text);
}

/** The matches of the sticky `patterns` that start at one of `offsets`. */
export function listMatchesAt(source: SourceText, patterns: RegExp[], offsets: number[]): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (const offset of offsets) {
    for (const pattern of patterns) {
      const match = matchAt(source, pattern, offset);
      if (match) matches.push(match);
    }
  }
  return matches;
}

/** The matches of the global `pattern` in `container`. `matchAll` would copy the pattern on every call. */
export function findMatchSpans(source: SourceText, pattern: RegExp, container: Span): Span[] {
  const text = getText(source, container);
  const spans: Span[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text))
    spans.push(createSpan(source, container.start + match.index, match[0].length));
  return spans;
}
