import {
  buildFlight,
  buildHotel,
  buildMeeting,
  buildTrip,
} from '@business-travel/dev-server/src/builders/trips';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { buildCalendar } from '.';

const trip = buildTrip();

function buildTripCalendar(segment) {
  return buildCalendar('Trips', [{ trip, segments: [segment] }], 0);
}

function parseLastEvent(calendar) {
  return new ICAL.Event(new ICAL.Component(ICAL.parse(calendar)).getAllSubcomponents('vevent').at(-1));
}

describe('buildCalendar', () => {
  it('writes the departure as an instant', () => {
    expect(
      parseLastEvent(
        buildTripCalendar(buildFlight(trip, { from: 'JFK 2027-03-15 15:50' })),
      ).startDate.toString(),
    ).toBe('2027-03-15T19:50:00Z');
  });

  it('includes the check-out day of a hotel', () => {
    expect(parseLastEvent(buildTripCalendar(buildHotel(trip, { to: '2027-03-19' }))).endDate.toString()).toBe(
      '2027-03-20',
    );
  });

  it.each(['Plan; budget, C:\\temp\nEND:VEVENT', '四半期レビュー🗼'.repeat(12)])(
    'keeps the title %j as text',
    (title) => {
      expect(parseLastEvent(buildTripCalendar(buildMeeting(trip, { title }))).summary).toBe(title);
    },
  );

  it('folds lines at 75 bytes', () => {
    const lines = buildTripCalendar(buildMeeting(trip, { title: '会議'.repeat(50) })).split('\r\n');

    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  });

  it('omits the confirmation code', () => {
    expect(buildTripCalendar(buildFlight(trip, { confirmationCode: 'X7Q2LM' }))).not.toContain('X7Q2LM');
  });
});
