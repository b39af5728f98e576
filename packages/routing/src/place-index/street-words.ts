import { splitSearchTerms } from '@business-travel/domain/text';

/** Each abbreviation, followed by the words that it stands for. */
const SYNONYM_GROUPS = [
  'st street saint',
  'str strasse',
  'av ave avda avenue avenida',
  'bd blvd bv bvar boulevard bulevar',
  'rd road',
  'dr drive doctor',
  'ln lane',
  'sq square',
  'pl place plaza platz',
  'gral general',
  'n north',
  's south',
  'e east',
  'w west',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
].map((group) => group.split(' '));

const ABBREVIATIONS = new Map(SYNONYM_GROUPS.flatMap((words) => words.map((word) => [word, words[0]])));

export function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? word.replace(/strasse$/, 'str');
}

/** "Avenida 18 de Julio" and "Av. 18 de julio" both become "av 18 de julio". */
export function abbreviateText(text: string): string {
  return splitSearchTerms(text).map(abbreviateWord).join(' ');
}

export function normalizeHouseNumber(houseNumber: string): string {
  return splitSearchTerms(houseNumber).join('');
}
