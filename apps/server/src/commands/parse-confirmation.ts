import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseConfirmation, RejectedInputError } from '@business-travel/confirmation-parser';
import { getUtcDate, IsoDateSchema } from '@business-travel/domain/time';
import { attempt } from 'es-toolkit';
import * as v from 'valibot';
import { OperatorError } from '../operator-error';
import { runCommand } from './run-command';

const USAGE = 'Usage: npm run parse-confirmation -- FILE [--received-on YYYY-MM-DD]';

await runCommand(async () => {
  const [, parsed] = attempt(() =>
    parseArgs({ allowPositionals: true, options: { 'received-on': { type: 'string' } } }),
  );
  const [inputPath, ...otherPaths] = parsed?.positionals ?? [];
  const receivedOn = parsed?.values['received-on'] ?? getUtcDate(Date.now());
  if (!inputPath || otherPaths.length > 0 || !v.is(IsoDateSchema, receivedOn)) throw new OperatorError(USAGE);

  const bytes = await readFile(inputPath).catch((error: unknown) => {
    throw new OperatorError(`Cannot read FILE (${inputPath}): ${String(error)}`);
  });
  const { segments } = await parseConfirmation(bytes, receivedOn).catch((error: unknown) => {
    throw error instanceof RejectedInputError
      ? new OperatorError(`${error.reason}: ${error.message}`)
      : error;
  });
  console.log(JSON.stringify(segments, null, 2));
});
