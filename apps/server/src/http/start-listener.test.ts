import { EventEmitter, once } from 'node:events';
import { Agent, get } from 'node:http';
import { Hono } from 'hono';
import { expect, it } from 'vitest';
import { startListener } from './start-listener';

async function fetchHeaders(port, agent) {
  const [response] = await once(get({ host: '127.0.0.1', port, agent }), 'response');
  await once(response.resume(), 'close');
  return response.headers;
}

it('ends a keep-alive connection that was in use when the listener stopped', async () => {
  const events = new EventEmitter();
  const app = new Hono().get('/', (context) => {
    events.emit('request');
    return context.text('');
  });
  const listener = await startListener(app, '127.0.0.1', 0);
  events.once('request', () => listener.stop());
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  await fetchHeaders(listener.port, agent);

  const headers = await fetchHeaders(listener.port, agent);

  expect(headers.connection).toBe('close');
});
