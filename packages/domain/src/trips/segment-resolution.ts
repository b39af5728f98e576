import type { City, Location } from '../places';
import { getZonedTime, resolveLocalTime, type IsoTime, type ZonedTime } from '../time';
import { pickBookingDetails, type SegmentContent, type SegmentType } from './segment';
import type { DraftEndpoint, SegmentDraft } from './segment-draft';

export type DraftField =
  | 'title'
  | 'flightNumber'
  | 'startName'
  | 'startCity'
  | 'startDate'
  | 'startTime'
  | 'endName'
  | 'endCity'
  | 'endDate'
  | 'endTime';

export interface DraftIssue {
  field: DraftField;
  code: 'required' | 'endBeforeStart';
}

export type DraftResolution =
  { content: SegmentContent; issues: [] } | { content: null; issues: DraftIssue[] };

/** Confirmations often state hotel dates without times. */
const DEFAULT_CHECK_IN_TIME: IsoTime = '15:00';
const DEFAULT_CHECK_OUT_TIME: IsoTime = '11:00';

const REQUIRED_FIELDS: Record<SegmentType, DraftField[]> = {
  flight: ['flightNumber', 'startCity', 'startDate', 'startTime', 'endCity'],
  rail: ['startName', 'startCity', 'startDate', 'startTime', 'endName', 'endCity'],
  hotel: ['title', 'startCity', 'startDate', 'endDate'],
  car: ['title', 'startCity', 'startDate', 'startTime'],
  meeting: ['title', 'startCity', 'startDate', 'startTime'],
  activity: ['title', 'startCity', 'startDate', 'startTime'],
};

function applyDefaultTimes(draft: SegmentDraft): SegmentDraft {
  if (draft.type !== 'hotel') return draft;
  return {
    ...draft,
    start: { ...draft.start, time: draft.start.time ?? DEFAULT_CHECK_IN_TIME },
    end: { ...draft.end, time: draft.end.time ?? DEFAULT_CHECK_OUT_TIME },
  };
}

function listMissingFields({
  type,
  title,
  carrierCode,
  flightNumber,
  start,
  end,
}: SegmentDraft): DraftField[] {
  const values: Record<DraftField, unknown> = {
    title,
    flightNumber: carrierCode && flightNumber,
    startName: start.name,
    startCity: type === 'flight' ? start.airportCode && start.city : start.city,
    startDate: start.date,
    startTime: start.time,
    endName: end.name,
    endCity: type === 'flight' ? end.airportCode && end.city : end.city,
    endDate: end.date,
    endTime: end.time,
  };
  const requiredFields: DraftField[] = end.date
    ? [...REQUIRED_FIELDS[type], 'endTime']
    : REQUIRED_FIELDS[type];
  return requiredFields.filter((field) => !values[field]);
}

function resolveEndpointTime({ date, time, city }: DraftEndpoint): ZonedTime | null {
  return date && time && city ? resolveLocalTime(date, time, city.timeZone) : null;
}

function toLocation({ name, address, coordinates }: DraftEndpoint, city: City): Location {
  return { name, address, coordinates, city };
}

/** Converts local times to instants. An end without a date or city takes those of the start. */
export function resolveSegmentDraft(incompleteDraft: SegmentDraft): DraftResolution {
  const draft = applyDefaultTimes(incompleteDraft);
  const { start, end } = draft;
  const missingFields = listMissingFields(draft);
  const startTime = resolveEndpointTime(start);
  if (missingFields.length > 0 || !startTime || !start.city) {
    return { content: null, issues: missingFields.map((field) => ({ field, code: 'required' })) };
  }

  const endCity = end.city ?? start.city;
  const endTime = resolveEndpointTime({ ...end, date: end.date ?? start.date, city: endCity });
  if (endTime && endTime.instant < startTime.instant) {
    return { content: null, issues: [{ field: 'endDate', code: 'endBeforeStart' }] };
  }

  const content: SegmentContent = {
    ...pickBookingDetails(draft),
    startAt: startTime.instant,
    startTimeZone: startTime.timeZone,
    startUtcOffsetMin: startTime.utcOffsetMin,
    startLocation: toLocation(start, start.city),
    endAt: endTime?.instant ?? null,
    endTimeZone: endCity.timeZone,
    endUtcOffsetMin: (endTime ?? getZonedTime(startTime.instant, endCity.timeZone)).utcOffsetMin,
    endLocation: end.city || end.name || end.address ? toLocation(end, endCity) : null,
    depAirport: start.airportCode,
    arrAirport: end.airportCode,
    depTerminal: start.terminal,
    arrTerminal: end.terminal,
  };
  return { content, issues: [] };
}
