import { compact } from 'es-toolkit';
import { findCitiesNamed } from '../places/cities';
import { findCountryCodes } from '../places/countries';
import type { KeywordKind } from '../tag/keyword-kinds';
import { hasKeyword, hasKind, listKeywords } from '../tag/keywords';
import { findPlaceNames } from '../tag/place-names';
import type { TaggedText } from '../tag/tag-text';
import { findNextCell, getCell } from '../text/cells';
import { getText, matchAt } from '../text/source-text';
import { findSpanAfter, findSpanBefore, listSpansIn, overlapsAny, type Span } from '../text/spans';
import { findAddressAfter } from './addresses';
import { listNameSpans, type NameSource } from './hotel-name-spans';
import { scoreWording } from './hotel-name-wording';
import { readValue } from './labelled-values';

export interface HotelName extends Span {
  name: string;
  /** `name` in lower case. */
  key: string;
  /** The unlabelled address that follows the name. */
  address: string | undefined;
  isBeforeAddress: boolean;
  score: number;
}

interface NameMention extends HotelName {
  sourceScore: number;
  /** The part of `score` for its source and wording. */
  ownScore: number;
}

const SOURCE_SCORES: [NameSource, number][] = [
  ['enclosed', 6],
  ['labelled', 5],
  ['introduced', 2.5],
  ['cell', 0],
  ['sender', 0],
  ['embedded', -0.5],
];
const CONTEXT_SCORES = {
  beforeAddress: 3.5,
  beforeHost: 3.5,
  starRating: 3.5,
  sender: 1.5,
  repetition: 1,
  heading: 1.5,
  beforeStay: 1.5,
  city: 1,
};
const STAR_RATING = /[ \t]?(?:[1-5] ?[*★]|[*★]{3,5}(?![*\d]| \d{4})|★)/y;
/** An agency's invoice has the city before it, and the property on the next line. */
const GDS_CHECK_OUT = /\tout-\d/y;
const MIN_OWN_SCORE = -1;
const MIN_SCORE = 2.5;
const MAX_REPETITION_COUNT = 2;
/** The subject and the first lines of the body. */
const HEADING_LINE_COUNT = 4;
const MAX_PERSON_LABEL_GAP = 3;

function listOccurrences({ text }: TaggedText, key: string): number[] {
  const offsets: number[] = [];
  let offset = text.indexOf(key);
  while (offset >= 0 && offsets.length <= MAX_REPETITION_COUNT) {
    offsets.push(offset);
    offset = text.indexOf(key, offset + 1);
  }
  return offsets;
}

export function followsPersonLabel(tagged: TaggedText, offset: number): boolean {
  const label = findSpanBefore(listKeywords(tagged, 'person'), offset);
  if (!label || offset - label.end > MAX_PERSON_LABEL_GAP) return false;
  // In "DOE/JANE MS", the title ends the name.
  return !/\p{L}\/\p{L}/u.test(getText(tagged, { ...getCell(tagged, label), end: label.start }));
}

function precedesAddressLabel(tagged: TaggedText, span: Span): boolean {
  const next = findSpanAfter(tagged.keywords, span.end);
  return next !== undefined && hasKind(next, 'address') && next.start - getCell(tagged, span).end <= 2;
}

function precedesCellWith(tagged: TaggedText, span: Span, ...kinds: KeywordKind[]): boolean {
  const nextCell = findNextCell(tagged, span);
  return (
    nextCell !== undefined &&
    listSpansIn(tagged.keywords, nextCell).some((keyword) => hasKind(keyword, ...kinds))
  );
}

