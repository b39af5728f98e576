import { buildFlightInfo } from '@business-travel/dev-server/src/builders/flights';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { findBookedFlight, getNextPollAt } from '.';
import { HOUR_MS, MINUTE_MS } from '../time';

describe('getNextPollAt', () => {
  const booking = findBookedFlight(buildFlight(buildTrip()));

  it.each([
    [100, 1440],
    [30, 360],
    [24, 15],
    [3.1, 6],
    [3, 2],
    [-4, 2],
  ])('%d hours before departure waits %d minutes', (hourCount, expectedMin) => {
    const now = booking.departureAt - hourCount * HOUR_MS;

    expect(getNextPollAt(booking, buildFlightInfo(booking), now)).toBe(now + expectedMin * MINUTE_MS);
  });

  it.each([{ status: 'landed' }, { status: 'cancelled' }, { status: 'diverted', hasLanded: true }])(
    'ends for %o',
    (options) => {
      expect(getNextPollAt(booking, buildFlightInfo(booking, options), booking.departureAt)).toBeNull();
    },
  );

  it('ends 12 hours after the arrival of a flight that never reports landing', () => {
    expect(getNextPollAt(booking, null, booking.arrivalAt + 12 * HOUR_MS)).toBeNull();
  });

  it('counts those 12 hours from the estimated arrival', () => {
    expect(
      getNextPollAt(booking, buildFlightInfo(booking, { delayMin: 120 }), booking.arrivalAt + 13 * HOUR_MS),
    ).not.toBeNull();
  });
});
