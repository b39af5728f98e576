import {
  buildFlight,
  buildHotel,
  buildMeeting,
  buildTrip,
  getCity,
} from '@business-travel/dev-server/src/builders/trips';
import { findBundledGuide, listBundledGuides } from '@business-travel/reference-data/guides';
import { describe, expect, it } from 'vitest';
import {
  buildItinerary,
  createDayWindow,
  listFreeWindows,
  searchGuidePlaces,
  selectGuide,
  suggestDurationCategory,
} from '.';
import { getLocalTime, getZonedTime } from '../time';
import { findShortestPath } from './shortest-path';

const LISBON = getCity('Lisbon');
const GUIDE = findBundledGuide(LISBON);
const TRIP = buildTrip({ cityName: 'Lisbon', startDate: '2027-03-15', endDate: '2027-03-15' });
const DAYS = ['2027-03-15', '2027-03-16'].map((date) => createDayWindow(date, LISBON.timeZone));

const formatTime = (instant) => getLocalTime(getZonedTime(instant, LISBON.timeZone));
const createMeeting = (from, to, details) =>
  buildMeeting(TRIP, { from: `2027-03-15 ${from}`, to: to && `2027-03-15 ${to}`, ...details });

function describeWindows(segments, now = 0) {
  return listFreeWindows({ trip: TRIP, segments }, LISBON, now).map(
    ({ startAt, endAt }) => `${formatTime(startAt)}-${formatTime(endAt)}`,
  );
}

describe('listFreeWindows', () => {
  it('keeps a margin around a meeting', () => {
    expect(describeWindows([createMeeting('14:00', '15:00')])).toEqual(['09:30-13:15', '15:30-21:00']);
  });

  it('assumes 2 hours for a meeting without an end', () => {
    expect(describeWindows([createMeeting('10:00')])).toEqual(['12:30-21:00']);
  });

  it('ends 3 hours before a flight', () => {
    const flight = buildFlight(TRIP, { from: 'LIS 2027-03-15 17:45', to: 'MAD 2027-03-15 20:05' });

    expect(describeWindows([flight])).toEqual(['09:30-14:45']);
  });

  it('ignores a cancelled meeting', () => {
    expect(describeWindows([createMeeting('14:00', '15:00', { isCancelled: true })])).toEqual([
      '09:30-21:00',
    ]);
  });

  it('ignores a hotel stay', () => {
    expect(describeWindows([buildHotel(TRIP, { to: '2027-03-16' })])).toEqual(['09:30-21:00']);
  });

  it('starts after now', () => {
    expect(describeWindows([], Date.parse('2027-03-15T13:05Z'))).toEqual(['13:15-21:00']);
  });

  it('is empty after the trip', () => {
    expect(describeWindows([], Date.parse('2027-04-15T08:00Z'))).toEqual([]);
  });
});

describe('suggestDurationCategory', () => {
  it.each([
    ['half_day', [{ ...DAYS[0], startAt: Date.parse('2027-03-15T15:00Z') }, DAYS[1]]],
    ['one_day', [DAYS[0]]],
    ['two_days', DAYS],
  ])('suggests %s when it is the longest fit', (expectedCategory, windows) => {
    expect(suggestDurationCategory(windows)).toBe(expectedCategory);
  });
});

describe.each(listBundledGuides())('buildItinerary for $city', ({ places }) => {
  it('plans 4 stops for half a day', () => {
    expect(buildItinerary(places, 'half_day', [DAYS[0]])[0].stops).toHaveLength(4);
  });

  it('plans meals at meal times', () => {
    const [{ stops }] = buildItinerary(places, 'one_day', [DAYS[0]]);

    const mealTimes = stops
      .filter(({ place }) => place.section === 'eat')
      .map(({ startAt }) => formatTime(startAt));
    expect(mealTimes).toEqual([expect.stringMatching(/^1[23]:/), expect.stringMatching(/^1[89]:/)]);
  });

  it('visits each sight once in two days', () => {
    const stops = buildItinerary(places, 'two_days', DAYS).flatMap((day) => day.stops);

    const sightIds = stops.filter(({ kind }) => kind === 'sight').map(({ place }) => place.id);
    const expectedIds = places.filter(({ section }) => section === 'see').map(({ id }) => id);
    expect(sightIds.sort()).toEqual(expectedIds.sort());
  });
});

describe('buildItinerary', () => {
  it('ends before the next meeting', () => {
    const [window] = listFreeWindows({ trip: TRIP, segments: [createMeeting('13:30', '18:00')] }, LISBON, 0);

    const [{ stops }] = buildItinerary(GUIDE.places, 'half_day', [window]);

    expect(stops.at(-1).endAt).toBeLessThanOrEqual(Date.parse('2027-03-15T12:45Z'));
  });

  it('leaves the lunch hour free without a restaurant', () => {
    const sights = GUIDE.places.filter(({ section }) => section === 'see');

    const [{ stops }] = buildItinerary(sights, 'one_day', [DAYS[0]]);

    expect(formatTime(stops[2].startAt)).toMatch(/^13:/);
  });

  it('is empty without coordinates', () => {
    const places = GUIDE.places.map((place) => ({ ...place, lat: null, lng: null }));

    expect(buildItinerary(places, 'one_day', [DAYS[0]])).toEqual([]);
  });
});

describe('findShortestPath', () => {
  it('passes the nearest point when that shortens the path', () => {
    const [start, ...others] = [0, 1, -2, 6].map((lng) => ({ lat: 0, lng }));

    expect(findShortestPath([[start], others, others, others]).map(({ lng }) => lng)).toEqual([0, -2, 1, 6]);
  });
});

describe('selectGuide', () => {
  it('keeps the bundled guide when the fetched one has fewer sights', () => {
    expect(selectGuide(GUIDE, { ...GUIDE, places: GUIDE.places.slice(0, 3) })).toBe(GUIDE);
  });
});

describe('searchGuidePlaces', () => {
  it('ignores accents', () => {
    expect(searchGuidePlaces(GUIDE.places, 'belem tow')[0].name).toBe('Belém Tower');
  });
});
