import { serve } from '@hono/node-server';
import { onTestFinished } from 'vitest';

/** Serves `handleRequest` on a loopback port until the test ends. Returns its URL and the requests it received. */
export async function startLoopbackServer(handleRequest) {
  const requests = [];

  function recordRequest(request) {
    requests.push(request.clone());
    return handleRequest(request);
  }

  const port = await new Promise((resolve) => {
    const server = serve(
      { fetch: recordRequest, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false },
      (address) => resolve(address.port),
    );
    onTestFinished(() => {
      server.close();
      server.closeAllConnections();
    });
  });
  return { url: `http://127.0.0.1:${port}`, requests };
}
