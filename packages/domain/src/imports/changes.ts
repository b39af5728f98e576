import { isEqual } from 'es-toolkit';
import { normalizeSearchText } from '../text';
import type { SegmentDraft } from '../trips';

/** In the order in which a review lists them. */
const FIELD_READERS = {
  status: (draft) => [draft.isCancelled],
  flightNumber: (draft) => [draft.carrierCode, draft.flightNumber],
  title: (draft) => [draft.title],
  start: ({ start }) => [start.date, start.time],
  end: ({ end }) => [end.date, end.time],
  startPlace: ({ start }) => [start.airportCode ?? start.name, start.address, start.city?.name],
  endPlace: ({ end }) => [end.airportCode ?? end.name, end.address, end.city?.name],
  startTerminal: ({ start }) => [start.terminal],
  endTerminal: ({ end }) => [end.terminal],
  operator: (draft) => [draft.operatingCarrierCode, draft.operatingFlightNumber],
  seat: (draft) => [draft.seat],
  confirmationCode: (draft) => [draft.confirmationCode],
  phoneNumber: (draft) => [draft.phoneNumber],
  price: (draft) => [draft.priceMinorUnits, draft.priceCurrency],
  notes: (draft) => [draft.notes],
} satisfies Record<string, (draft: SegmentDraft) => unknown[]>;

export type ChangedField = keyof typeof FIELD_READERS;

function readComparableValues(draft: SegmentDraft, field: ChangedField): unknown[] {
  return FIELD_READERS[field](draft).map((value) =>
    typeof value === 'string' ? normalizeSearchText(value) : value,
  );
}

/** Ignores differences in letter case, accents and punctuation. */
export function listChangedFields(previous: SegmentDraft, current: SegmentDraft): ChangedField[] {
  return (Object.keys(FIELD_READERS) as ChangedField[]).filter(
    (field) => !isEqual(readComparableValues(previous, field), readComparableValues(current, field)),
  );
}
