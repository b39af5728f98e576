import { setUpTestServer } from '@business-travel/test/server';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('GET /airports', () => {
  it.each([
    ['london', 'LHR'],
    ['FRA', 'FRA'],
    ['sao paulo', 'GRU'],
    ['Heathrow Airport', 'LHR'],
    ['MÜNCHEN', 'MUC'],
    ['東京', 'HND'],
  ])('ranks %s as %s', async (q, expectedCode) => {
    const [airport] = await server.anonymousApi.get('airports', { searchParams: { q } }).json();

    expect(airport.iataCode).toBe(expectedCode);
  });
});
