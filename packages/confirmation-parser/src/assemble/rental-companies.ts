import { minBy } from 'es-toolkit';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { isNameWord } from '../tag/word-classes';
import { getText, getTextBetween } from '../text/source-text';
import { findSpanAfter, findSpanBefore, getDistance, joinSpans, overlapsAny, type Span } from '../text/spans';
import { findLabelledValue, readValue } from './labelled-values';
import { findNameAfter, findNameAround } from './proper-names';
import { listSenderMentions } from './sender-mentions';

/** A company usually heads its rental. */
const LATER_COMPANY_DISTANCE_FACTOR = 3;

/** "National" is a brand on its own, and not in "national holidays" or "Washington National". */
function standsAlone(tagged: TaggedText, brand: Span): boolean {
  const [before, after] = [findSpanBefore(tagged.words, brand.start), findSpanAfter(tagged.words, brand.end)];
  return (
    !(before && isNameWord(before) && getTextBetween(tagged, before, brand) === ' ') &&
    !(after && isNameWord(after) && getTextBetween(tagged, brand, after) === ' ')
  );
}

/** An unlisted name such as "Bargain" is incomplete without its "Car Rentals". */
function includeSuffix(tagged: TaggedText, company: Span): Span {
  const suffix = findSpanAfter(listKeywords(tagged, 'companySuffix'), company.end);
  const isListed = overlapsAny(tagged.keywords, company);
  return suffix && !isListed && getTextBetween(tagged, company, suffix) === ' '
    ? joinSpans(company, suffix)
    : company;
}

/** A labelled company comes first, then a known brand, then a name in a sentence. */
export function findCompany(tagged: TaggedText, period: Span): Span | undefined {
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
    .map((spans) =>
      minBy(
        spans,
        (span) => getDistance(span, period) * (span.start > period.end ? LATER_COMPANY_DISTANCE_FACTOR : 1),
      ),
    )
    .find(Boolean);
  return company && includeSuffix(tagged, company);
}

function findCompanyBySuffix(tagged: TaggedText): Span | undefined {
  return listKeywords(tagged, 'companySuffix')
    .map((suffix) => {
      const name = findNameAround(tagged, suffix);
      return name && name.start < suffix.start ? { ...name, end: suffix.end } : undefined;
    })
    .find(Boolean);
}

/** A single name at the very top of a letter or web page. */
function findLetterhead({ cellWords }: TaggedText): Span | undefined {
  const [word, ...others] = cellWords[0]?.words ?? [];
  return word?.wordClass === 'name' && others.length === 0 ? word : undefined;
}

/** "Apex Car Rentals", or else the sender or letterhead. An offer has these too, so they are no evidence of a rental. */
export function findUnlabelledCompany(tagged: TaggedText): string | undefined {
  const company = findCompanyBySuffix(tagged) ?? listSenderMentions(tagged)[0] ?? findLetterhead(tagged);
  return company && readValue(tagged, company);
}
