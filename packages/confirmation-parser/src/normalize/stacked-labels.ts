import { takeRightWhile, takeWhile } from 'es-toolkit';
import type { TaggedText } from '../tag/tag-text';
import { getOriginalText, getText, type Line } from '../text/source-text';
import { listSpansIn } from '../text/spans';

const MIN_LABEL_COUNT = 3;
const MAX_LABEL_COUNT = 10;
const MAX_LABEL_LENGTH = 25;

function isLabelLine(tagged: TaggedText, line: Line): boolean {
  if (line.end - line.start > MAX_LABEL_LENGTH || line.cells.length > 1) return false;
  const words = listSpansIn(tagged.words, line);
  return (
    words.some(({ keyword }) => keyword) &&
    words.every(({ wordClass }) => wordClass === 'label' || wordClass === 'common')
  );
}

/** Text from a PDF can list the labels of a form first and then their values. This puts each value below its label. */
export function pairStackedLabels(tagged: TaggedText): string {
  const { lines } = tagged;
  const labelLines = new Set(lines.filter((line) => isLabelLine(tagged, line)));
  const pairedLines = [...lines];
  let hasStack = false;
  for (const { line: index } of labelLines) {
    const values = takeWhile(
      lines.slice(index + 1, index + 1 + MAX_LABEL_COUNT),
      (line) => !labelLines.has(line),
    );
    const labels = takeRightWhile(lines.slice(Math.max(index + 1 - values.length, 0), index + 1), (line) =>
      labelLines.has(line),
    );
    const numberCount = values.filter((line) => /\d/.test(getText(tagged, line))).length;
    // A menu is a list of labels too, but no numbers follow it.
    if (labels.length < Math.max(values.length, MIN_LABEL_COUNT) || 2 * numberCount < values.length) continue;
    const pairs = labels.flatMap((label, position) => [label, ...values.slice(position, position + 1)]);
    pairedLines.splice(index + 1 - labels.length, pairs.length, ...pairs);
    hasStack = true;
  }
  return hasStack ? pairedLines.map((line) => getOriginalText(tagged, line)).join('\n') : tagged.originalText;
}
