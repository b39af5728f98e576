import { once, sumBy, uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import ar from '../../data/keywords/ar.json' with { type: 'json' };
import brands from '../../data/keywords/brands.json' with { type: 'json' };
import de from '../../data/keywords/de.json' with { type: 'json' };
import en from '../../data/keywords/en.json' with { type: 'json' };
import es from '../../data/keywords/es.json' with { type: 'json' };
import fr from '../../data/keywords/fr.json' with { type: 'json' };
import it from '../../data/keywords/it.json' with { type: 'json' };
import ja from '../../data/keywords/ja.json' with { type: 'json' };
import ko from '../../data/keywords/ko.json' with { type: 'json' };
import nl from '../../data/keywords/nl.json' with { type: 'json' };
import pl from '../../data/keywords/pl.json' with { type: 'json' };
import pt from '../../data/keywords/pt.json' with { type: 'json' };
import ru from '../../data/keywords/ru.json' with { type: 'json' };
import sv from '../../data/keywords/sv.json' with { type: 'json' };
import zh from '../../data/keywords/zh.json' with { type: 'json' };
import type { SourceText } from './spans';
import { createPhraseIndex, findPhrases, type Phrase, type Word } from './words';

const TOPIC_KINDS = [
  'flight',
  'train',
  'railDetail',
  'journey',
  'hotel',
  'car',
  'airportService',
  'otherTopic',
] as const;
/** Timetable marks, which count only directly beside a time. */
const TIMETABLE_KINDS = ['departsAt', 'arrivesAt'] as const;
/** What a date, time or place stands for. `unrelated` covers durations, deadlines and issue dates. */
export const ROLES = [
  'departure',
  'arrival',
  'checkIn',
  'checkOut',
  'pickUp',
  'dropOff',
  'unrelated',
] as const;
export const CODE_KINDS = ['airlineCode', 'hotelCode', 'code', 'otherCode', 'ticketNumber'] as const;
/** `field` is any other label, which is therefore no name. */
const LABEL_KINDS = [
  'hotelName',
  'nameIntro',
  'nameOutro',
  'company',
  'companySuffix',
  'nights',
  'seat',
  'terminal',
  'operatedBy',
  'address',
  'phone',
  'total',
  'field',
] as const;
export const NAME_PART_KINDS = [
  'lodging',
  'station',
  'stationHint',
  'rentalBrand',
  'ambiguousRentalBrand',
] as const;
export const FUNCTION_WORD_KINDS = ['from', 'to', 'connector', 'condition'] as const;
const STATUS_KINDS = [
  'cancellation',
  'cancellationTopic',
  'terms',
  'advertisement',
  'cancelledStatus',
  'change',
  'previous',
  'replacement',
] as const;

const KeywordKindSchema = v.picklist([
  ...TOPIC_KINDS,
  ...TIMETABLE_KINDS,
  ...ROLES,
  ...CODE_KINDS,
  ...LABEL_KINDS,
  ...NAME_PART_KINDS,
  ...FUNCTION_WORD_KINDS,
  ...STATUS_KINDS,
]);
export type KeywordKind = v.InferOutput<typeof KeywordKindSchema>;
export type Role = (typeof ROLES)[number];
export type Keyword = Phrase<KeywordKind>;

const LISTS = { en, de, fr, es, it, pt, nl, sv, pl, ru, ja, ko, zh, ar, brands };
/** English occurs in mail of any language, and the other scripts cannot be mistaken for it. */
const UNIVERSAL_LISTS = ['en', 'brands', 'ru', 'ja', 'ko', 'zh', 'ar'];
const MIN_LANGUAGE_SPECIFIC_LENGTH = 4;
const MIN_EVIDENCE_LENGTH = 7;

const getKeywordIndex = once(() =>
  createPhraseIndex(
    Object.entries(LISTS).flatMap(([list, phrasesByKind]) =>
      Object.entries<string>(phrasesByKind).map(
        ([kind, phrases]) => [{ list, kind: v.parse(KeywordKindSchema, kind) }, phrases] as const,
      ),
    ),
  ),
);

/** "New" heads a row of a change mail, but not in "New York". */
function isPartOfPhrase({ text }: SourceText, keyword: Keyword): boolean {
  return (
    hasKind(keyword, 'previous', 'replacement') &&
    /^\p{LC}+[ -]\p{L}$/u.test(text.slice(keyword.start, keyword.end + 2))
  );
}

/** Applies every language that the text shows evidence of, so that "lot" means a flight in Polish mail only. */
export function findKeywords(source: SourceText, words: Word[]): Keyword[] {
  const phrases = findPhrases(source, words, getKeywordIndex());
  const languageSpecificPhrases = uniqBy(phrases, ({ values }) => values).filter(
    ({ start, end, values }) =>
      end - start >= MIN_LANGUAGE_SPECIFIC_LENGTH && values.every(({ list }) => list !== 'en'),
  );
  const activeLists = Object.keys(LISTS).filter((name) => {
    const evidence = languageSpecificPhrases.filter(({ values }) => values.some(({ list }) => list === name));
    return (
      UNIVERSAL_LISTS.includes(name) ||
      sumBy(evidence, ({ start, end }) => end - start) >= MIN_EVIDENCE_LENGTH
    );
  });
  return phrases
    .map(({ start, end, line, values }) => ({
      start,
      end,
      line,
      values: values.filter(({ list }) => activeLists.includes(list)).map(({ kind }) => kind),
    }))
    .filter((keyword) => keyword.values.length > 0 && !isPartOfPhrase(source, keyword));
}

export function hasKind(keyword: Keyword, ...kinds: KeywordKind[]): boolean {
  return keyword.values.some((kind) => kinds.includes(kind));
}

export function filterKeywords(keywords: Keyword[], ...kinds: KeywordKind[]): Keyword[] {
  return keywords.filter(({ values }) => values.some((kind) => kinds.includes(kind)));
}
