import { minBy } from 'es-toolkit';
import { getTimePart } from '../parsed-segment';
import { findStationCities } from '../resolve/cities';
import { getCell, listCells } from '../tag/cells';
import type { CodeTag } from '../tag/codes';
import {
  filterKeywords,
  FUNCTION_WORD_KINDS,
  hasKind,
  NAME_PART_KINDS,
  type KeywordKind,
} from '../tag/keywords';
import {
  findSpanAfter,
  getDistance,
  getText,
  isLowerCase,
  joinSpans,
  listSpansBetween,
  listSpansNear,
  overlapsAny,
  type Span,
} from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';
import { findAddressAfter } from './addresses';
import type { Booking } from './booking';
import { findDateRanges } from './date-ranges';
import { findPhoneNumber, MAX_DETAIL_DISTANCE } from './details';
import { findLabelledValue, readValue } from './labelled-values';
import { findLabelledPeriods, type Period } from './periods';
import { findNameAfter, findNameAround } from './proper-names';

const MAX_SECTION_LINE_COUNT = 4;
const MAX_DESK_NAME_LENGTH = 120;

/** "Budget" and "National" are ordinary words too, so they count only with a capital and in the absence of other brands. */
function findCompany(tagged: TaggedText, period: Period): string | undefined {
  const candidateGroups = [
    filterKeywords(tagged.keywords, 'company').flatMap((label) => findLabelledValue(tagged, label) ?? []),
    filterKeywords(tagged.keywords, 'rentalBrand'),
    filterKeywords(tagged.keywords, 'ambiguousRentalBrand'),
    filterKeywords(tagged.keywords, 'company', 'nameIntro').map((label) => findNameAfter(tagged, label)),
  ];
  const company = candidateGroups
    .map((spans) => spans.filter((span) => span.end > span.start && !isLowerCase(tagged, span)))
    .map((spans) => minBy(spans, (span) => getDistance(span, period)))
    .find(Boolean);
  return company && readValue(tagged, company);
}

/** A cell such as "Apex Car Rentals". An offer can have this form too, so it is no evidence of a rental. */
function findCompanyBySuffix(tagged: TaggedText): string | undefined {
  const [company] = filterKeywords(tagged.keywords, 'companySuffix').flatMap((suffix) => {
    const cell = getCell(tagged, suffix);
    const { start } = findNameAround(tagged, suffix);
    return start === cell.start && start < suffix.start && suffix.end === cell.end ? cell : [];
  });
  return company && readValue(tagged, company);
}

/** The part of `cell` that remains without its label, date and time. */
function findFreeText(tagged: TaggedText, cell: Span): Span[] {
  const boundaries = [tagged.dates, tagged.times].flatMap((spans: Span[]) =>
    listSpansBetween(spans, cell.start, cell.end),
  );
  const labels = listSpansBetween(tagged.keywords, cell.start, cell.end).filter(
    (keyword) =>
      !hasKind(keyword, ...NAME_PART_KINDS) &&
      !(hasKind(keyword, ...FUNCTION_WORD_KINDS) && /^\p{Lu}\p{Ll}/u.test(getText(tagged, keyword))),
  );
  const words = listSpansBetween(tagged.words, cell.start, cell.end).filter(
    (word) => ![labels, tagged.dates, tagged.times].some((spans) => overlapsAny(spans, word)),
  );
  const first = words.find(({ end }) => tagged.text.charAt(end) !== ':');
  if (!first) return [];
  const end = Math.min(
    cell.end,
    ...boundaries.map(({ start }) => start).filter((start) => start > first.start),
  );
  const span = joinSpans(words.filter((word) => word.start >= first.start && word.end <= end));
  if (!/\p{L}{2}/u.test(getText(tagged, span)) || span.end - span.start > MAX_DESK_NAME_LENGTH) return [];
  return [{ ...span, end: tagged.text.charAt(span.end) === ')' ? span.end + 1 : span.end }];
}

/** The first text after a label of `role` that names a known place, or else the value of its "location" label. */
function findDesk(
  tagged: TaggedText,
  period: Period,
  role: KeywordKind,
  otherRole: KeywordKind,
): Span | undefined {
  const keywords = listSpansNear(tagged.keywords, period, MAX_DETAIL_DISTANCE);
  const labels = filterKeywords(keywords, role);
  const labelledValues = labels
    .flatMap((label) => findLabelledValue(tagged, label) ?? [])
    .flatMap((value) => findFreeText(tagged, value));
  const followingValues = labels.flatMap((label) => {
    const end = findSpanAfter(filterKeywords(keywords, otherRole), label.end)?.start ?? Infinity;
    return tagged.lines
      .slice(label.line, label.line + MAX_SECTION_LINE_COUNT)
      .flatMap((line) =>
        listCells(tagged, {
          ...line,
          start: Math.max(line.start, label.end),
          end: Math.min(line.end, end, label.end + MAX_DETAIL_DISTANCE),
        }),
      )
      .flatMap((cell) => findFreeText(tagged, cell));
  });
  return (
    [...labelledValues, ...followingValues].find(
      (span) => findStationCities(getText(tagged, span)).length > 0,
    ) ?? labelledValues[0]
  );
}

/** A range of two dates with times, in a text that is mostly about a rental. */
function findUnlabelledPeriods(tagged: TaggedText): Period[] {
  const otherTopics = filterKeywords(tagged.keywords, 'flight', 'train', 'hotel', 'nights', 'otherTopic');
  if (filterKeywords(tagged.keywords, 'car', 'rentalBrand').length <= otherTopics.length + 1) return [];
  return findDateRanges(tagged, tagged.dates)
    .filter(({ startLocal }) => getTimePart(startLocal))
    .slice(0, 1);
}

export function assembleCars(tagged: TaggedText, codes: CodeTag[]): Booking[] {
  if (filterKeywords(tagged.keywords, 'car', 'rentalBrand').length === 0) return [];
  // French and Japanese rentals start with a "departure", which in any other mail belongs to a journey.
  const hasOtherLabels = filterKeywords(tagged.keywords, 'pickUp', 'flight', 'train').length > 0;
  const startRole = hasOtherLabels ? 'pickUp' : 'departure';
  const periods = findLabelledPeriods(tagged, startRole, 'dropOff');
  return (periods.length > 0 ? periods : findUnlabelledPeriods(tagged)).flatMap((period) => {
    const name = findCompany(tagged, period);
    // An offer at the end of a flight confirmation has dates and a code too.
    if ([name, codes[0], getTimePart(period.startLocal)].filter(Boolean).length < 2) return [];
    const pickUpDesk =
      findDesk(tagged, period, startRole, 'dropOff') ?? findDesk(tagged, period, 'address', 'dropOff');
    const dropOffDesk = findDesk(tagged, period, 'dropOff', startRole);
    return {
      ...period,
      score: [name, pickUpDesk, dropOffDesk, period].filter(Boolean).length,
      segment: {
        type: 'car',
        name: name ?? findCompanyBySuffix(tagged),
        depStation: pickUpDesk && readValue(tagged, pickUpDesk),
        arrStation: dropOffDesk && readValue(tagged, dropOffDesk),
        startLocal: period.startLocal,
        endLocal: period.endLocal,
        address: pickUpDesk && findAddressAfter(tagged, pickUpDesk),
        phoneNumber: findPhoneNumber(tagged, period.start, period.end + MAX_DETAIL_DISTANCE),
      },
    };
  });
}
