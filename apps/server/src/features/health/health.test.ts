import { setUpTestServer } from '@business-travel/test/server';
import { describe, expect, it } from 'vitest';
import { renderMetrics } from './metrics-server';

const server = await setUpTestServer();

describe('metrics', () => {
  it('counts a waiting job as backlog', async () => {
    await server.anonymousApi.post('auth/codes', {
      json: { email: 'alex@example.com', purpose: 'sign_up', locale: 'en' },
    });

    expect(await renderMetrics(server.database)).toContain('jobs{name="send-auth-code",state="backlog"} 1');
  });

  it('is not served on the API port', async () => {
    expect((await server.anonymousApi.get('metrics')).status).toBe(404);
  });
});
