import { parseArgs } from 'node:util';
import { ErrorResponseSchema } from '@business-travel/domain/api';
import { runCommand } from '@business-travel/server/src/commands/run-command';
import { OperatorError } from '@business-travel/server/src/operator-error';
import { attempt } from 'es-toolkit';
import * as v from 'valibot';
import { readDevConfig } from '../dev-config';

const USAGE = 'Usage: npm run dev:change-flight -- FLIGHT [--gate GATE] [--delay MINUTES] [--status STATUS]';
const OPTIONS = { gate: { type: 'string' }, delay: { type: 'string' }, status: { type: 'string' } } as const;

await runCommand(async () => {
  const [, parsed] = attempt(() => parseArgs({ options: OPTIONS, allowPositionals: true }));
  if (!parsed || parsed.positionals.length === 0 || Object.keys(parsed.values).length === 0)
    throw new OperatorError(USAGE);
  const flight = parsed.positionals.join(' ');
  const { gate, delay, status } = parsed.values;
  const url = `http://127.0.0.1:${readDevConfig(process.env).PORT}/dev/flight-changes`;

  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ flight, gate, status, delayMin: delay && Number(delay) }),
  }).catch(() => {
    throw new OperatorError(`Cannot reach ${url}. Start \`npm run dev\` first, or set PORT.`);
  });
  if (!response.ok)
    throw new OperatorError(v.parse(ErrorResponseSchema, await response.json()).error.message);
  console.log(`Changed ${flight}.`);
});
