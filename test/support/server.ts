import { afterAll, afterEach } from 'vitest';
import { startTestServer } from './start-test-server';

/** Starts one server for the calling test file. Tests stay independent by creating their own users. */
export async function setUpTestServer(options = {}) {
  const server = await startTestServer(options);
  afterEach(() => server.adapters.clock.followSystemTime());
  afterAll(server.stop);
  return server;
}
