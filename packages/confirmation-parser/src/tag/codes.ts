import { findCellInColumn } from './cells';
import { CODE_KINDS, filterKeywords, hasKind, type Keyword } from './keywords';
import { createSpan, getLine, listSpansBetween, overlapsAny, type Span } from './spans';
import type { TaggedText } from './tag-text';
import { LETTER } from './words';

export type CodeKind = (typeof CODE_KINDS)[number];

export interface CodeTag extends Span {
  code: string;
  kind: CodeKind;
  /** False if other words stand between the label and the code. */
  isDirect: boolean;
}

const CODE = new RegExp(
  String.raw`(?<![\d${LETTER}+_@-])(?:\d{3,4}(?: \d{2,4}){1,4}|[A-Z\d]+(?:-[A-Z\d]+|(?<=\d)[./]\d{3,})*)(?![\d${LETTER}_@]|[.,:]\d)`,
  'gi',
);
const DIRECT_GAP =
  /^(?: ?\([^()]{1,30}\))?[\s:#*.°()[\]【】"«=-]*(?:(?:number|code|n\.?o|nr|n|is|ist|lautet|est|es|[èé]|är|to|は|는|为|是|هو)[\s:#*.°-]*){0,2}(?:[A-Z\d]{2}\/)?$/i;
const CARRIER_PREFIXED_CODE = /(?<=\b(?!1[A-Z])[A-Z\d]{2}\/)[A-Z\d]{5,6}\b/;
const CODE_BEFORE_LABEL =
  /(?<=^|\n)[A-Z\d-]{5,}(?=\n$)|(?<=^|\s)[A-Z\d-]{5,}(?= (?:is|as|ist|est|es|[èé]|är) (?:\p{L}{1,5} ){1,2}$)/iu;
const MAX_GAP_LENGTH = 70;
const MIN_CODE_LENGTH = 4;
const MAX_CODE_LENGTH = 24;

/** A code of letters only must stand apart, or it could be any word of an upper-case sentence. */
function isCode(tagged: TaggedText, span: Span): boolean {
  const text = tagged.casedText.slice(span.start, span.end);
  if (text.length < MIN_CODE_LENGTH || text.length > MAX_CODE_LENGTH) return false;
  if (overlapsAny(tagged.dates, span) || overlapsAny(tagged.times, span)) return false;
  if (/\d/.test(text)) return !/[a-z]{4}/.test(text);
  const isInSentence = /^(?:[ /]|, )\p{Lu}{2}|^:/u.test(tagged.casedText.slice(span.end, span.end + 4));
  return /^[A-Z]{5,8}$/.test(text) && !isInSentence && !overlapsAny(tagged.keywords, span);
}

function findCodeBetween(tagged: TaggedText, start: number, end: number): Span | undefined {
  return Array.from(tagged.text.slice(start, end + MAX_CODE_LENGTH + 1).matchAll(CODE))
    .map((match) => createSpan(tagged, start + match.index, match[0].length))
    .find((span) => span.start < end && isCode(tagged, span));
}

function findLabelledCode(
  tagged: TaggedText,
  label: Keyword,
): Pick<CodeTag, keyof Span | 'isDirect'> | undefined {
  const next = findCodeBetween(tagged, label.end, label.end + MAX_GAP_LENGTH);
  const isDirect = next !== undefined && DIRECT_GAP.test(tagged.text.slice(label.end, next.start));
  if (isDirect && next.line === label.line) return { ...next, isDirect };

  const line = getLine(tagged, label);
  const cellBelow = tagged.text.slice(line.start, line.end).includes('\t')
    ? findCellInColumn(tagged, label, 1)
    : undefined;
  const below = cellBelow && findCodeBetween(tagged, cellBelow.start, cellBelow.start + 1);
  if (below) return { ...below, isDirect: true };
  if (!next || isDirect) return next && { ...next, isDirect };

  const otherLabels = filterKeywords(
    listSpansBetween(tagged.keywords, label.end, next.start),
    'train',
    'phone',
    'total',
    'address',
    'ticketNumber',
  );
  const endsPhrase = /^(?:[\n\t.,*]|$)/.test(tagged.text.charAt(next.end));
  const isDistinctive = /^(?=.*\d).{5}|^.{6}$/.test(tagged.text.slice(next.start, next.end));
  const isInFirstColumn = label.start === line.start && next.start === line.end + 1;
  return (endsPhrase || isInFirstColumn) &&
    isDistinctive &&
    otherLabels.length === 0 &&
    !hasKind(label, 'otherCode', 'ticketNumber')
    ? { ...next, isDirect }
    : undefined;
}

/** "X7Q2LM is your booking reference", or a code with its label as a caption below it. */
function findCodeBeforeLabel(
  tagged: TaggedText,
  label: Keyword,
): Pick<CodeTag, keyof Span | 'isDirect'> | undefined {
  if (hasKind(label, 'otherCode', 'ticketNumber')) return undefined;
  const searchStart = Math.max(label.start - MAX_GAP_LENGTH, 0);
  const match = CODE_BEFORE_LABEL.exec(tagged.text.slice(searchStart, label.start));
  const span = match && createSpan(tagged, searchStart + match.index, match[0].length);
  return span && isCode(tagged, span) ? { ...span, isDirect: false } : undefined;
}

/** Reservation systems list each airline's own code after the agency's, as in "LH/X7Q2LM". */
function findCarrierPrefixedCode(tagged: TaggedText, label: Keyword): CodeTag[] {
  const match = CARRIER_PREFIXED_CODE.exec(
    tagged.casedText.slice(label.end, Math.min(getLine(tagged, label).end, label.end + MAX_GAP_LENGTH)),
  );
  if (!match) return [];
  return [
    {
      ...createSpan(tagged, label.end + match.index, match[0].length),
      code: match[0],
      kind: 'airlineCode',
      isDirect: true,
    },
  ];
}

export function findCodeTags(tagged: TaggedText): CodeTag[] {
  const labelledCodes = filterKeywords(tagged.keywords, ...CODE_KINDS).flatMap((label) => {
    const codeAfter = findLabelledCode(tagged, label);
    const span = codeAfter?.isDirect ? codeAfter : (findCodeBeforeLabel(tagged, label) ?? codeAfter);
    const kind = CODE_KINDS.find((candidate) => hasKind(label, candidate));
    return span && kind
      ? { ...span, kind, code: tagged.text.slice(span.start, span.end).replaceAll(' ', '').toUpperCase() }
      : [];
  });
  return [
    ...labelledCodes,
    ...filterKeywords(tagged.keywords, 'code').flatMap((label) => findCarrierPrefixedCode(tagged, label)),
  ];
}
