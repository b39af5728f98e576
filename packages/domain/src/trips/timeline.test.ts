import { buildFlight, buildHotel, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { listTimelineEvents } from './timeline';

describe('listTimelineEvents', () => {
  const trip = buildTrip({ cityName: 'Frankfurt' });
  const hotel = buildHotel(trip, { from: '2027-03-15 15:00', to: '2027-03-19 11:00' });

  function describeEvents(segments) {
    return listTimelineEvents(segments).map(({ segment, edge }) => `${segment.type} ${edge}`);
  }

  it('lists check-in after an evening flight to the city', () => {
    const flight = buildFlight(trip, { from: 'MAD 2027-03-15 18:00', to: 'FRA 2027-03-15 20:40' });

    expect(describeEvents([hotel, flight])).toEqual(['flight start', 'hotel start', 'hotel end']);
  });

  it('lists check-out before an early flight from the city', () => {
    const flight = buildFlight(trip, { from: 'FRA 2027-03-19 07:00', to: 'MAD 2027-03-19 09:40' });

    expect(describeEvents([hotel, flight])).toEqual(['hotel start', 'hotel end', 'flight start']);
  });
});
