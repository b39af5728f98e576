import { compact } from 'es-toolkit';
import { addDays, type DateRange, type Instant } from '../time';
import {
  formatFlightDesignator,
  getSegmentDateRange,
  type Segment,
  type Trip,
  type TripPlan,
} from '../trips';
import { escapeText, foldLine, formatDateTimeValue, formatDateValue } from './content-lines';

/** "LH 401 JFK → FRA", or the name of a hotel or meeting. */
export function getSegmentSummary(segment: Segment): string {
  const { type, title, startLocation, endLocation } = segment;
  if (type === 'flight') {
    return `${formatFlightDesignator(segment.carrierCode, segment.flightNumber)} ${segment.depAirport} → ${segment.arrAirport}`;
  }
  if (type === 'rail')
    return compact([title, compact([startLocation.name, endLocation?.name]).join(' → ')]).join(' ');
  return title ?? startLocation.city.name;
}

/** The end date of an all-day event is exclusive. */
function listAllDayLines({ startDate, endDate }: DateRange): string[] {
  return [
    `DTSTART;VALUE=DATE:${formatDateValue(startDate)}`,
    `DTEND;VALUE=DATE:${formatDateValue(addDays(endDate, 1))}`,
  ];
}

function listTimeLines({ startAt, endAt }: Segment): string[] {
  const startLine = `DTSTART:${formatDateTimeValue(startAt)}`;
  return endAt !== null && endAt > startAt ? [startLine, `DTEND:${formatDateTimeValue(endAt)}`] : [startLine];
}

function listTripLines(trip: Trip): string[] {
  return [
    `UID:${trip.id}`,
    `SUMMARY:${escapeText(trip.title)}`,
    `LOCATION:${escapeText(trip.destinationCity)}`,
    ...listAllDayLines(trip),
    'TRANSP:TRANSPARENT',
  ];
}

function listSegmentLines(segment: Segment): string[] {
  const { name, address, city } = segment.startLocation;
  return [
    `UID:${segment.id}`,
    `SUMMARY:${escapeText(getSegmentSummary(segment))}`,
    `LOCATION:${escapeText(compact([name, address, city.name]).join(', '))}`,
    ...(segment.type === 'hotel' ? listAllDayLines(getSegmentDateRange(segment)) : listTimeLines(segment)),
    `TRANSP:${segment.type === 'hotel' || segment.type === 'car' ? 'TRANSPARENT' : 'OPAQUE'}`,
    `STATUS:${segment.isCancelled ? 'CANCELLED' : 'CONFIRMED'}`,
  ];
}

/** An iCalendar file. It omits notes, prices and confirmation codes, which let a reader change the booking. */
export function buildCalendar(name: string, plans: TripPlan[], now: Instant): string {
  const events = plans.flatMap(({ trip, segments }) => [
    listTripLines(trip),
    ...segments.map(listSegmentLines),
  ]);
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Business Travel//Trips//EN',
    `X-WR-CALNAME:${escapeText(name)}`,
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    ...events.flatMap((eventLines) => [
      'BEGIN:VEVENT',
      `DTSTAMP:${formatDateTimeValue(now)}`,
      ...eventLines,
      'END:VEVENT',
    ]),
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