function readName(
  tagged: TaggedText,
  span: Span,
  sourceScore: number,
  transport: Span[],
): NameMention | undefined {
  const wordingScore = sourceScore + scoreWording(tagged, span);
  // A private home has a description as its name.
  const isBeforeHost =
    wordingScore > -Infinity && hasKeyword(tagged, 'host') && precedesCellWith(tagged, span, 'host');
  const ownScore = isBeforeHost ? Math.max(wordingScore, MIN_OWN_SCORE) : wordingScore;
  if (ownScore < MIN_OWN_SCORE || matchAt(tagged, GDS_CHECK_OUT, span.end)) return undefined;
  const name = readValue(tagged, span);
  const key = name.toLowerCase();
  const address = findAddressAfter(tagged, span, transport);
  const isBeforeAddress = address !== undefined || precedesAddressLabel(tagged, span);
  const score =
    ownScore +
    (isBeforeAddress ? CONTEXT_SCORES.beforeAddress : 0) +
    (isBeforeHost ? CONTEXT_SCORES.beforeHost : 0) +
    (matchAt(tagged, STAR_RATING, span.end) ? CONTEXT_SCORES.starRating : 0) +
    (tagged.senderName?.toLowerCase().includes(key) && key.includes(' ') ? CONTEXT_SCORES.sender : 0);
  const { start, end, line } = span;
  return { start, end, line, name, key, address, isBeforeAddress, score, sourceScore, ownScore };
}

/** Adds the score for further occurrences of `mention`. Undefined if one of them shows that it names a person. */
function applyOccurrences(tagged: TaggedText, mention: NameMention): HotelName | undefined {
  const { key, score, sourceScore, ownScore } = mention;
  const occurrences = listOccurrences(tagged, key);
  if (ownScore <= 0 && occurrences.some((offset) => followsPersonLabel(tagged, offset))) return undefined;
  const repetitionCount = sourceScore > 0 || key.includes(' ') ? Math.max(occurrences.length - 1, 0) : 0;
  return { ...mention, score: score + repetitionCount * CONTEXT_SCORES.repetition };
}

/** A name without other evidence heads the mail, stands directly above the room, code or dates, or has a city. */
function scorePosition(tagged: TaggedText, name: HotelName, periods: Span[]): number {
  const words = listSpansIn(tagged.words, name);
  if (words.length < 2 || /\d/.test(name.key)) return 0;
  const nextCell = findNextCell(tagged, name);
  const isBeforeStay =
    precedesCellWith(tagged, name, 'hotel', 'nights', 'code', 'otherCode') ||
    (nextCell && overlapsAny(periods, nextCell));
  return (
    (name.line < HEADING_LINE_COUNT ? CONTEXT_SCORES.heading : 0) +
    (isBeforeStay ? CONTEXT_SCORES.beforeStay : 0) +
    (findPlaceNames(tagged, words, findCitiesNamed).length > 0 ? CONTEXT_SCORES.city : 0)
  );
}

function isConvincingName({ key, score }: HotelName): boolean {
  return (
    score >= MIN_SCORE &&
    findCitiesNamed(key.replace(/,.*/, '')).length === 0 &&
    findCountryCodes(key).length === 0
  );
}

function listMentions(tagged: TaggedText, periods: Span[], transport: Span[]): NameMention[] {
  const spans = listNameSpans(tagged, periods, transport);
  return SOURCE_SCORES.flatMap(([source, score]) =>
    compact(
      spans[source].map(
        (span) => span && !overlapsAny(transport, span) && readName(tagged, span, score, transport),
      ),
    ),
  );
}

function listCandidates(tagged: TaggedText, mentions: NameMention[]): HotelName[] {
  const names = compact(mentions.map((mention) => applyOccurrences(tagged, mention)));
  // The first part of an address is followed by an address too.
  const addresses = compact(names.map(({ address }) => address?.toLowerCase()));
  return names.filter(
    ({ key, address, score }) =>
      !address ||
      score > CONTEXT_SCORES.beforeAddress ||
      !addresses.some((other) => other.startsWith(`${key},`)),
  );
}

/** The mentions that are convincing as the name of a property. Their position counts only if none is without it. */
export function findHotelNames(tagged: TaggedText, periods: Span[], transport: Span[]): HotelName[] {
  const mentions = listMentions(tagged, periods, transport);
  const strongMentions = mentions.filter(
    ({ score }) => score + MAX_REPETITION_COUNT * CONTEXT_SCORES.repetition >= MIN_SCORE,
  );
  const names = listCandidates(tagged, strongMentions).filter(isConvincingName);
  if (names.length > 0) return names;
  return listCandidates(tagged, mentions)
    .map((name) => ({ ...name, score: name.score + scorePosition(tagged, name, periods) }))
    .filter(isConvincingName);
}
