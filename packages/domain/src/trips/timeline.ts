import { sortBy } from 'es-toolkit';
import { isSameMetropolitanArea, type City } from '../places';
import { DAY_MS, getLocalDate, type Instant, type IsoDate, type ZonedTime } from '../time';
import { isScheduledTransport, type Segment } from './segment';
import { getEndTime, getLastInstant, getStartTime, listConfirmedSegments } from './segment-times';

export interface TimelineEvent {
  segment: Segment;
  /** Hotels and cars have a second event, for check-out or return. */
  edge: 'start' | 'end';
  /** The booked time. */
  time: ZonedTime;
  /** The position on the timeline. It differs from `time` for a hotel reached late or left early. */
  occursAt: Instant;
  city: City;
}

export interface TimelineDay {
  date: IsoDate;
  /** The city whose time zone the day's events use. */
  city: City;
  events: TimelineEvent[];
}

/** Check-in follows the leg that brings the traveller to the city, even when the room is ready earlier. */
function getCheckInAt(hotel: Segment, legs: Segment[]): Instant {
  const inboundLeg = legs.find(
    (leg) =>
      leg.endLocation !== null &&
      isSameMetropolitanArea(leg.endLocation.city, hotel.startLocation.city) &&
      Math.abs(getLastInstant(leg) - hotel.startAt) < DAY_MS / 2,
  );
  return inboundLeg ? Math.max(hotel.startAt, getLastInstant(inboundLeg)) : hotel.startAt;
}

/** Check-out precedes the leg that leaves the city, even when the room is available for longer. */
function getCheckOutAt(hotel: Segment, legs: Segment[]): Instant {
  const bookedAt = getLastInstant(hotel);
  const outboundLeg = legs.findLast(
    (leg) =>
      isSameMetropolitanArea(leg.startLocation.city, hotel.startLocation.city) &&
      Math.abs(leg.startAt - bookedAt) < DAY_MS / 2,
  );
  return outboundLeg ? Math.min(bookedAt, outboundLeg.startAt - 1) : bookedAt;
}

function listSegmentEvents(segment: Segment, legs: Segment[]): TimelineEvent[] {
  const isHotel = segment.type === 'hotel';
  const start: TimelineEvent = {
    segment,
    edge: 'start',
    time: getStartTime(segment),
    occursAt: isHotel ? getCheckInAt(segment, legs) : segment.startAt,
    city: segment.startLocation.city,
  };
  const endTime = getEndTime(segment);
  if (!endTime || segment.isCancelled || !(isHotel || segment.type === 'car')) return [start];
  const end: TimelineEvent = {
    segment,
    edge: 'end',
    time: endTime,
    occursAt: isHotel ? getCheckOutAt(segment, legs) : endTime.instant,
    city: (segment.endLocation ?? segment.startLocation).city,
  };
  return [start, end];
}

export function listTimelineEvents(segments: Segment[]): TimelineEvent[] {
  const legs = listConfirmedSegments(segments).filter(({ type }) => isScheduledTransport(type));
  return sortBy(
    segments.flatMap((segment) => listSegmentEvents(segment, legs)),
    ['occursAt'],
  );
}

/** Sorts by instant, and starts a new day whenever the local date or the UTC offset changes. */
export function buildTimeline(segments: Segment[]): TimelineDay[] {
  const days: TimelineDay[] = [];
  for (const event of listTimelineEvents(segments)) {
    const date = getLocalDate(event.time);
    const day = days.at(-1);
    if (day?.date === date && day.events[0]?.time.utcOffsetMin === event.time.utcOffsetMin) {
      day.events.push(event);
    } else {
      days.push({ date, city: event.city, events: [event] });
    }
  }
  return days;
}

/** The first event that is not over. A flight, train or meeting remains the next event until it ends. */
export function findNextEvent(segments: Segment[], now: Instant): TimelineEvent | undefined {
  return listTimelineEvents(listConfirmedSegments(segments)).find(({ segment, occursAt }) => {
    const isInstantaneous = segment.type === 'hotel' || segment.type === 'car';
    return (isInstantaneous ? occursAt : getLastInstant(segment)) >= now;
  });
}
