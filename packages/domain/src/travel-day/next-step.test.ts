import { buildStatusRecord, buildWait } from '@business-travel/dev-server/src/builders/flights';
import {
  buildFlight,
  buildHotel,
  buildMeeting,
  buildTrip,
} from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { buildItinerary, buildLeavePlan, findAirportJourney, findNextStep, listReminders } from '.';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const trip = buildTrip();
const flight = buildFlight(trip, { from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-16 05:20' });
const hotel = buildHotel(trip, {
  from: '2027-03-16',
  to: '2027-03-19',
  start: { coordinates: { lat: 50.107, lng: 8.673 } },
});
const meeting = buildMeeting(trip, { from: '2027-03-16 10:00' });
const connection = buildFlight(trip, {
  designator: 'LH 848',
  from: 'FRA 2027-03-16 07:45',
  to: 'HEL 2027-03-16 11:10',
});
const outbound = buildFlight(trip, {
  designator: 'LH 404',
  from: 'FRA 2027-03-19 17:00',
  to: 'JFK 2027-03-19 20:40',
});

/** With a drive of 55 min, the traveller must leave at 13:00 for `flight`. */
function buildTravelDay(segments, flightStatus = {}) {
  const itinerary = buildItinerary(segments, [buildStatusRecord(flight, flightStatus)]);
  const leavePlans = itinerary.flights.flatMap((liveFlight) => {
    const journey = findAirportJourney(itinerary, liveFlight);
    return journey
      ? [
          [
            liveFlight.segment.id,
            buildLeavePlan(liveFlight, journey, { routeDurationMs: 55 * MINUTE_MS, wait: null }, 0),
          ],
        ]
      : [];
  });
  return { ...itinerary, leavePlans: Object.fromEntries(leavePlans), checkedInSegmentIds: [] };
}

describe('findNextStep', () => {
  it.each([
    ['2027-03-13T12:00-05:00', 'upcoming'],
    ['2027-03-14T19:00-04:00', 'checkInOpen'],
    ['2027-03-15T09:00-04:00', 'leaveBy'],
    ['2027-03-15T13:10-04:00', 'leaveNow'],
    ['2027-03-15T14:10-04:00', 'atAirport'],
    ['2027-03-15T15:25-04:00', 'boarding'],
    ['2027-03-15T18:00-04:00', 'inAir'],
    ['2027-03-16T05:40+01:00', 'landed'],
    ['2027-03-16T08:00+01:00', 'event'],
  ])('without new data, at %s gives %s', (time, expected) => {
    expect(findNextStep(buildTravelDay([flight, hotel, meeting]), Date.parse(time)).phase).toBe(expected);
  });

  it('names the hotel after landing', () => {
    expect(findNextStep(buildTravelDay([flight, hotel]), flight.endAt).hotel).toBe(hotel);
  });

  it('gives the connection after landing at a hub', () => {
    expect(findNextStep(buildTravelDay([flight, connection]), flight.endAt)).toMatchObject({
      phase: 'connecting',
      flight: { segment: connection },
    });
  });

  it('puts a cancellation before other events', () => {
    expect(
      findNextStep(buildTravelDay([flight, meeting], { status: 'cancelled' }), flight.startAt - 3 * DAY_MS)
        .phase,
    ).toBe('disrupted');
  });

  it('moves on from a cancellation once the traveller has rebooked', () => {
    const replacement = buildFlight(trip, {
      designator: 'LH 405',
      from: 'JFK 2027-03-15 21:50',
      to: 'FRA 2027-03-16 11:20',
    });

    expect(
      findNextStep(buildTravelDay([flight, replacement], { status: 'cancelled' }), flight.startAt).flight
        .segment,
    ).toBe(replacement);
  });

  it('interrupts a meeting when it is nearly time to leave', () => {
    const workshop = buildMeeting(trip, { from: '2027-03-19 09:00', to: '2027-03-19 15:00' });

    expect(
      findNextStep(buildTravelDay([workshop, outbound]), Date.parse('2027-03-19T13:45+01:00')).phase,
    ).toBe('leaveBy');
  });
});

describe('buildLeavePlan', () => {
  const itinerary = buildItinerary([hotel, outbound], []);
  const journey = findAirportJourney(itinerary, itinerary.flights[0]);
  const now = Date.parse('2027-03-19T12:00+01:00');

  it('starts at the hotel', () => {
    expect(journey.originName).toBe('Hotel am Mainufer');
  });

  it.each([
    [5, '14:20'],
    [90, '14:17'],
  ])('with a 22 min wait measured %d min ago gives %s', (ageMin, expected) => {
    const inputs = {
      routeDurationMs: 48 * MINUTE_MS,
      wait: buildWait({ minutes: 22, measuredAt: now - ageMin * MINUTE_MS }),
    };

    expect(buildLeavePlan(itinerary.flights[0], journey, inputs, now).leaveAt).toBe(
      Date.parse(`2027-03-19T${expected}+01:00`),
    );
  });

  it('estimates the drive without a route', () => {
    expect(
      buildLeavePlan(itinerary.flights[0], journey, { routeDurationMs: null, wait: null }, now),
    ).toMatchObject({ hasRoute: false, travelMs: 30 * MINUTE_MS });
  });
});

describe('listReminders', () => {
  function listKinds(day, now = 0) {
    return listReminders([day], now).map(({ kind }) => kind);
  }

  it('has no leave-by reminder for a connecting flight', () => {
    expect(listKinds(buildTravelDay([flight, connection]))).toEqual(['checkIn', 'checkIn', 'leaveBy']);
  });

  it('has no check-in reminder for a flight with a boarding pass', () => {
    expect(listKinds({ ...buildTravelDay([flight]), checkedInSegmentIds: [flight.id] })).toEqual(['leaveBy']);
  });

  it('has no reminder after departure', () => {
    expect(listKinds(buildTravelDay([flight]), flight.startAt + HOUR_MS)).toEqual([]);
  });
});
