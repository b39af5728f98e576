import { buildWait } from '@business-travel/dev-server/src/builders/flights';
import { describe, expect, it } from 'vitest';
import { isWaitStale, selectWait } from '.';
import { HOUR_MS, MINUTE_MS } from '../time';

const now = Date.parse('2027-03-15T12:00Z');

describe('isWaitStale', () => {
  it.each([
    [60, false],
    [61, true],
  ])('after %d minutes is %s', (ageMin, expected) => {
    expect(isWaitStale(buildWait({ measuredAt: now - ageMin * MINUTE_MS }), now)).toBe(expected);
  });
});

describe('selectWait', () => {
  it.each([
    ["the flight's terminal", { terminal: 'T2' }, { terminal: 'T5' }],
    ['a standard queue', { isFastTrack: true }, {}],
    ['a measurement over an estimate', { kind: 'estimated' }, {}],
    ['a fresh report over a stale measurement', { measuredAt: now - 2 * HOUR_MS }, { kind: 'reported' }],
  ])('prefers %s', (_title, otherFields, expectedFields) => {
    const waits = [
      buildWait({ measuredAt: now, minutes: 40, ...otherFields }),
      buildWait({ measuredAt: now, minutes: 9, ...expectedFields }),
    ];

    expect(selectWait(waits, '5', now).minutes).toBe(9);
  });
});
