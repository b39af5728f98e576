import { startLoopbackServer } from '@business-travel/test/loopback-server';
import { describe, expect, it } from 'vitest';
import { createSwedaviaSource } from './swedavia-source';
import { createTsaWaitTimesSource } from './tsa-wait-times-source';

async function startSource(createSource, body) {
  const { url } = await startLoopbackServer(() => Response.json(body));
  return createSource(
    { baseUrl: url, operatorContact: 'operator@example.com', clock: { now: () => 1000 } },
    'test-key',
  );
}

describe('Swedavia', () => {
  const queue = {
    queueName: 'Security C',
    terminal: 'T5',
    currentProjectedWaitTime: 7,
    currentTime: '2027-03-15T12:00:00Z',
    isFastTrack: false,
  };

  it('reads a queue as a measurement', async () => {
    const source = await startSource(createSwedaviaSource, { waitTimes: [queue] });

    expect(await source.fetchWaits('ARN')).toMatchObject([
      { checkpoint: 'Security C', minutes: 7, kind: 'measured', measuredAt: Date.parse(queue.currentTime) },
    ]);
  });

  it('skips a queue without a value', async () => {
    const source = await startSource(createSwedaviaSource, {
      waitTimes: [{ ...queue, currentProjectedWaitTime: null }, queue],
    });

    expect(await source.fetchWaits('ARN')).toHaveLength(1);
  });
});

describe('TSAWaitTimes', () => {
  it('reads the current value as an estimate', async () => {
    const source = await startSource(createTsaWaitTimesSource, { rightnow: 18 });

    expect(await source.fetchWaits('JFK')).toMatchObject([
      { minutes: 18, kind: 'estimated', measuredAt: 1000 },
    ]);
  });

  it('covers only airports in the United States', async () => {
    const source = await startSource(createTsaWaitTimesSource, {});

    expect(['JFK', 'YYZ'].filter(source.coversAirport)).toEqual(['JFK']);
  });
});
