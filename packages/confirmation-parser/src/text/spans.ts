/** The characters from `start` up to `end`, which begin on the line with index `line`. */
export interface Span {
  start: number;
  end: number;
  line: number;
}

/** A line break separates two values as much as this many characters do. */
const LINE_BREAK_DISTANCE = 15;

/** Every list of spans in this module must be sorted by `start`. */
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

function isSorted(spans: Span[]): boolean {
  let previousStart = -1;
  for (const { start } of spans) {
    if (start <= previousStart) return false;
    previousStart = start;
  }
  return true;
}

export function sortSpans<TSpan extends Span>(spans: TSpan[]): TSpan[] {
  if (isSorted(spans)) return spans;
  return spans.toSorted((first, second) => first.start - second.start || second.end - first.end);
}

/** The spans that start at or after `start` and before `end`. */
export function listSpansBetween<TSpan extends Span>(spans: TSpan[], start: number, end: number): TSpan[] {
  const startIndex = countSpansBefore(spans, start);
  let endIndex = startIndex;
  while (endIndex < spans.length && (spans[endIndex]?.start ?? end) < end) endIndex += 1;
  return startIndex === endIndex ? [] : spans.slice(startIndex, endIndex);
}

export function listSpansIn<TSpan extends Span>(spans: TSpan[], container: Span): TSpan[] {
  return listSpansBetween(spans, container.start, container.end);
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
  const count = countSpansBefore(spans, offset);
  return count > 0 ? spans[count - 1] : undefined;
}

export function findSpanAfter<TSpan extends Span>(spans: TSpan[], offset: number): TSpan | undefined {
  return spans[countSpansBefore(spans, offset)];
}

export function containsOffset(spans: Span[], offset: number): boolean {
  return (findSpanBefore(spans, offset + 1)?.end ?? 0) > offset;
}

export function isNearAny(spans: Span[], { start, end }: Span, radius: number): boolean {
  return (findSpanBefore(spans, end + radius)?.end ?? -Infinity) > start - radius;
}

export function overlapsAny(spans: Span[], span: Span): boolean {
  return isNearAny(spans, span, 0);
}

/** Returns a function that finds the first of `spans` in a range. The ranges must ascend, so one pass serves them all. */
export function createOverlapFinder<TSpan extends Span>(
  spans: TSpan[],
): (start: number, end: number) => TSpan | undefined {
  let [index, spanStart, spanEnd] = [-1, 0, 0];
  return (start, end) => {
    while (spanEnd <= start) {
      const next = spans.at(index + 1);
      if (!next) return undefined;
      index += 1;
      spanStart = next.start;
      spanEnd = next.end;
    }
    return spanStart < end ? spans[index] : undefined;
  };
}

/** Those of `spans` that overlap none of `excluded`. */
export function excludeSpans<TSpan extends Span>(spans: TSpan[], excluded: Span[]): TSpan[] {
  if (excluded.length === 0) return spans;
  const findOverlap = createOverlapFinder(excluded);
  const remainingSpans: TSpan[] = [];
  for (const span of spans) {
    if (!findOverlap(span.start, span.end)) remainingSpans.push(span);
  }
  return remainingSpans;
}

/** Those of the ascending `offsets` that lie in none of `excluded`. */
export function excludeOffsets(offsets: number[], excluded: Span[]): number[] {
  const findOverlap = createOverlapFinder(excluded);
  return offsets.filter((offset) => !findOverlap(offset, offset + 1));
}

/** Sorts `spans`. Of two that overlap, it keeps the earlier one, or the longer one if they start together. */
export function removeOverlaps<TSpan extends Span>(spans: TSpan[]): TSpan[] {
  const disjointSpans: TSpan[] = [];
  let previousEnd = 0;
  for (const span of sortSpans(spans)) {
    if (span.start < previousEnd) continue;
    disjointSpans.push(span);
    previousEnd = span.end;
  }
  return disjointSpans;
}

export function getDistance(first: Span, second: Span): number {
  const gap = Math.max(first.start - second.end, second.start - first.end);
  return gap < 0 ? 0 : gap + LINE_BREAK_DISTANCE * Math.abs(first.line - second.line);
}

export function joinSpans(first: Span, ...others: Span[]): Span {
  let { start, end, line } = first;
  for (const span of others) {
    start = Math.min(start, span.start);
    end = Math.max(end, span.end);
    line = Math.min(line, span.line);
  }
  return { start, end, line };
}
