import { buildStatusRecord } from '@business-travel/dev-server/src/builders/flights';
import {
  buildFlight,
  buildHotel,
  buildMeeting,
  buildTrip,
} from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { buildItinerary, listConflicts, listHotelGaps } from '.';

const now = Date.parse('2027-03-01T12:00Z');
const trip = buildTrip({ startDate: '2027-03-15', endDate: '2027-03-19' });
const inbound = buildFlight(trip, { from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-16 05:20' });

describe('listConflicts', () => {
  const connection = buildFlight(trip, {
    designator: 'LH 848',
    from: 'FRA 2027-03-16 07:45',
    to: 'HEL 2027-03-16 11:10',
  });

  function listSeverities(segments, inboundStatus = {}) {
    return listConflicts(buildItinerary(segments, [buildStatusRecord(inbound, inboundStatus)]), now).map(
      ({ severity }) => severity,
    );
  }

  it.each([
    [0, []],
    [110, ['tight']],
    [125, ['impossible']],
    [900, ['impossible']],
  ])('an arrival %d min late before a 145 min international connection gives %j', (delayMin, expected) => {
    expect(listSeverities([inbound, connection], { delayMin })).toEqual(expected);
  });

  it('counts the drive from the airport to a meeting', () => {
    expect(listSeverities([inbound, buildMeeting(trip, { from: '2027-03-16 06:15' })])).toEqual(['tight']);
  });

  it('counts the drive between two airports of one city', () => {
    const segments = [
      buildFlight(trip, { from: 'FRA 2027-03-16 07:00', to: 'LHR 2027-03-16 07:40' }),
      buildFlight(trip, { from: 'LGW 2027-03-16 09:00', to: 'MAD 2027-03-16 12:20' }),
    ];

    expect(listSeverities(segments)).toEqual(['impossible']);
  });

  it('accepts consecutive meetings in one city', () => {
    const segments = [
      buildMeeting(trip, { from: '2027-03-16 10:00', to: '2027-03-16 11:00' }),
      buildMeeting(trip, { from: '2027-03-16 11:00' }),
    ];

    expect(listSeverities(segments)).toEqual([]);
  });

  it('ignores a flight that the airline cancelled', () => {
    expect(listSeverities([inbound, connection], { delayMin: 125, status: 'cancelled' })).toEqual([]);
  });
});

describe('listHotelGaps', () => {
  const hotel = buildHotel(trip, { from: '2027-03-16', to: '2027-03-18' });

  it('joins consecutive nights, without the night on the plane', () => {
    expect(listHotelGaps({ trip, segments: [inbound] }, now)).toMatchObject([
      { startDate: '2027-03-16', endDate: '2027-03-19' },
    ]);
  });

  it('finds the night after check-out', () => {
    expect(listHotelGaps({ trip, segments: [inbound, hotel] }, now)).toMatchObject([
      { startDate: '2027-03-18', endDate: '2027-03-19' },
    ]);
  });

  it('needs no hotel before a departure just after midnight', () => {
    const outbound = buildFlight(trip, { from: 'FRA 2027-03-19 00:40', to: 'JFK 2027-03-19 04:30' });

    expect(listHotelGaps({ trip, segments: [inbound, hotel, outbound] }, now)).toEqual([]);
  });

  it('omits past nights', () => {
    expect(listHotelGaps({ trip, segments: [inbound] }, Date.parse('2027-03-19T08:00Z'))).toEqual([]);
  });
});
