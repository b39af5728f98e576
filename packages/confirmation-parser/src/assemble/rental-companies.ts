import { minBy } from 'es-toolkit';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { isNameWord } from '../tag/word-classes';
import { getText, getTextBetween } from '../text/source-text';
import { findSpanAfter, findSpanBefore, getDistance, type Span } from '../text/spans';
import { findLabelledValue, readValue } from './labelled-values';
import { findNameAfter, findNameAround } from './proper-names';
import { listSenderMentions } from './sender-mentions';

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
    labels
      .flatMap((label) => findLabelledValue(tagged, label) ?? [])
      .filter((value) => !/\d{3}/.test(getText(tagged, value))),
    listKeywords(tagged, 'rentalBrand'),
    listKeywords(tagged, 'ambiguousRentalBrand').filter((brand) => standsAlone(tagged, brand)),
    [...labels, ...listKeywords(tagged, 'nameIntro')].flatMap((label) => findNameAfter(tagged, label) ?? []),
  ];
  const company = candidateGroups
    .map((spans) => minBy(spans, (span) => getDistance(span, period)))
    .find(Boolean);
  return company && readValue(tagged, company);
}

function findCompanyBySuffix(tagged: TaggedText): Span | undefined {
  return listKeywords(tagged, 'companySuffix')
    .map((suffix) => {
      const name = findNameAround(tagged, suffix);
      return name && name.start < suffix.start ? { ...name, end: suffix.end } : undefined;
    })
    .find(Boolean);
}

/** "Apex Car Rentals", or else the sender. An offer has these too, so they are no evidence of a rental. */
export function findUnlabelledCompany(tagged: TaggedText): string | undefined {
  const company = findCompanyBySuffix(tagged) ?? listSenderMentions(tagged)[0];
  return company && readValue(tagged, company);
}
