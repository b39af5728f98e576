import { describe, expect, it } from 'vitest';
import { convertTemperature, findCurrentWeather, summarizeDays } from '.';
import { HOUR_MS } from '../time';

/** Six-hour periods from midnight of 16 March in Tokyo. */
function buildPeriods(temperatures, conditions = []) {
  return temperatures.map((tempC, index) => ({
    startAt: Date.parse('2027-03-15T15:00Z') + index * 6 * HOUR_MS,
    durationHours: 6,
    tempC,
    minC: tempC,
    maxC: tempC,
    condition: conditions[index] ?? 'clear',
  }));
}

describe('summarizeDays', () => {
  it('groups by the local date', () => {
    expect(summarizeDays(buildPeriods([3, 8, 12, 6]), 'Asia/Tokyo')).toEqual([
      { date: '2027-03-16', minC: 3, maxC: 12, condition: 'clear' },
    ]);
  });

  it('reports a rainy afternoon as a rainy day', () => {
    expect(
      summarizeDays(buildPeriods([3, 8, 12, 6], ['clear', 'clear', 'rain']), 'Asia/Tokyo')[0].condition,
    ).toBe('rain');
  });

  it('omits a last day that has only its night', () => {
    expect(summarizeDays(buildPeriods([3, 8, 12, 6, 2]), 'Asia/Tokyo')).toHaveLength(1);
  });
});

describe('findCurrentWeather', () => {
  const weather = { hours: buildPeriods([3, 8]) };

  it('advances through the stored forecast', () => {
    expect(findCurrentWeather(weather, Date.parse('2027-03-15T22:00Z')).tempC).toBe(8);
  });

  it('gives nothing once the forecast has run out', () => {
    expect(findCurrentWeather(weather, Date.parse('2027-03-17T00:00Z'))).toBeUndefined();
  });
});

describe('convertTemperature', () => {
  it.each([
    [20, 'imperial', 68],
    [-0.3, 'metric', 0],
  ])('converts %d °C for %s units to %d', (tempC, units, expected) => {
    expect(convertTemperature(tempC, units)).toBe(expected);
  });
});
