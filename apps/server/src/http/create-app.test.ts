import { setUpTestServer } from '@business-travel/test/server';
import { describe, expect, it } from 'vitest';
import { createLogger } from '../logger';

const logLines = [];
const server = await setUpTestServer({
  logger: createLogger('info', { write: (line) => logLines.push(line) }),
});

describe('error responses', () => {
  it.each([
    ['malformed JSON', '{"email":', 'invalid_request'],
    ['a missing field', '{}', 'invalid_request'],
    ['10,000 nested arrays', '['.repeat(10_000) + ']'.repeat(10_000), 'invalid_request'],
    ['a body over the limit', ' '.repeat(70_000), 'body_too_large'],
  ])('names the error for %s', async (_description, body, code) => {
    const response = await server.anonymousApi.post('auth/sign-in', { body });

    expect(await response.json()).toMatchObject({ error: { code } });
  });

  it('reads a body that has no Content-Length', async () => {
    const response = await server.anonymousApi.post('auth/sign-in', { body: new Blob(['{}']).stream() });

    expect(response.status).toBe(400);
  });

  it('returns 401 without a token', async () => {
    expect((await server.anonymousApi.get('sync?since=0')).status).toBe(401);
  });
});

describe('request log', () => {
  it('has the route pattern without the query', async () => {
    await server.anonymousApi.get('airports?q=private');

    expect(JSON.parse(logLines.at(-1)).route).toBe('/airports');
  });
});

describe('GET /openapi.json', () => {
  it('describes a body from its valibot schema', async () => {
    const { paths } = await server.anonymousApi.get('openapi.json').json();

    expect(paths['/auth/sign-in'].post.requestBody.content['application/json'].schema.required).toEqual([
      'email',
      'password',
    ]);
  });
});
