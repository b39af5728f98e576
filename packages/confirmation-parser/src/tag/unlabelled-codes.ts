import { createSpan, getText, getTitle, listMatchesAt } from '../text/source-text';
import { listSpansBetween, overlapsAny, type Span } from '../text/spans';
import { isCode, isPronounceable, RECORD_LOCATOR_LENGTH } from './code-shapes';
import { hasKind } from './keywords';
import type { TaggedText } from './tag-text';

/** Letters that fill their cell, or a mix that is no flight number and no quantity such as "1x23kg". */
const RECORD_LOCATOR =
  /(?<=[\t\n])[a-z]{6}|(?<=\s)(?=\w{0,4}\d[a-z])(?!\d+(?:[xh]r?\d|k[gm]\b|[a-z]{3,}\b))[a-z\d]{6}/y;
const NUMBER_AFTER_SIGN =
  /(?<=(?:#|\b(?:n[or]\.?|n°)|n[uú]m[bm]?[eé]ro?:?) ?)[a-z]{0,4}\d[a-z\d]{3,15}(?:-[a-z\d]{1,10}){0,3}\b/;
const MAX_LABEL_GAP = 10;

function findRecordLocators(tagged: TaggedText): Span[] {
  const offsets = tagged.cellWords.map(({ cell }) => cell.end - RECORD_LOCATOR_LENGTH);
  return listMatchesAt(tagged, [RECORD_LOCATOR], offsets)
    .map(({ index }) => createSpan(tagged, index, RECORD_LOCATOR_LENGTH))
    .filter((span) => !isPronounceable(getText(tagged, span)));
}

function findTitleNumber(tagged: TaggedText): Span[] {
  const match = NUMBER_AFTER_SIGN.exec(getTitle(tagged));
  if (!match) return [];
  const label = listSpansBetween(tagged.keywords, 0, match.index).findLast(
    (keyword) => !hasKind(keyword, 'field'),
  );
  const isOtherNumber =
    label &&
    match.index - label.end <= MAX_LABEL_GAP &&
    hasKind(label, 'flight', 'train', 'ticketNumber', 'phone', 'hotel', 'account');
  return isOtherNumber ? [] : [createSpan(tagged, match.index, match[0].length)];
}

/** For labels that the keyword lists lack: a record locator that ends a cell, or the first number of the title. */
export function findUnlabelledCodes(tagged: TaggedText, labelledCodes: Span[]): Span[] {
  return [...findRecordLocators(tagged), ...findTitleNumber(tagged)].filter(
    (span) => !overlapsAny(labelledCodes, span) && isCode(tagged, span),
  );
}
