import path from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

export const PREVIEW_DIRECTORY = path.resolve('dev/preview/.cache/export');

/** Serves the exported preview on a loopback port. */
export function startPreviewServer() {
  const app = new Hono().use(
    serveStatic({ root: PREVIEW_DIRECTORY }),
    serveStatic({ root: PREVIEW_DIRECTORY, path: 'index.html' }),
  );
  return new Promise((resolve) => {
    const server = serve(
      { fetch: app.fetch, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false },
      ({ port }) => resolve({ url: `http://127.0.0.1:${port}`, stop: () => server.close() }),
    );
  });
}
