/** The characters from `start` up to `end`, which begin on the line with index `line`. */
export interface Span {
  start: number;
  end: number;
  line: number;
}

export interface SourceText {
  text: string;
  /** `text`, or its upper-case form if it has no capitals, for the patterns that depend on letter case. */
  casedText: string;
  lines: Span[];
}

/** A line break separates two values as much as this many characters do. */
const LINE_BREAK_DISTANCE = 15;
/** Unicode normalization turns "№" into "No", also in a text without capitals. */
const CAPITAL_LETTER = /(?!No)\p{Lu}/u;

/** `spans` must be sorted by `start`, here and in the functions below. */
function countSpansBefore(spans: Span[], offset: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((spans[middle]?.start ?? Infinity) < offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The spans that start at or after `start` and before `end`. */
export function listSpansBetween<TSpan extends Span>(spans: TSpan[], start: number, end: number): TSpan[] {
  return spans.slice(countSpansBefore(spans, start), countSpansBefore(spans, end));
}

export function listSpansNear<TSpan extends Span>(spans: TSpan[], center: Span, radius: number): TSpan[] {
  return listSpansBetween(spans, center.start - radius, center.end + radius);
}

/** Up to `count` spans on either side of `center`. */
export function listNeighbours<TSpan extends Span>(spans: TSpan[], center: Span, count: number): TSpan[] {
  const index = countSpansBefore(spans, center.start);
  return spans.slice(Math.max(index - count, 0), index + count);
}

export function findSpanBefore<TSpan extends Span>(spans: TSpan[], offset: number): TSpan | undefined {
  return spans[countSpansBefore(spans, offset) - 1];
}

export function findSpanAfter<TSpan extends Span>(spans: TSpan[], offset: number): TSpan | undefined {
  return spans[countSpansBefore(spans, offset)];
}

export function overlapsAny(spans: Span[], { start, end }: Span): boolean {
  return (findSpanBefore(spans, end)?.end ?? 0) > start;
}

/** Sorts `spans`. Of two that overlap, it keeps the earlier one, or the longer one if they start together. */
export function removeOverlaps<TSpan extends Span>(spans: TSpan[]): TSpan[] {
  const disjointSpans: TSpan[] = [];
  for (const span of spans.toSorted(
    (first, second) => first.start - second.start || second.end - first.end,
  )) {
    if (span.start >= (disjointSpans.at(-1)?.end ?? 0)) disjointSpans.push(span);
  }
  return disjointSpans;
}

export function getDistance(first: Span, second: Span): number {
  const gap = Math.max(first.start - second.end, second.start - first.end);
  return gap < 0 ? 0 : gap + LINE_BREAK_DISTANCE * Math.abs(first.line - second.line);
}

export function joinSpans(spans: Span[]): Span {
  return {
    start: Math.min(...spans.map(({ start }) => start)),
    end: Math.max(...spans.map(({ end }) => end)),
    line: Math.min(...spans.map(({ line }) => line)),
  };
}

export function createSpan({ lines }: SourceText, start: number, length: number): Span {
  return { start, end: start + length, line: countSpansBefore(lines, start + 1) - 1 };
}

export function getLine({ lines }: SourceText, span: Span): Span {
  return lines[span.line] ?? span;
}

export function getText({ text }: SourceText, { start, end }: Span): string {
  return text.slice(start, end);
}

export function isLowerCase({ casedText }: SourceText, { start }: Span): boolean {
  return /\p{Ll}/u.test(casedText.charAt(start));
}

/** Keeps a letter such as "ß", whose upper-case form is longer, so that offsets stay valid. */
function convertToUpperCase(text: string): string {
  return text.replace(/\p{Ll}/gu, (letter) =>
    letter.toUpperCase().length === letter.length ? letter.toUpperCase() : letter,
  );
}

export function createSourceText(text: string): SourceText {
  const lines = Array.from(text.matchAll(/^.*$/gm), (match, line) => ({
    start: match.index,
    end: match.index + match[0].length,
    line,
  }));
  return { text, lines, casedText: CAPITAL_LETTER.test(text) ? text : convertToUpperCase(text) };
}
