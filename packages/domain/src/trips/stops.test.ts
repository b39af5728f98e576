import { buildFlight, buildHotel, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { deriveStops } from './stops';

describe('deriveStops', () => {
  const trip = buildTrip({ cityName: 'Helsinki', startDate: '2027-04-07', endDate: '2027-04-10' });
  const flights = [
    buildFlight(trip, { from: 'MAD 2027-04-07 08:30', to: 'FRA 2027-04-07 11:10' }),
    buildFlight(trip, { from: 'FRA 2027-04-07 13:35', to: 'HEL 2027-04-07 17:00' }),
    buildFlight(trip, { from: 'HEL 2027-04-10 17:00', to: 'MAD 2027-04-10 20:25' }),
  ];

  function describeStops(segments) {
    return deriveStops(trip, segments).map(({ kind, city }) => `${kind} ${city.name}`);
  }

  it('returns the destination for the whole of a trip without segments', () => {
    expect(deriveStops(trip, [])).toMatchObject([
      { city: { name: 'Helsinki' }, startDate: '2027-04-07', endDate: '2027-04-10' },
    ]);
  });

  it('lists each city of a return journey except home', () => {
    expect(describeStops(flights)).toEqual(['layover Frankfurt', 'stay Helsinki']);
  });

  it('adds the city of a hotel elsewhere', () => {
    const hotel = buildHotel(trip, { cityName: 'Tampere', from: '2027-04-08', to: '2027-04-09' });

    expect(describeStops([...flights, hotel])).toContain('stay Tampere');
  });

  it('ignores cancelled segments', () => {
    expect(describeStops(flights.map((flight) => ({ ...flight, isCancelled: true })))).toEqual([
      'stay Helsinki',
    ]);
  });
});
