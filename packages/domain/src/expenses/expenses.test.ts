import { buildExchangeRate, buildExpense } from '@business-travel/dev-server/src/builders/expenses';
import { buildFlight, buildHotel, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { listBookingOffers } from './booking-offers';
import { buildExpenseCsv } from './csv';
import { findLikelyDuplicateIds } from './duplicates';
import { computeTotals, convertExpenses } from './totals';

const trip = buildTrip();
const getMinorUnitDigits = (currency) => (currency === 'JPY' ? 0 : 2);
const RATES = [
  buildExchangeRate({ currency: 'JPY', rateToHome: '0.0050' }),
  buildExchangeRate({ currency: 'EUR', rateToHome: '0.85' }),
];

function buildLines(expenseFields, homeCurrency = 'GBP') {
  const expenses = expenseFields.map((fields) => buildExpense(trip, fields));
  return convertExpenses(expenses, { rates: RATES, homeCurrency, getMinorUnitDigits });
}

describe('computeTotals', () => {
  const mixedLines = buildLines([
    { currency: 'JPY', amountMinorUnits: 60_000, category: 'lodging' },
    { currency: 'EUR', amountMinorUnits: 10_000 },
    { currency: 'GBP', amountMinorUnits: 2000 },
  ]);

  it('converts three currencies into one total', () => {
    expect(computeTotals(mixedLines).homeMinorUnits).toBe(40_500);
  });

  it('keeps a subtotal for each currency', () => {
    expect(computeTotals(mixedLines).byCurrency).toEqual([
      { currency: 'JPY', minorUnits: 60_000 },
      { currency: 'EUR', minorUnits: 10_000 },
      { currency: 'GBP', minorUnits: 2000 },
    ]);
  });

  it('orders the categories by converted amount', () => {
    expect(computeTotals(mixedLines).byCategory).toEqual([
      { category: 'lodging', homeMinorUnits: 30_000 },
      { category: 'transport', homeMinorUnits: 10_500 },
    ]);
  });

  it('rounds each line before adding', () => {
    const lines = buildLines([{ amountMinorUnits: 10 }, { amountMinorUnits: 10 }]);

    expect(computeTotals(lines).homeMinorUnits).toBe(18);
  });

  it('counts a line whose date has no rate as unconverted', () => {
    expect(computeTotals(buildLines([{}, { date: '2027-03-17' }])).unconvertedCount).toBe(1);
  });

  it('ignores the rates of a previous home currency', () => {
    expect(computeTotals(buildLines([{}], 'USD')).homeMinorUnits).toBe(0);
  });
});

describe('buildExpenseCsv', () => {
  function buildCsv(fields, languageTag = 'en-GB') {
    return buildExpenseCsv(buildLines([fields]), {
      languageTag,
      homeCurrency: 'GBP',
      columnLabels: { number: 'No.' },
      categoryLabels: { transport: 'Transport' },
      getMinorUnitDigits,
      countReceipts: () => 2,
    });
  }

  it('starts with a byte order mark', () => {
    expect(buildCsv({})).toMatch(/^\ufeffNo\.,/);
  });

  it.each([
    ['en-GB', '1,2027-03-16,Transport,Taxi,25.00,EUR,0.85,2027-03-16,21.25,GBP,2'],
    ['de-DE', '1;2027-03-16;Transport;Taxi;25,00;EUR;0,85;2027-03-16;21,25;GBP;2'],
    ['de-CH', '1;2027-03-16;Transport;Taxi;25.00;EUR;0.85;2027-03-16;21.25;GBP;2'],
  ])('uses the separators of %s', (languageTag, expectedRow) => {
    expect(buildCsv({}, languageTag).split('\r\n')[1]).toBe(expectedRow);
  });

  it('leaves the converted amount empty while the rate is pending', () => {
    expect(buildCsv({ currency: 'USD' })).toContain('25.00,USD,,,,GBP');
  });

  it.each(['=SUM(A1)', '+1', '-1', '@A1', '=A1\nsecond line', '＝A1'])(
    'exports the note %j as text',
    (note) => {
      expect(buildCsv({ note })).toContain(`,"'${note}",`);
    },
  );
});

describe('findLikelyDuplicateIds', () => {
  const original = buildExpense(trip);

  it('returns both expenses of a repeated payment', () => {
    const copy = buildExpense(trip, { note: 'Cab' });

    expect(findLikelyDuplicateIds([original, copy])).toEqual(new Set([original.id, copy.id]));
  });

  it.each([{ date: '2027-03-17' }, { currency: 'USD' }, { isConfirmedDistinct: true }])(
    'ignores an equal amount with %j',
    (fields) => {
      expect(findLikelyDuplicateIds([original, buildExpense(trip, fields)]).size).toBe(0);
    },
  );
});

describe('listBookingOffers', () => {
  const price = { priceMinorUnits: 60_000, priceCurrency: 'EUR', confirmationCode: 'X7Q2LM' };
  const hotel = buildHotel(trip, price);

  it('offers a hotel as lodging on its check-in date', () => {
    expect(listBookingOffers([hotel], [])).toMatchObject([
      { amountMinorUnits: 60_000, currency: 'EUR', category: 'lodging', date: '2027-03-15' },
    ]);
  });

  it('offers a total that two legs repeat once', () => {
    expect(listBookingOffers([buildFlight(trip, price), buildFlight(trip, price)], [])).toHaveLength(1);
  });

  it('omits a cancelled booking', () => {
    expect(listBookingOffers([{ ...hotel, isCancelled: true }], [])).toEqual([]);
  });

  it('omits a booking that an expense refers to', () => {
    expect(listBookingOffers([hotel], [buildExpense(trip, { segmentId: hotel.id })])).toEqual([]);
  });

  it('omits a booking whose price was entered by hand', () => {
    expect(listBookingOffers([hotel], [buildExpense(trip, { amountMinorUnits: 60_000 })])).toEqual([]);
  });
});
