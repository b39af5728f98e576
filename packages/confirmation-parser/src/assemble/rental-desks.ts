import { dropRightWhile, dropWhile, takeWhile } from 'es-toolkit';
import { findStationCities } from '../resolve/cities';
import type { KeywordKind } from '../tag/keyword-kinds';
import { hasKind, listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { isArticle, isNameWord, isParticle, type TaggedWord } from '../tag/word-classes';
import { getCell } from '../text/cells';
import { createSpan, findMatchSpans, getText, getTextBetween } from '../text/source-text';
import {
  containsOffset,
  excludeSpans,
  findSpanAfter,
  isNearAny,
  listSpansBetween,
  listSpansIn,
  listSpansNear,
  overlapsAny,
  sortSpans,
  type Span,
} from '../text/spans';
import { listStayKeywords, MAX_DETAIL_DISTANCE } from './details';
import { findLabelledValue, isLabel } from './labelled-values';
import type { Period } from './periods';

const MAX_SECTION_LINE_COUNT = 3;
const MAX_DESK_NAME_LENGTH = 120;
/** A shorter word before a full stop can be an abbreviation, such as "Intl.". */
const NAME_SEPARATOR = /;|(?<=\p{L}{5})(?<!str)\. /gu;

function splitAt({ start, end, line }: Span, boundaries: Span[]): Span[] {
  return [start, ...boundaries.map((boundary) => boundary.end)].map((partStart, index) => ({
    start: partStart,
    end: boundaries[index]?.start ?? end,
    line,
  }));
}

function isNameBoundary({ text }: TaggedText, word: TaggedWord): boolean {
  return (isNameWord(word) || word.wordClass === 'number') && text.charAt(word.end) !== ':';
}

/** The name in `part`, without the label before it and the rest of a sentence after it. */
function findDeskName(tagged: TaggedText, part: Span): Span[] {
  const allWords = listSpansIn(tagged.words, part);
  const fromName = dropWhile(allWords, (word, index) => {
    const next = allWords[index + 1];
    return (
      !isNameBoundary(tagged, word) && !(isArticle(word) && word.key !== 'the' && next?.wordClass === 'name')
    );
  });
  const words = dropRightWhile(
    takeWhile(fromName, (word) => word.wordClass !== 'common' || isParticle(word) || word.key.length <= 2),
    (word) => !isNameBoundary(tagged, word),
  );
  const [first, last] = [words[0], words.at(-1)];
  if (!first || !last || last.end - first.start > MAX_DESK_NAME_LENGTH) return [];
  const span = {
    start: first.start,
    end: last.end + (/^ ?\)/.exec(tagged.text.slice(last.end, last.end + 2))?.[0].length ?? 0),
    line: first.line,
  };
  return /\p{L}{2}/u.test(getText(tagged, span)) && !isLabel(tagged, span) ? [span] : [];
}

/** The names in `cell` between its dates, times, sentences and phone numbers. */
function listNames(tagged: TaggedText, cell: Span): Span[] {
  const separators = findMatchSpans(tagged, NAME_SEPARATOR, cell);
  const phoneNumbers = listSpansIn(listKeywords(tagged, 'phone'), cell).map((label) => ({
    ...label,
    end: cell.end,
  }));
  const boundaries = [
    ...listSpansIn(tagged.dates, cell),
    ...listSpansIn(tagged.times, cell),
    ...separators,
    ...phoneNumbers,
  ];
  return splitAt(cell, sortSpans(boundaries)).flatMap((part) => findDeskName(tagged, part));
}

/** The cells in the first lines after `label`, up to the next of `otherLabels`. */
function listSectionCells(tagged: TaggedText, label: Span, otherLabels: Span[]): Span[] {
  const cell = getCell(tagged, label);
  // "Pick-up and return" introduces one desk for both.
  const sectionEnd =
    findSpanAfter(otherLabels, isLabel(tagged, cell) ? cell.end : label.end)?.start ?? Infinity;
  const end = Math.min(sectionEnd, label.end + MAX_DETAIL_DISTANCE);
  return [{ ...cell, start: label.end }, ...listSpansBetween(tagged.cells, label.end, end)]
    .filter((candidate) => candidate.line <= label.line + MAX_SECTION_LINE_COUNT)
    .map((candidate) => ({ ...candidate, end: Math.min(candidate.end, end) }));
}

