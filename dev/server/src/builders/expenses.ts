import { randomUUID } from 'node:crypto';
import type { ExchangeRate, Expense } from '@business-travel/domain/expenses';
import type { JournalEntry } from '@business-travel/domain/journal';
import type { Trip } from '@business-travel/domain/trips';

const CREATED_AT = Date.UTC(2026, 0, 1);
const COMMON_FIELDS = { updatedAt: CREATED_AT, date: '2027-03-16' };

export function buildExpense(trip: Pick<Trip, 'id'>, fields: Partial<Expense> = {}): Expense {
  return {
    ...COMMON_FIELDS,
    id: randomUUID(),
    tripId: trip.id,
    segmentId: null,
    amountMinorUnits: 2500,
    currency: 'EUR',
    category: 'transport',
    note: 'Taxi',
    isConfirmedDistinct: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildExchangeRate(fields: Partial<ExchangeRate> = {}): ExchangeRate {
  return {
    ...COMMON_FIELDS,
    id: randomUUID(),
    currency: 'EUR',
    homeCurrency: 'GBP',
    rateToHome: '0.85',
    rateDate: COMMON_FIELDS.date,
    ...fields,
  };
}

export function buildJournalEntry(trip: Pick<Trip, 'id'>, fields: Partial<JournalEntry> = {}): JournalEntry {
  return {
    ...COMMON_FIELDS,
    id: randomUUID(),
    tripId: trip.id,
    text: 'Sunset by the river.',
    placeName: null,
    lat: null,
    lng: null,
    postcardFrame: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}
