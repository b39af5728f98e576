import { createSpan, getOriginalText, listMatchesAt, matchAt, matchesAt } from '../text/source-text';
import { findSpanAfter, removeOverlaps, type Span } from '../text/spans';
import { listKeywords } from './keywords';
import { containsDateOrTime, type TaggedText } from './tag-text';
import { listOffsetsBeforeNumbers } from './word-classes';

export interface TrainTag extends Span {
  name: string;
}

const CATEGORIES =
  'ice|ic|ece?|en(?=\\d| \\d{3}\\b)|nj|rjx?|rex?|rb|ire?|cnl|tgv(?: inoui| lyria)?|ter|ouigo|intercit(?:y|és)|eurostar|thalys|railjet|nightjet|flx|ave|avlo|alvia|avant|iryo|frecci(?:arossa|argento|abianca)|regionale(?: veloce)?|italo|eip|eic|tlk|snabbtåg|acela|ktx|srt|itx|сапсан|ласточка|のぞみ|ひかり|こだま|はやぶさ|かがやき|さくら|みずほ';
const CATEGORY_AND_NUMBER = new RegExp(
  String.raw`(?<![a-z\d'’])(?:(?:${CATEGORIES})[ \t]?\d{1,6}(?![a-z\d]|:\d)号?|[gdcztk]\d{1,4}(?=次))`,
  'y',
);
const NUMBER_AFTER_LABEL =
  /([\s:#.°]{0,3}(?:n[or°]\.? ?)?)((?:\p{Ll}{1,4} ?)?\d{2,5}[а-я]{0,2})(?![\da-z]|[:.,/]\d)/uy;
const MAX_PREFIX_LENGTH = 'regionale veloce '.length;

/** "train in 20 minutes" and "avant 30 jours" name no train. */
function startsWithCommonWord(tagged: TaggedText, train: TrainTag): boolean {
  return / \d\d?$/.test(train.name) && findSpanAfter(tagged.words, train.start)?.wordClass === 'common';
}

export function startsWithTrainCategory(tagged: TaggedText, { start }: Span): boolean {
  return matchesAt(tagged, CATEGORY_AND_NUMBER, start);
}

export function findTrainTags(tagged: TaggedText): TrainTag[] {
  const categorized = listMatchesAt(
    tagged,
    [CATEGORY_AND_NUMBER],
    listOffsetsBeforeNumbers(tagged.words, MAX_PREFIX_LENGTH),
  ).map((match) => createSpan(tagged, match.index, match[0].length));
  const labelled = listKeywords(tagged, 'train').flatMap(({ end }) => {
    const [, gap = '', number] = matchAt(tagged, NUMBER_AFTER_LABEL, end) ?? [];
    return number ? createSpan(tagged, end + gap.length, number.length) : [];
  });
  return removeOverlaps([...categorized, ...labelled])
    .map((span) => ({ ...span, name: getOriginalText(tagged, span).replace('\t', ' ') }))
    .filter((train) => !containsDateOrTime(tagged, train) && !startsWithCommonWord(tagged, train));
}
