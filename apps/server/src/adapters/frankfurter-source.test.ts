import { startLoopbackServer } from '@business-travel/test/loopback-server';
import { describe, expect, it } from 'vitest';
import { createFrankfurterSource } from './frankfurter-source';
import { ProviderError } from './provider-client';

const SUNDAY = '2027-03-14';

async function startSource(body, status = 200) {
  const { url, requests } = await startLoopbackServer(() => Response.json(body, { status }));
  const source = createFrankfurterSource({ baseUrl: `${url}/v2`, operatorContact: 'ops@example.com' });
  return { source, requests };
}

describe('createFrankfurterSource', () => {
  it('requests the rates of one date', async () => {
    const { source, requests } = await startSource([]);

    await source.fetchRates(SUNDAY);

    expect(requests[0].url).toContain('/v2/rates?date=2027-03-14&base=USD');
  });

  it('keeps the publication date of each row', async () => {
    const { source } = await startSource([{ date: '2027-03-12', base: 'USD', quote: 'GBP', rate: 0.8 }]);

    expect(await source.fetchRates(SUNDAY)).toEqual([
      { currency: 'GBP', unitsPerBase: 0.8, date: '2027-03-12' },
      { currency: 'USD', unitsPerBase: 1, date: SUNDAY },
    ]);
  });

  it('returns no rates for status 404', async () => {
    const { source } = await startSource({ message: 'not found' }, 404);

    expect(await source.fetchRates(SUNDAY)).toEqual([]);
  });

  it.each([
    ['status 503', { message: 'unavailable' }, 503],
    ['a version 1 body', { base: 'USD', rates: { GBP: 0.8 } }, 200],
  ])('rejects for %s', async (_name, body, status) => {
    const { source } = await startSource(body, status);

    await expect(source.fetchRates(SUNDAY)).rejects.toThrow(ProviderError);
  });
});
