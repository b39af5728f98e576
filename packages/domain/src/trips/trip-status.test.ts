import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { getTripStatus } from './trip-status';

describe('getTripStatus', () => {
  const trip = buildTrip({ startDate: '2027-03-15', endDate: '2027-03-18' });

  function getStatusAt(time, segments = []) {
    return getTripStatus(trip, segments, { now: Date.parse(time), today: time.slice(0, 10) });
  }

  it.each([
    ['2027-03-14T23:59Z', 'upcoming'],
    ['2027-03-18T15:00Z', 'active'],
    ['2027-03-19T00:00Z', 'past'],
  ])('at %s is %s', (time, expected) => {
    expect(getStatusAt(time)).toBe(expected);
  });

  it('stays active during an overnight flight home', () => {
    const flight = buildFlight(trip, { from: 'FRA 2027-03-18 21:50', to: 'SIN 2027-03-19 17:00' });

    expect(getStatusAt('2027-03-19T03:00Z', [flight])).toBe('active');
  });
});
