import { randomUUID } from 'node:crypto';
import type { City } from '@business-travel/domain/places';
import {
  createEmptyDraft,
  EMPTY_ENDPOINT,
  parseFlightDesignator,
  resolveSegmentDraft,
  setEndpointAirport,
  toDestinationFields,
  type DraftEndpoint,
  type Segment,
  type SegmentDraft,
  type SegmentType,
  type Trip,
} from '@business-travel/domain/trips';
import { findAirport } from '@business-travel/reference-data/airports';
import { findCitiesByName } from '@business-travel/reference-data/cities';

type DraftDetails = Partial<Omit<SegmentDraft, 'start' | 'end'>>;

export interface FlightOptions extends DraftDetails {
  designator?: string;
  /** An airport code, a local date and a local time: "JFK 2027-03-15 15:50". */
  from?: string;
  to?: string;
}

export interface LocalSegmentOptions extends DraftDetails {
  cityName?: string;
  /** A local date and time: "2027-03-16 15:00". */
  from?: string;
  to?: string;
  start?: Partial<DraftEndpoint>;
  end?: Partial<DraftEndpoint>;
}

const UPDATED_AT = Date.UTC(2020, 0, 1);

export function getCity(name: string): City {
  const [city] = findCitiesByName(name);
  if (!city) throw new RangeError(`name (${name}) is not a bundled city`);
  return city;
}

export function buildTrip({
  cityName = 'Frankfurt',
  ...fields
}: Partial<Trip> & { cityName?: string } = {}): Trip {
  return {
    id: randomUUID(),
    updatedAt: UPDATED_AT,
    title: `${cityName} client week`,
    startDate: '2027-03-15',
    endDate: '2027-03-19',
    purpose: null,
    ...toDestinationFields(getCity(cityName)),
    ...fields,
  };
}

function buildAirportEndpoint(description: string): DraftEndpoint {
  const [airportCode = '', date = null, time = null] = description.split(' ');
  const airport = findAirport(airportCode);
  if (!airport) throw new RangeError(`airportCode (${airportCode}) is not a bundled airport`);
  return setEndpointAirport({ ...EMPTY_ENDPOINT, date, time }, airport);
}

export function buildFlightDraft({
  designator = 'LH 401',
  from = 'JFK 2027-03-15 15:50',
  to = 'FRA 2027-03-16 05:20',
  ...details
}: FlightOptions = {}): SegmentDraft {
  return {
    ...createEmptyDraft('flight'),
    ...parseFlightDesignator(designator),
    start: buildAirportEndpoint(from),
    end: buildAirportEndpoint(to),
    ...details,
  };
}

function buildLocalEndpoint(localDateTime: string | undefined): DraftEndpoint {
  const [date = null, time = null] = localDateTime?.split(' ') ?? [];
  return { ...EMPTY_ENDPOINT, date, time };
}

export function buildLocalDraft(
  type: SegmentType,
  { cityName = 'Frankfurt', from = '2027-03-16 10:00', to, start, end, ...details }: LocalSegmentOptions = {},
): SegmentDraft {
  return {
    ...createEmptyDraft(type),
    title: 'Quarterly review',
    start: { ...buildLocalEndpoint(from), city: getCity(cityName), ...start },
    end: { ...buildLocalEndpoint(to), ...end },
    ...details,
  };
}

export function buildSegment(trip: Pick<Trip, 'id'>, draft: SegmentDraft): Segment {
  const { content, issues } = resolveSegmentDraft(draft);
  if (!content) throw new RangeError(`draft is invalid: ${JSON.stringify(issues)}`);
  return {
    ...content,
    id: randomUUID(),
    updatedAt: UPDATED_AT,
    tripId: trip.id,
    source: 'manual',
    confirmationIssuedAt: null,
  };
}

export function buildFlight(trip: Trip, options?: FlightOptions): Segment {
  return buildSegment(trip, buildFlightDraft(options));
}

export function buildHotel(trip: Trip, options?: LocalSegmentOptions): Segment {
  const defaults = {
    title: 'Hotel am Mainufer',
    cityName: trip.destinationCity,
    from: trip.startDate,
    to: trip.endDate,
  };
  return buildSegment(trip, buildLocalDraft('hotel', { ...defaults, ...options }));
}

export function buildMeeting(trip: Trip, options?: LocalSegmentOptions): Segment {
  return buildSegment(trip, buildLocalDraft('meeting', { cityName: trip.destinationCity, ...options }));
}
