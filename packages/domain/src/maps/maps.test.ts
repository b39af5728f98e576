import {
  buildFlight,
  buildHotel,
  buildMeeting,
  buildTrip,
} from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { expandGateLabel, findEventJourney, findGate, listMapAnchors, selectAreasToEvict } from '.';
import { listTimelineEvents } from '../trips';

describe('gates', () => {
  function buildGate(name, lat = 50) {
    return { kind: 'gate', name, levels: [], lat, lng: 8 };
  }

  it.each([
    ['3-4', ['3', '4']],
    ['B1-B3', ['B1', 'B2', 'B3']],
    ['C10 A/B', ['C10A', 'C10B']],
    ['3 A-B', ['3A', '3B']],
    ['A1;2', ['A1', 'A2']],
    ['B-07', ['B7']],
  ])('expands the label %s', (label, expected) => {
    expect(expandGateLabel(label)).toEqual(expected);
  });

  it('finds a gate however it is typed', () => {
    expect(findGate([buildGate('D80'), buildGate('D8')], 'gate ｄ 08').name).toBe('D8');
  });

  it('accepts a gate that is mapped without its door letter', () => {
    expect(findGate([buildGate('B4')], 'B4A').name).toBe('B4');
  });

  it('returns null for a number that two terminals use', () => {
    expect(findGate([buildGate('10', 50), buildGate('10', 50.01)], '10')).toBeNull();
  });
});

describe('selectAreasToEvict', () => {
  const areas = [
    { id: 'newer', tripId: 'second', sizeMb: 200, createdAt: 2 },
    { id: 'older', tripId: 'first', sizeMb: 200, createdAt: 1 },
  ];

  it('selects nothing at exactly 500 MB', () => {
    expect(selectAreasToEvict(areas, 100, [])).toEqual([]);
  });

  it('selects the oldest area above 500 MB', () => {
    expect(selectAreasToEvict(areas, 101, [])).toMatchObject([{ id: 'older' }]);
  });

  it('selects the area of a finished trip before an older one', () => {
    expect(selectAreasToEvict(areas, 101, ['first'])).toMatchObject([{ id: 'newer' }]);
  });
});

describe('trip locations', () => {
  const trip = buildTrip();
  const hotel = buildHotel(trip, { from: '2027-03-16', start: { coordinates: { lat: 50.11, lng: 8.68 } } });

  function buildLocatedMeeting(title, from, lat) {
    return buildMeeting(trip, { title, from, start: { coordinates: { lat, lng: 8.68 } } });
  }

  function findOriginName(segments) {
    const event = listTimelineEvents(segments).find(({ segment }) => segment === segments.at(-1));
    return findEventJourney(segments, event)?.from.name;
  }

  it('reaches the hotel from the airport of an overnight flight', () => {
    expect(findOriginName([buildFlight(trip), hotel])).toMatch(/^Frankfurt.* Airport$/);
  });

  it('reaches the first meeting of a day from the hotel', () => {
    const meetings = [
      buildLocatedMeeting('Dinner', '2027-03-16 19:00', 50.12),
      buildLocatedMeeting('Review', '2027-03-17 09:00', 50.13),
    ];

    expect(findOriginName([hotel, ...meetings])).toBe('Hotel am Mainufer');
  });

  it('reaches a later meeting from the previous one', () => {
    const meetings = [
      buildLocatedMeeting('Review', '2027-03-17 09:00', 50.12),
      buildLocatedMeeting('Lunch', '2027-03-17 12:00', 50.13),
    ];

    expect(findOriginName([hotel, ...meetings])).toBe('Review');
  });

  it('has no journey to a meeting without coordinates', () => {
    expect(findOriginName([hotel, buildMeeting(trip, { from: '2027-03-17 09:00' })])).toBeUndefined();
  });

  it('adds an anchor only for a place far from the city centre', () => {
    const segments = [hotel, buildLocatedMeeting('Factory', '2027-03-17 09:00', 50.25)];

    expect(listMapAnchors({ trip, segments }).map(({ name }) => name)).toEqual([
      trip.destinationCity,
      'Factory',
    ]);
  });
});
