import { compact, flatMap, range, takeWhile } from 'es-toolkit';
import { findCellInColumn, getCell } from '../text/cells';
import {
  createSpan,
  findMatchSpans,
  getLine,
  getText,
  getTextBefore,
  getTextBetween,
  matchAt,
} from '../text/source-text';
import { listSpansBetween, sortSpans, type Span } from '../text/spans';
import { consistsOfCode, findCodeAt, isCode, isPronounceable, RECORD_LOCATOR_LENGTH } from './code-shapes';
import { CODE_KINDS, type CodeKind } from './keyword-kinds';
import { filterKeywords, hasKind, type Keyword } from './keywords';
import type { TaggedText } from './tag-text';
import { findUnlabelledCodes } from './unlabelled-codes';

export interface CodeTag extends Span {
  /** In upper case. */
  code: string;
  kind: CodeKind;
  /** Beside a broker's booking reference, a confirmation number is the supplier's. */
  isConfirmation: boolean;
  /** False if other words stand between the label and the code. */
  isDirect: boolean;
}

interface CodeMatch {
  span: Span;
  isDirect: boolean;
}

const DIRECT_GAP =
  /^(?:\.? ?\([^()]{1,30}\))?[\s:#*.°()[\]【】"«=-]*(?:(?:number|code|n\.?o|nr|n|is|ist|lautet|est(?: le)?|es(?: el)?|[èé]|är|to|は|는|为|是|هو)[\s:#*.°-]*){0,2}(?:[a-z\d]{2}\/|(?<=#)\d:?\s)?$/;
/** A label can have the vendor or a translation before its colon: "Référence SNCF :". */
const QUALIFIED_LABEL_END = /^[).]?(?:(?:,| \/)? [\p{L}'’]{1,15}){1,2}(?: ?:\s?|[\t\n])$/u;
const NOUN_AND_NUMBER_SIGN = /^(?: \p{L}{1,15}){1,3} (?:n[or°]\.?|#) ?$/u;
const CARRIER_PREFIXED_CODE = /(?<=\b(?!1[a-z])[a-z\d]{2}\/)[a-z\d]{5,6}\b/g;
const CODE_BEFORE_LABEL =
  /(?<=(?<![^\n])([a-z\d-]{5,24})(\n)|(?<!\S)([a-z\d-]{5,24})( (?:is|as|ist|est|es|[èé]|är) (?:\p{L}{1,5} ){1,2}))/uy;
/** "Confirmation number of the hotel". */
const SUPPLIER_KINDS = ['hotelName', 'company'] as const;
const CONFIRMATION = /conf|bestätigung|bevestiging|bekräftelse|potwierdzeni|подтверждени/;
const PHONE_NUMBER = /^0\d{1,4} [\d ]{6,8}$/;
const MAX_GAP_LENGTH = 70;
const MAX_ROW_COUNT = 6;

function isVagueLabel(label: Keyword): boolean {
  return hasKind(label, 'otherCode', 'ticketNumber');
}

function findNextCode(tagged: TaggedText, label: Keyword): Span | undefined {
  for (const word of listSpansBetween(tagged.words, label.end, label.end + MAX_GAP_LENGTH)) {
    const code = findCodeAt(tagged, word);
    if (code) return code;
  }
  return undefined;
}

/** With other words after its label, a code must look like one, follow "No." or end a phrase, and have no nearer label. */
function isIndirectCode(tagged: TaggedText, label: Keyword, code: Span): boolean {
  const hasNumberSign = NOUN_AND_NUMBER_SIGN.test(getTextBetween(tagged, label, code));
  if (isVagueLabel(label) && !hasNumberSign) return false;
  const line = getLine(tagged, label);
  const labelsBetween = listSpansBetween(tagged.keywords, label.end, code.start);
  const endsPhrase = /^[\n\t.,*)]?$/.test(tagged.text.charAt(code.end));
  const isInFirstColumn = label.start === line.start && code.start === line.end + 1;
  return (
    (hasNumberSign || endsPhrase || isInFirstColumn) &&
    /^(?=.*\d).{5}|^.{6}$/.test(getText(tagged, code)) &&
    filterKeywords(labelsBetween, 'phone', 'total', 'address', 'ticketNumber').length === 0 &&
    !(/^\d+$/.test(getText(tagged, code)) && filterKeywords(labelsBetween, 'train').length > 0)
  );
}

function isDirectCode(tagged: TaggedText, label: Keyword, code: Span): boolean {
  const gap = getTextBetween(tagged, label, code);
  if (DIRECT_GAP.test(gap)) return true;
  const labelsBetween = listSpansBetween(tagged.keywords, label.end, code.start);
  return (
    QUALIFIED_LABEL_END.test(gap) &&
    labelsBetween.every((keyword) =>
      hasKind(keyword, 'train', 'rentalBrand', 'lodging', 'connector', 'from', ...SUPPLIER_KINDS),
    )
  );
}

function findCodeAfterLabel(tagged: TaggedText, label: Keyword): CodeMatch | undefined {
  const next = findNextCode(tagged, label);
  const isDirect = next !== undefined && isDirectCode(tagged, label, next);
  if (isDirect && next.line === label.line) return { span: next, isDirect };

  const cellBelow = getLine(tagged, label).cells.length > 1 && findCellInColumn(tagged, label, 1);
  const below = cellBelow && findCodeAt(tagged, cellBelow);
  if (below) return { span: below, isDirect: true };
  const isAccepted = next && (isDirect || isIndirectCode(tagged, label, next));
  return isAccepted ? { span: next, isDirect } : undefined;
}

/** "X7Q2LM is your booking reference", or a code with its label as a caption below it. */
function findCodeBeforeLabel(tagged: TaggedText, label: Keyword): CodeMatch | undefined {
  const match = isVagueLabel(label) ? null : matchAt(tagged, CODE_BEFORE_LABEL, label.start);
  if (!match) return undefined;
  const [code = '', gap = ''] = match.slice(1).filter(Boolean);
  const span = createSpan(tagged, label.start - gap.length - code.length, code.length);
  return isCode(tagged, span) ? { span, isDirect: false } : undefined;
}

/** A code that reads like a word needs two of: a label that is no title, the length of a record locator, a colon. */
function isConvincingCode(tagged: TaggedText, label: Keyword, { span, isDirect }: CodeMatch): boolean {
  const code = getText(tagged, span);
  if (isVagueLabel(label) && span.line !== label.line && PHONE_NUMBER.test(code)) return false;
  if (!isPronounceable(code)) return true;
  const evidence = [
    !isVagueLabel(label) && !getText(tagged, label).endsWith('confirmation'),
    code.length === RECORD_LOCATOR_LENGTH,
    /[:#][ \t]?$/.test(getTextBefore(tagged, span, 2)),
  ];
  return isDirect && evidence.filter(Boolean).length >= 2;
}

function createTag(
  tagged: TaggedText,
  kind: CodeKind,
  { span, isDirect }: CodeMatch,
  isConfirmation = false,
): CodeTag {
  const text = getText(tagged, span).replaceAll(' ', '').toUpperCase();
  const code = kind === 'airlineCode' ? text.replace(/^..-(?=.{6}$)/, '') : text;
  return { start: span.start, end: span.end, line: span.line, code, kind, isConfirmation, isDirect };
}

/** `first` and the codes in the table column below it. */
function listColumnCodes(tagged: TaggedText, first: CodeTag): CodeTag[] {
  const cells =
    getLine(tagged, first).cells.length > 1
      ? range(1, MAX_ROW_COUNT).map((rowCount) => findCellInColumn(tagged, first, rowCount))
      : [];
  const codes = takeWhile(
    cells,
    (cell) =>
      cell !== undefined &&
      consistsOfCode(tagged, cell) &&
      (cell.end - cell.start === first.code.length || /\d/.test(getText(tagged, cell))),
  );
  return [first, ...compact(codes).map((span) => createTag(tagged, first.kind, { span, isDirect: true }))];
}

function findLabelledCode(tagged: TaggedText, label: Keyword): CodeTag[] {
  const after = findCodeAfterLabel(tagged, label);
  const match = after?.isDirect ? after : (findCodeBeforeLabel(tagged, label) ?? after);
  const kind = CODE_KINDS.find((candidate) => hasKind(label, candidate));
  if (!match || !kind || !isConvincingCode(tagged, label, match)) return [];
  const qualifiers = match.isDirect
    ? listSpansBetween(tagged.keywords, label.end, Math.min(match.span.start, getCell(tagged, label).end))
    : [];
  const namesSupplier = filterKeywords(qualifiers, ...SUPPLIER_KINDS).length > 0;
  const tag = createTag(
    tagged,
    namesSupplier ? 'supplierCode' : kind,
    match,
    CONFIRMATION.test(getText(tagged, label)),
  );
  return tag.isDirect && tag.line > label.line ? listColumnCodes(tagged, tag) : [tag];
}

/** Reservation systems list each airline's own code after the agency's, as in "LH/X7Q2LM". */
function findCarrierPrefixedCodes(tagged: TaggedText, label: Keyword): CodeTag[] {
  const end = Math.min(getLine(tagged, label).end, label.end + MAX_GAP_LENGTH);
  return findMatchSpans(tagged, CARRIER_PREFIXED_CODE, { start: label.end, end, line: label.line })
    .filter((span) => isCode(tagged, span))
    .map((span) => createTag(tagged, 'airlineCode', { span, isDirect: true }));
}

/** In "Ref: CF-88213", "CF" is part of the code and labels no second one. */
function isSuffixOf(tag: Span, other: Span | undefined): boolean {
  return other?.end === tag.end && other.start < tag.start;
}

export function findCodeTags(tagged: TaggedText): CodeTag[] {
  const labels = filterKeywords(tagged.keywords, ...CODE_KINDS);
  const labelledCodes = flatMap(labels, (label) => findLabelledCode(tagged, label)).filter(
    (tag, index, tags) => !isSuffixOf(tag, tags[index - 1]),
  );
  return [
    ...labelledCodes,
    ...flatMap(filterKeywords(labels, 'code', 'airlineCode'), (label) =>
      findCarrierPrefixedCodes(tagged, label),
    ),
    ...findUnlabelledCodes(tagged, sortSpans(labelledCodes)).map((span) =>
      createTag(tagged, 'otherCode', { span, isDirect: false }),
    ),
  ];
}
