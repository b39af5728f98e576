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
export const CODE_KINDS = ['airlineCode', 'supplierCode', 'code', 'otherCode', 'ticketNumber'] as const;
/** These can be part of a proper name. */
export const NAME_PART_KINDS = [
  'lodging',
  'airport',
  'station',
  'stationHint',
  'rentalBrand',
  'ambiguousRentalBrand',
] as const;
export const FUNCTION_WORD_KINDS = ['from', 'to', 'connector', 'condition'] as const;

/** A detail is a label that only this kind of booking has, such as the licence plate for parking. */
const TOPIC_KINDS = [
  'flight',
  'flightDetail',
  'train',
  'railDetail',
  'journey',
  'hotel',
  'car',
  'airportService',
  'airportServiceDetail',
  'otherTopic',
] as const;
/** Timetable marks, which count only directly beside a time. */
const TIMETABLE_KINDS = ['departsAt', 'arrivesAt'] as const;
/** `field` is any other label, which is therefore no name. */
const LABEL_KINDS = [
  'hotelName',
  'nameIntro',
  'nameOutro',
  'predicate',
  'company',
  'companySuffix',
  'sameDesk',
  'host',
  'person',
  'signOff',
  'account',
  'nights',
  'nightsOf',
  'seat',
  'terminal',
  'operatedBy',
  'direction',
  'address',
  'phone',
  'total',
  'field',
] as const;
const STATUS_KINDS = ['terms', 'advertisement', 'cancelledStatus', 'previous', 'replacement'] as const;

export const KEYWORD_KINDS = [
  ...ROLES,
  ...CODE_KINDS,
  ...NAME_PART_KINDS,
  ...FUNCTION_WORD_KINDS,
  ...TOPIC_KINDS,
  ...TIMETABLE_KINDS,
  ...LABEL_KINDS,
  ...STATUS_KINDS,
] as const;

export type KeywordKind = (typeof KEYWORD_KINDS)[number];
export type Role = (typeof ROLES)[number];
export type CodeKind = (typeof CODE_KINDS)[number];
