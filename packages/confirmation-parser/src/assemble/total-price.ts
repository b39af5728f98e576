import { maxBy } from 'es-toolkit';
import { isSuperseded } from '../classify/booking-status';
import { listKeywords } from '../tag/keywords';
import { isMarkedAsPrevious } from '../tag/previous-values';
import { findPrice, type Price } from '../tag/prices';
import type { TaggedText } from '../tag/tag-text';
import { findCellInColumn, findNextCell, getCell } from '../text/cells';
import { getLine, getText } from '../text/source-text';
import type { Span } from '../text/spans';

const MAX_PRICE_DISTANCE = 80;
/** It bounds the work of searching the heading above each label. */
const MAX_LABEL_COUNT = 50;

/** The rest of the line of `label` if it has a number, or else the cell below. */
function readAmountText(tagged: TaggedText, label: Span): string {
  const line = getLine(tagged, label);
  const nextCell = findNextCell(tagged, label);
  const start = nextCell && isMarkedAsPrevious(tagged, tagged, nextCell) ? nextCell.end : label.end;
  const rest = tagged.text.slice(start, Math.min(line.end, start + MAX_PRICE_DISTANCE));
  if (/\d/.test(rest) || getCell(tagged, label).end > label.end + MAX_PRICE_DISTANCE / 2) return rest;
  const nextLine = tagged.lines[label.line + 1];
  const below =
    line.cells.length > 1 && nextLine?.cells.length !== 1 ? findCellInColumn(tagged, label, 1) : nextLine;
  return below ? getText(tagged, below).slice(0, MAX_PRICE_DISTANCE) : '';
}

/** The largest total in the currency of the first one, since subtotals carry the same label. */
export function findTotalPrice(tagged: TaggedText): Price | undefined {
  const labels = listKeywords(tagged, 'total').slice(0, MAX_LABEL_COUNT);
  const currentLabels = labels.filter((label) => !isSuperseded(tagged, label));
  const prices = (currentLabels.length > 0 ? currentLabels : labels).flatMap(
    (label) => findPrice(readAmountText(tagged, label)) ?? [],
  );
  const comparablePrices = prices.filter(({ priceCurrency }) => priceCurrency === prices[0]?.priceCurrency);
  return maxBy(comparablePrices, ({ priceMinorUnits = 0 }) => priceMinorUnits);
}
