import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { findBestRule, findStrictestEntry, isVisaCacheExpired, listCountryEntries } from '.';
import { DAY_MS } from '../time';

function buildRule(passportCountry, destinationCountry, requirement, maxStayDays = null) {
  return { passportCountry, destinationCountry, requirement, maxStayDays, checkedAt: '2026-12-01' };
}

const trip = buildTrip({ cityName: 'Helsinki', startDate: '2027-03-15', endDate: '2027-03-19' });
const planViaFrankfurt = {
  trip,
  segments: [
    buildFlight(trip),
    buildFlight(trip, { from: 'FRA 2027-03-16 07:45', to: 'HEL 2027-03-16 11:10' }),
  ],
};

describe('findBestRule', () => {
  it('takes the better of two passports', () => {
    const rules = [buildRule('IN', 'US', 'required'), buildRule('GB', 'US', 'eta')];

    expect(findBestRule(rules, ['IN', 'GB'], 'US').passportCountry).toBe('GB');
  });

  it('needs no rule for a citizen', () => {
    expect(findBestRule([], ['GB'], 'GB').requirement).toBe('citizen');
  });

  it('ignores the cached rules of a removed passport', () => {
    expect(findBestRule([buildRule('GB', 'FI', 'free')], ['IN'], 'FI')).toBeNull();
  });
});

describe('listCountryEntries', () => {
  it('includes a transit country', () => {
    expect(listCountryEntries(planViaFrankfurt, ['US'], [])).toMatchObject([
      { countryCode: 'DE', isTransit: true },
      { countryCode: 'FI', isTransit: false },
    ]);
  });

  it.each([
    [4, false],
    [3, true],
  ])('compares a stay of 4 days with a limit of %d', (maxStayDays, expected) => {
    expect(
      listCountryEntries(planViaFrankfurt, ['US'], [buildRule('US', 'FI', 'free', maxStayDays)])[1]
        .exceedsMaxStay,
    ).toBe(expected);
  });
});

describe('findStrictestEntry', () => {
  it.each([
    ['free', 'DE'],
    ['eta', 'FI'],
  ])('with an unknown transit rule and %s at the destination gives %s', (requirement, expected) => {
    const entries = listCountryEntries(planViaFrankfurt, ['US'], [buildRule('US', 'FI', requirement)]);

    expect(findStrictestEntry(entries).countryCode).toBe(expected);
  });
});

describe('isVisaCacheExpired', () => {
  it.each([
    [30, false],
    [31, true],
  ])('after %d days is %s', (dayCount, expected) => {
    expect(isVisaCacheExpired(0, dayCount * DAY_MS)).toBe(expected);
  });
});
