import { range } from 'es-toolkit';
import { CODE_KINDS } from '../tag/keyword-kinds';
import { filterKeywords } from '../tag/keywords';
import { containsDateOrTime, type TaggedText } from '../tag/tag-text';
import { getOriginalText, getText, type Line } from '../text/source-text';
import { listSpansIn } from '../text/spans';

const MIN_LABEL_COUNT = 3;
const MAX_LABEL_COUNT = 12;
const MAX_LABEL_LENGTH = 25;
const MIN_MATCH_COUNT = 2;
const DATE_LABEL = /\b(?:date|datum|fecha|data|time)\b/;

function isLabelLine(tagged: TaggedText, line: Line): boolean {
  if (line.end - line.start > MAX_LABEL_LENGTH || line.cells.length > 1) return false;
  if (getText(tagged, line).endsWith(':')) return true;
  const words = listSpansIn(tagged.words, line);
  return (
    words.some(({ keyword }) => keyword) &&
    words.every(({ wordClass }) => wordClass === 'label' || wordClass === 'common')
  );
}

function listLabelRuns(tagged: TaggedText): Line[][] {
  const runs: Line[][] = [];
  for (const line of tagged.lines.filter((candidate) => isLabelLine(tagged, candidate))) {
    const run = runs.at(-1);
    if (run?.at(-1)?.line === line.line - 1) run.push(line);
    else runs.push([line]);
  }
  return runs.filter(({ length }) => length >= MIN_LABEL_COUNT && length <= MAX_LABEL_COUNT);
}

/** Undefined if `label` allows any value. */
function fitsLabel(tagged: TaggedText, label: Line, value: Line | undefined): boolean | undefined {
  if (!value) return false;
  const keywords = listSpansIn(tagged.keywords, label);
  if (
    DATE_LABEL.test(getText(tagged, label)) ||
    filterKeywords(keywords, 'checkIn', 'checkOut', 'unrelated').length > 0
  )
    return containsDateOrTime(tagged, value);
  return filterKeywords(keywords, ...CODE_KINDS).length > 0
    ? /^\S*\d\S*$|^\w{6}$/.test(getText(tagged, value))
    : undefined;
}

/** A menu is a list of labels too, but the lines below it do not fit them. */
function precedesValues(tagged: TaggedText, labels: Line[]): boolean {
  const hasColons = labels.every((label) => getText(tagged, label).endsWith(':'));
  const fits = labels.map((label) => fitsLabel(tagged, label, tagged.lines[label.line + labels.length]));
  return !fits.includes(false) && fits.filter(Boolean).length >= (hasColons ? 1 : MIN_MATCH_COUNT);
}

/** Text from a PDF can list the labels of a form first and then their values. This puts each value below its label. */
export function pairStackedLabels(tagged: TaggedText): string {
  const stacks = listLabelRuns(tagged).flatMap((run) =>
    // The first lines can be headings.
    range(run.length - MIN_LABEL_COUNT + 1)
      .map((headingCount) => run.slice(headingCount))
      .filter((labels) => precedesValues(tagged, labels))
      .slice(0, 1),
  );
  if (stacks.length === 0) return tagged.originalText;
  const labelsByValueIndex = new Map(
    stacks.flatMap((labels) => labels.map((label) => [label.line + labels.length, label] as const)),
  );
  const movedLabels = new Set(labelsByValueIndex.values());
  return tagged.lines
    .flatMap((line) => [labelsByValueIndex.get(line.line), movedLabels.has(line) ? undefined : line])
    .flatMap((line) => (line ? getOriginalText(tagged, line) : []))
    .join('\n');
}
