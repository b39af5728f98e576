import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@business-travel/domain/time';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

export interface HttpListener {
  port: number;
  /** Gives the requests in progress `gracePeriodMs` to finish. */
  stop(gracePeriodMs?: number): Promise<void>;
}

const DEFAULT_GRACE_PERIOD_MS = 15 * SECOND_MS;

export async function startListener(app: Hono, host: string, port: number): Promise<HttpListener> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => {
    // `close` leaves a busy keep-alive connection open, and a proxy would reuse it until the grace period ends.
    if (!server.listening) response.setHeader('Connection', 'close');
    void handleRequest(request, response);
  });
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop(gracePeriodMs = DEFAULT_GRACE_PERIOD_MS) {
      const timer = setTimeout(() => server.closeAllConnections(), gracePeriodMs);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