function isKnownPlace(tagged: TaggedText, span: Span): boolean {
  return (
    listSpansIn(tagged.keywords, span).some((keyword) => hasKind(keyword, 'airport', 'station')) ||
    findStationCities(getText(tagged, span)).length > 0
  );
}

/** In an itinerary, the desks of a rental precede its code, and the date or hotel that heads the next booking. */
function findSectionEnd(tagged: TaggedText, period: Span): Span | undefined {
  const tagLists = [tagged.dates, listKeywords(tagged, 'hotelName'), listKeywords(tagged, 'code')];
  return listSpansBetween(tagged.lines, period.end, period.end + MAX_DETAIL_DISTANCE).find(
    (line) =>
      tagLists.some((tags) => containsOffset(tags, line.start)) ||
      overlapsAny(listStayKeywords(tagged), line),
  );
}

/** The first name after one of `labels` that is a known place, or else the value of such a label. */
function findDesk(
  tagged: TaggedText,
  period: Span,
  labels: Span[],
  otherKind: KeywordKind,
): Span | undefined {
  const sectionEnd = findSectionEnd(tagged, period)?.start ?? Infinity;
  const labelledNames = labels
    .flatMap((label) => findLabelledValue(tagged, label) ?? [])
    .flatMap((value) => listNames(tagged, value));
  return (
    labelledNames.find((name) => isKnownPlace(tagged, name)) ??
    labels
      .flatMap((label) => listSectionCells(tagged, label, listKeywords(tagged, otherKind)))
      .filter((cell) => cell.end <= sectionEnd)
      .flatMap((cell) => listNames(tagged, cell))
      .find((name) => isKnownPlace(tagged, name)) ??
    labelledNames[0]
  );
}

/** Two labels side by side are column headings, and the next two places are theirs. */
function findDesksBelowHeadings(tagged: TaggedText, period: Span, startKind: KeywordKind): Span[] {
  const [startLabel] = listSpansIn(listKeywords(tagged, startKind), period);
  const [endLabel] = listSpansIn(listKeywords(tagged, 'dropOff'), period);
  if (!startLabel || !endLabel || !/^:?\s$/.test(getTextBetween(tagged, startLabel, endLabel))) return [];
  return listSpansBetween(tagged.cells, endLabel.end, period.end + MAX_DESK_NAME_LENGTH)
    .flatMap((cell) => listNames(tagged, cell))
    .filter((name) => isKnownPlace(tagged, name));
}

/** Dates without labels have their desks on the lines around them. */
function findUnlabelledDesks(tagged: TaggedText, period: Span): Span[] {
  const lastLine = createSpan(tagged, period.end, 0).line;
  return tagged.lines
    .slice(Math.max(period.line - 1, 0), lastLine + 2)
    .flatMap(({ cells }) => cells.flatMap((cell) => listNames(tagged, cell)))
    .filter((name) => isKnownPlace(tagged, name));
}

function listDeskNames(tagged: TaggedText, period: Period, otherPeriods: Span[]): (Span | undefined)[] {
  if (!period.isLabelled && !isNearAny(listKeywords(tagged, 'pickUp'), period, MAX_DESK_NAME_LENGTH))
    return findUnlabelledDesks(tagged, period);
  const startKind = containsOffset(listKeywords(tagged, 'departure'), period.start) ? 'departure' : 'pickUp';
  const desks = findDesksBelowHeadings(tagged, period, startKind);
  if (desks.length > 0) return desks;

  const listLabels = (kind: KeywordKind): Span[] =>
    excludeSpans(listSpansNear(listKeywords(tagged, kind), period, MAX_DETAIL_DISTANCE), otherPeriods);
  return [
    findDesk(tagged, period, listLabels(startKind), 'dropOff') ??
      findDesk(tagged, period, listLabels('address'), 'dropOff'),
    findDesk(tagged, period, listLabels('dropOff'), startKind),
  ];
}

/** The desks at which the rental of `period` starts and ends. */
export function findDesks(tagged: TaggedText, period: Period, otherPeriods: Span[]): (Span | undefined)[] {
  const hasOneDesk = isNearAny(listKeywords(tagged, 'sameDesk'), period, MAX_DESK_NAME_LENGTH);
  return listDeskNames(tagged, period, otherPeriods).slice(0, hasOneDesk ? 1 : 2);
}
