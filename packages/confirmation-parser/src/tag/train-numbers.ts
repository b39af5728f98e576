import { filterKeywords } from './keywords';
import { createSpan, overlapsAny, removeOverlaps, type Span } from './spans';
import type { TaggedText } from './tag-text';

export interface TrainTag extends Span {
  name: string;
}

const CATEGORIES =
  'ICE|IC|ECE?|EN|NJ|RJX?|RE|RB|IRE?|CNL|TGV(?: INOUI| Lyria)?|TER|OUIGO|Intercit(?:y|és)|Eurostar|Thalys|Railjet|AVE|AVLO|Alvia|Avant|iryo|Frecci(?:arossa|argento|abianca)|Regionale(?: Veloce)?|Italo|EIP|EIC|TLK|Snabbtåg|Acela|KTX|SRT|ITX|Сапсан|のぞみ|ひかり|こだま|はやぶさ|かがやき|さくら|みずほ';
const CATEGORY_AND_NUMBER = new RegExp(
  String.raw`(?<![A-Z\d])(?:(?:${CATEGORIES})[ \t]?\d{1,5}(?![A-Z\d:])号?|[GDCZTK]\d{1,4}(?=次))`,
  'gi',
);
const NUMBER_AFTER_LABEL =
  /^([\s:#.°]{0,3}(?:n[or°]\.? ?)?)((?:\p{Lu}{1,4} ?)?\d{2,5}[А-Я]{0,2})(?![\d:A-Za-z]|[./]\d)/iu;

export function findTrainTags(tagged: TaggedText): TrainTag[] {
  const categorized = Array.from(tagged.text.matchAll(CATEGORY_AND_NUMBER), ({ 0: name, index }) => ({
    name,
    index,
  }));
  const labelled = filterKeywords(tagged.keywords, 'train').flatMap(({ end }) => {
    const [, gap = '', name] = NUMBER_AFTER_LABEL.exec(tagged.text.slice(end, end + 24)) ?? [];
    return name ? { name, index: end + gap.length } : [];
  });
  const tags = [...categorized, ...labelled].map(({ name, index }) => ({
    ...createSpan(tagged, index, name.length),
    name: name.replace('\t', ' '),
  }));
  return removeOverlaps(
    tags.filter((tag) => !overlapsAny(tagged.dates, tag) && !overlapsAny(tagged.times, tag)),
  );
}
