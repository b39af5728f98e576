import { startLoopbackServer } from '@business-travel/test/loopback-server';
import { setUpTestServer } from '@business-travel/test/server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createProviderClient } from '../../adapters/provider-client';
import { createLogger } from '../../logger';
import { renderMetrics, startMetricsServer } from './metrics-server';

const logLines = [];
const server = await setUpTestServer({
  logger: createLogger('error', { write: (line) => logLines.push(line) }),
});

describe('metrics', () => {
  it('counts a waiting job as backlog', async () => {
    await server.anonymousApi.post('auth/codes', {
      json: { email: 'alex@example.com', purpose: 'sign_up', locale: 'en' },
    });

    expect(await renderMetrics(server.database)).toContain('jobs{name="send-auth-code",state="backlog"} 1');
  });

  it("has a provider's last success", async () => {
    const { url } = await startLoopbackServer(() => new Response());
    const client = createProviderClient({
      name: 'Test',
      baseUrl: url,
      operatorContact: 'operator@example.com',
    });

    await client.fetchText('rates');

    expect(await renderMetrics(server.database)).toMatch(
      /provider_last_success_timestamp_seconds\{provider="Test"\} \d{10}/,
    );
  });

  it('is served on METRICS_PORT', async () => {
    const { port, stop } = await startMetricsServer({
      ...server.context,
      config: { ...server.context.config, METRICS_PORT: 0 },
    });
    onTestFinished(() => stop(0));

    expect((await fetch(`http://127.0.0.1:${port}/metrics`)).status).toBe(200);
  });

  it('is not served on the API port', async () => {
    expect((await server.anonymousApi.get('metrics')).status).toBe(404);
  });
});

describe('POST /crash-reports', () => {
  it('logs only the declared fields', async () => {
    const report = { appVersion: '1.0.0', platform: 'ios', errorName: 'TypeError', frames: ['1:20'] };

    await server.anonymousApi.post('crash-reports', { json: { ...report, message: 'LH 401', lat: 35.68 } });

    expect(JSON.parse(logLines.at(-1)).crashReport).toEqual(report);
  });
});
