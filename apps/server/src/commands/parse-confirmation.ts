import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseConfirmation } from '@business-travel/confirmation-parser';
import { getUtcDate, IsoDateSchema } from '@business-travel/domain/time';
import * as v from 'valibot';
import { OperatorError } from '../operator-error';
import { runCommand } from './run-command';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'received-on': { type: 'string', default: getUtcDate(Date.now()) } },
  });
  const [inputPath] = positionals;
  if (!inputPath || !v.is(IsoDateSchema, values['received-on'])) {
    throw new OperatorError('Usage: npm run parse-confirmation -- FILE [--received-on YYYY-MM-DD]');
  }
  const { segments } = await parseConfirmation(await readFile(inputPath), values['received-on']);
  console.log(JSON.stringify(segments, null, 2));
});
