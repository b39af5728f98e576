import { minBy } from 'es-toolkit';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { isNameWord } from '../tag/word-classes';
import { getCell } from '../text/cells';
import { getTextBetween } from '../text/source-text';
import { findSpanAfter, findSpanBefore, getDistance, listSpansBetween, type Span } from '../text/spans';
import { findLabelledValue, readValue } from './labelled-values';
import { findNameAfter } from './proper-names';

/** "National" is a brand on its own, and not in "national holidays" or "Washington National". */
function standsAlone(tagged: TaggedText, brand: Span): boolean {
  const [before, after] = [findSpanBefore(tagged.words, brand.start), findSpanAfter(tagged.words, brand.end)];
  return (
    !(before && isNameWord(before) && getTextBetween(tagged, before, brand) === ' ') &&
    !(after && isNameWord(after) && getTextBetween(tagged, brand, after) === ' ')
  );
}

/** A labelled company comes first, then a known brand, then a name in a sentence. */
export function findCompany(tagged: TaggedText, period: Span): string | undefined {
  const labels = listKeywords(tagged, 'company');
  const candidateGroups = [
    labels.flatMap((label) => findLabelledValue(tagged, label) ?? []),
    listKeywords(tagged, 'rentalBrand'),
    listKeywords(tagged, 'ambiguousRentalBrand').filter((brand) => standsAlone(tagged, brand)),
    [...labels, ...listKeywords(tagged, 'nameIntro')].flatMap((label) => findNameAfter(tagged, label) ?? []),
  ];
  const company = candidateGroups
    .map((spans) => minBy(spans, (span) => getDistance(span, period)))
    .find(Boolean);
  return company && readValue(tagged, company);
}

/** A cell such as "Apex Car Rentals". An offer can have this form too, so it is no evidence of a rental. */
export function findCompanyBySuffix(tagged: TaggedText): string | undefined {
  const [company] = listKeywords(tagged, 'companySuffix').flatMap((suffix) => {
    const cell = getCell(tagged, suffix);
    const words = suffix.end === cell.end ? listSpansBetween(tagged.words, cell.start, suffix.start) : [];
    return words.length > 0 && words.every(isNameWord) ? cell : [];
  });
  return company && readValue(tagged, company);
}
