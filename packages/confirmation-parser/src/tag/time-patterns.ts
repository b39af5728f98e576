import { LETTER } from '../text/words';

const PREFIX = '(?<=(?<prefix>(?:午前|午後|上午|下午|中午|晚上|凌晨|早上|오전|오후) ?)|)';
/** In "09:00 am 12.04.", "am" is German. */
const AM_PM = String.raw`(?:p\.? ?m|a\.? ?m(?! \d\d?\.))\b\.?`;
const MERIDIEM = String.raw`(?<suffix>[ \t]?${AM_PM}|\n[ap]m(?=(?: [a-z]{3})?(?:[\t\n]|$))|[ap]\b| ?(?:صباح|مساء|ظهر|عصر)[\u0627\u064b]{0,2}| ?[صم](?![${LETTER}]))`;
const UNIT_OR_ZONE = String.raw`(?: ?(?:h|hrs|hs|uhr|uur|[cew]es?t|[cemp][ds]t|bst|gmt|jst|msk|lt)(?![${LETTER}]))`;
const HOUR = String.raw`(?<hour>\d\d?)`;
const MINUTE = String.raw`(?<minute>[0-5]\d)(?!\d)`;
const NOT_AN_OFFSET = String.raw`(?<!\+|(?:gmt|utc) ?-|t[\d:.]{5,12}-)`;
const CURRENCY = '(?:eur|usd|gbp|chf|sek|pln|rub)';
export const AFTERNOON = /p|午後|下午|中午|晚上|오후|^ ?م|ظهر|عصر/;

/** The pattern is tried where a number starts. */
function createPattern(source: string): RegExp {
  return new RegExp(source, 'y');
}

export const COLON_TIME = createPattern(
  String.raw`(?=\d\d?:)${PREFIX}${NOT_AN_OFFSET}${HOUR}:${MINUTE}(?::\d\d)?${MERIDIEM}?${UNIT_OR_ZONE}?`,
);
/** What `WORDED_TIMES`, `LETTER_TIME` and `BARE_TIME` start with. */
export const OTHER_TIME_START = /\d\d?(?:\.?[0-5]\d| ?[aphu時时点시])/y;

export const WORDED_TIMES = [
  String.raw`${PREFIX}${HOUR}[時时点시](?![間间간])(?: ?(?<minute>\d\d?)[分분]?)?`,
  String.raw`(?<![a-z])${HOUR}(?:\.?${MINUTE})?(?:(?<suffix> ?${AM_PM})| ?(?:uhr|uur)\b|(?<=\d\.?\d\d) ?hrs\b|(?<=\d{4})h\b)`,
  String.raw`(?<=\b(?:kl\.?|ore|godz\.) ?)(?<hour>\d\d?)\.${MINUTE}`,
  String.raw`(?<=\d,? às? )(?<hour>\d\d?) ?h\b(?! ?\d)`,
].map(createPattern);
/** "17h50" is a time in French and Portuguese, and a duration elsewhere. */
export const LETTER_TIME = createPattern(
  String.raw`(?<![a-z])${HOUR} ?[hu] ?${MINUTE}(?! ?m(?:ins?|n)?(?![${LETTER}])|[a-z])`,
);
/** "0930" and "09.30" are times only in context. */
export const BARE_TIME = createPattern(
  String.raw`(?<=\s|up-|\s\d\d\.?\d\d[-–/]|\d[a-z]{3}(?:\d\d)?/)(?<!(?:[€$£]|${CURRENCY})\s)(?<hour>\d\d|\d(?=\.|\d\d[ap]))\.?${MINUTE}(?:(?<suffix>[ap])|(?<=1200)n)?(?=[,)]?\s|$|\(|\+\d|[-–/]\d\d\.?\d\d(?![\d-]))(?! ?(?:[€$£%]|${CURRENCY}))`,
);
/** "605P", "HK1 0800", "PICK UP-0800", two columns of four digits, "07.25", "at 9.30", and "19.30" starting a cell. */
export const CLEAR_BARE_TIMES = [
  /\d{3,4}[apn]/y,
  /(?<=\b[hkt]k\d\s|up-|\btime:\s)/y,
  /(?<=\t)\d{4}\t[0-2]\d[0-5]\d(?![^\t\n+])/y,
  /0\d\./y,
  /(?<= (?:at|um|ab|an|à|om|alle|в) )\d\d?\./y,
  /(?<=[\t\n])(?:\d\d\.\d\d(?:[\t\n–-]|$| [\p{L}–>→-])|\d\.\d\d ?[–→-] ?\d\d?\.\d\d)/uy,
];
export const NOON = /\b(?:12(?:[:.]00)? ?)?(?:noon|midday)\b/g;
