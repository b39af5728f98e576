import { isInNotice } from '../classify/notices';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { findCellInColumn } from '../text/cells';
import { getLine, getText, getTextAfter, getTextBefore } from '../text/source-text';
import { listSpansBetween, type Span } from '../text/spans';

export interface NightCount {
  label: Span;
  count: number;
}

const COUNT_BEFORE_LABEL = /(?<![\d.,:])(\d\d?)[ -]?$/;
const COUNT_AFTER_LABEL = /^[\s:)\]】]{1,3}(\d\d?)(?![\d.,:/])/;
const MAX_COUNT_GAP = 3;
const COUNT_WORDS = [
  { count: 2, pattern: / (?:two|zwei|deux|dos|due|duas|twee|två) $/ },
  { count: 3, pattern: / (?:three|drei|trois|tres|tre|três|drie) $/ },
  { count: 4, pattern: / (?:four|vier|quatre|cuatro|quattro|quatro|fyra) $/ },
  { count: 5, pattern: / (?:five|fünf|cinq|cinco|cinque|vijf|fem) $/ },
];
/** It bounds the work of comparing each count with each period. */
const MAX_LABEL_COUNT = 500;

/** 0 if `label` has no count. */
function readCount(tagged: TaggedText, label: Span): number {
  const before = getTextBefore(tagged, label, 10);
  const word = COUNT_WORDS.find(({ pattern }) => pattern.test(before));
  if (word) return word.count;
  const cellBelow = getLine(tagged, label).cells.length > 2 ? findCellInColumn(tagged, label, 1) : undefined;
  const precedesDate = listSpansBetween(tagged.dates, label.end, label.end + MAX_COUNT_GAP).length > 0;
  const [, count = 0] =
    COUNT_BEFORE_LABEL.exec(before) ??
    COUNT_AFTER_LABEL.exec(precedesDate ? '' : getTextAfter(tagged, label, 7)) ??
    /^(\d\d?)$/.exec(cellBelow ? getText(tagged, cellBelow) : '') ??
    [];
  return Number(count);
}

/** "3 nights", "three nights" or "Nights: 3", but not the "charge of 1 night" of the cancellation terms. */
export function listNightCounts(tagged: TaggedText): NightCount[] {
  return listKeywords(tagged, 'nights')
    .slice(0, MAX_LABEL_COUNT)
    .map((label) => ({ label, count: readCount(tagged, label) }))
    .filter(({ label, count }) => count > 1 || (count === 1 && !isInNotice(tagged, label)));
}
