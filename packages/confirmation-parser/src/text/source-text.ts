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

export function createSourceText(originalText: string): SourceText {
  // "İ" is the only letter whose lower-case form is longer.
  const text = originalText.replaceAll('İ', 'I').toLowerCase();
  const source: SourceText = { text, originalText, lines: [], cells: [] };
  let offset = 0;
  for (const lineText of text.split('\n')) {
    const line: Line = { start: offset, end: offset + lineText.length, line: source.lines.length, cells: [] };
    while (offset <= line.end) {
      const tabIndex = lineText.indexOf('\t', offset - line.start);
      const cell = { start: offset, end: tabIndex < 0 ? line.end : line.start + tabIndex, line: line.line };
      line.cells.push(cell);
      source.cells.push(cell);
      offset = cell.end + 1;
    }
    source.lines.push(line);
  }
  return source;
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
