import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { afterAll } from 'vitest';

export const PRODUCTION_ENTRY_PATH = 'apps/server/src/main.ts';
const FAKE_PROVIDER_ENTRY_PATH = 'test/support/server-process-entry.ts';

const children = [];
afterAll(() => children.forEach((child) => child.kill('SIGKILL')));

/** Starts the server in a process of its own, with only `settings` in its environment. It ends with the test file. */
export async function startServerProcess(settings, entryPath = FAKE_PROVIDER_ENTRY_PATH) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { PORT: '0', INBOUND_SMTP_PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  children.push(child);
  const exit = once(child, 'close');
  const logEntries = [];

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Server started') resolve(entry.port);
    });
    exit.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    logEntries,
    /** Resolves to the exit code. */
    async sendSignal(signal) {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
