import { uniq } from 'es-toolkit';
import { hasKind, listKeywords, type Keyword } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { isNameWord, isSentence, type TaggedWord } from '../tag/word-classes';
import { getCell } from '../text/cells';
import { getText } from '../text/source-text';
import {
  containsOffset,
  findSpanAfter,
  isNearAny,
  listSpansBetween,
  listSpansIn,
  overlapsAny,
  type Span,
} from '../text/spans';
import { findLabelledValue } from './labelled-values';
import {
  findEnclosedName,
  findNameAfter,
  findNameAround,
  findNameBefore,
  MAX_NAME_LENGTH,
} from './proper-names';
import { listSenderMentions } from './sender-mentions';

/** Where in the text a possible name stands. `embedded` is a lodging word inside a sentence. */
export type NameSource = 'labelled' | 'enclosed' | 'introduced' | 'sender' | 'cell' | 'embedded';

const MAX_PERIOD_DISTANCE = 1500;
/** An address, a star rating, a number of nights or the next label follows the name. */
const NAME_END =
  /[;،•·]|,(?! [\p{L} ]{1,12}$)| [-–] (?=[^-–;]*\b\d)| \d+ (?:\p{L}+ ){1,2}(?:street|road|avenue)\b| \(\d\d? ?[\p{L}*★]| \d ?[*★]| [*★]| \p{L}+ :$| [([]$|$/u;
const LABEL_PREFIX = /^[^:,\d]{0,80}(?: \d(?=: ))?[:\]】]|^\d[.)] /;
export const TITLE_SEPARATOR = / [-–—] /;

function trimToName(tagged: TaggedText, { start, end, line }: Span): Span {
  const [status] = listSpansBetween(listKeywords(tagged, 'cancelledStatus'), start, end);
  const text = tagged.text.slice(start, Math.min(status?.start ?? end, start + 2 * MAX_NAME_LENGTH));
  return { start, end: start + text.search(NAME_END), line };
}

/** "Hotel" and "Your hotel" label a name, but "Hotel phone" and "Book a hotel" do not. */
function findLabelledName(tagged: TaggedText, label: Keyword): Span | undefined {
  const cell = getCell(tagged, label);
  const value = findLabelledValue(tagged, label);
  if (!value) return undefined;
  const labelStart = value.start < cell.end ? label.start : cell.start;
  const isNameLabel = listSpansBetween(tagged.words, labelStart, Math.min(cell.end, value.start)).every(
    ({ keyword }) => keyword && hasKind(keyword, 'field', 'hotelName', 'cancelledStatus'),
  );
  return isNameLabel ? trimToName(tagged, value) : undefined;
}

function isTitle(tagged: TaggedText, start: number, end: number): boolean {
  return listSpansBetween(tagged.keywords, start, end).some((keyword) =>
    hasKind(keyword, 'code', 'otherCode', 'cancelledStatus'),
  );
}

/** `cell` without a label, and without a title as in "Booking confirmation - Hotel Adler" or the reverse. */
function findCellName(tagged: TaggedText, cell: Span): Span {
  const { end, line } = cell;
  const labelEnd = cell.start + (LABEL_PREFIX.exec(getText(tagged, cell))?.[0].length ?? 0);
  // "Room type:" and "Address:" stay, since they count against their values.
  const labels = listSpansBetween(tagged.keywords, cell.start, labelEnd);
  const start = labels.some((label) => hasKind(label, 'hotel', 'address')) ? cell.start : labelEnd;
  const separator = TITLE_SEPARATOR.exec(tagged.text.slice(start, end));
  if (!separator || !isTitle(tagged, start, end)) return trimToName(tagged, { start, end, line });
  const middle = start + separator.index;
  const part = isTitle(tagged, start, middle)
    ? { start: middle + separator[0].length, end }
    : { start, end: middle };
  return trimToName(tagged, { ...part, line });
}

function canHoldName(words: TaggedWord[]): boolean {
  return words.some(isNameWord) && !isSentence(words);
}

function isAboutBooking(tagged: TaggedText, keyword: Span, periods: Span[]): boolean {
  const cell = getCell(tagged, keyword);
  const introducesPeriod = findSpanAfter(periods, cell.end)?.start === cell.end + 1;
  return (
    introducesPeriod ||
    overlapsAny(tagged.dates, cell) ||
    listSpansIn(tagged.keywords, cell).some((other) => hasKind(other, 'code', 'otherCode', 'hotel', 'nights'))
  );
}

/** The parts of the text that can be the name of a property where one of `periods` is spent. */
export function listNameSpans(
  tagged: TaggedText,
  periods: Span[],
  transport: Span[],
): Record<NameSource, (Span | undefined)[]> {
  const lodgingWords = listKeywords(tagged, 'lodging');
  const cells = uniq([
    ...lodgingWords.map((keyword) => getCell(tagged, keyword)),
    ...listKeywords(tagged, 'host').flatMap(({ line }) => tagged.lines[line - 1]?.cells.at(-1) ?? []),
    ...tagged.cellWords
      .filter(({ words }) => canHoldName(words))
      .map(({ cell }) => cell)
      .filter((cell) => cell.line === 0 || isNearAny(periods, cell, MAX_PERIOD_DISTANCE)),
  ]).filter(({ start }) => !containsOffset(transport, start));
  return {
    labelled: listKeywords(tagged, 'hotelName').map((label) => findLabelledName(tagged, label)),
    enclosed: listKeywords(tagged, 'nameIntro').map((intro) => findEnclosedName(tagged, intro)),
    introduced: [
      ...listKeywords(tagged, 'nameIntro').map((intro) => findNameAfter(tagged, intro)),
      ...listKeywords(tagged, 'nameOutro').map((outro) => findNameBefore(tagged, outro)),
    ],
    sender: listSenderMentions(tagged),
    cell: cells.map((cell) => findCellName(tagged, cell)),
    embedded: lodgingWords
      .filter(
        (keyword) =>
          isNearAny(periods, keyword, MAX_PERIOD_DISTANCE) && isAboutBooking(tagged, keyword, periods),
      )
      .map((keyword) => findNameAround(tagged, keyword)),
  };
}
