import { once } from 'node:events';
import http from 'node:http';
import { seedDemoData } from '@business-travel/dev-server/src/seed';
import { ROUTES } from '@business-travel/server/src/features';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/server';

const server = await setUpTestServer();
const manager = await seedDemoData(server.context, 'example.com').then((demo) =>
  server.createApi(demo.manager.token),
);

const INVALID_BODIES = {
  malformed: '{"changes":',
  null: 'null',
  'deeply nested': '['.repeat(20_000) + ']'.repeat(20_000),
};

function getRequestPath(route) {
  return route.path.slice(1).replace(/:\w+/g, () => crypto.randomUUID());
}

/** Sends only the headers, because the server refuses by Content-Length without reading the body. */
async function announceBody(route, sizeBytes) {
  const request = http.request(`${server.url}/${getRequestPath(route)}`, {
    method: route.method,
    headers: { 'Content-Length': sizeBytes },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  response.destroy();
  return response.statusCode;
}

describe.each(ROUTES.filter(({ body, maxBodyBytes }) => body || maxBodyBytes))('$method $path', (route) => {
  it.each(Object.keys(INVALID_BODIES))('answers a %s body with 4xx', async (name) => {
    const response = await manager(getRequestPath(route), {
      method: route.method,
      body: INVALID_BODIES[name],
    });

    expect(String(response.status)).toMatch(/^4/);
  });

  it('answers a 100 MB body with 413', async () => {
    expect(await announceBody(route, 100_000_000)).toBe(413);
  });
});
