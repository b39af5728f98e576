import { buildPkpass } from '@business-travel/test/pkpass';
import { describe, expect, it } from 'vitest';
import { FIXTURE_NAMES, parseInput, parseSegments, readFixture } from './fixtures';

describe('parseConfirmation', () => {
  it.each(FIXTURE_NAMES)('returns the expected segments for %s', async (name) => {
    const { input, expected } = readFixture(name);

    expect(await parseSegments(input)).toEqual(expected);
  });

  it.each([
    ['en-hotel-label-above-value', 'new'],
    ['en-flight-time-change', 'change'],
    ['en-flight-rebooked', 'change'],
    ['en-hotel-cancellation', 'cancellation'],
    ['en-travel-offers', 'none'],
  ])('classifies %s as %s', async (name, expectedKind) => {
    const { kind } = await parseInput(readFixture(name).input);

    expect(kind).toBe(expectedKind);
  });

  it.each([
    ['mime-attached-forward-in-latin-1', '2026-12-14T08:12Z'],
    ['de-flight-quoted-forward', '2026-12-14T09:12Z'],
  ])('dates %s by its innermost message', async (name, expectedTime) => {
    const { issuedAt } = await parseInput(readFixture(name).input);

    expect(issuedAt).toBe(Date.parse(expectedTime));
  });
});

describe('a Wallet pass', () => {
  it('gives the flight of its barcode', async () => {
    expect(await parseSegments(buildPkpass())).toMatchObject([
      { confirmationCode: 'X7Q2LM', flightNumber: '401', depAirport: 'JFK', arrAirport: 'FRA', seat: '14C' },
    ]);
  });

  it('does not give its boarding time as the departure', async () => {
    expect(await parseSegments(buildPkpass())).toMatchObject([{ startLocal: '2027-03-15' }]);
  });
});
