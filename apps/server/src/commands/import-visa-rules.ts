import { readFile } from 'node:fs/promises';
import { DAY_MS, getUtcDate, IsoDateSchema, MINUTE_MS } from '@business-travel/domain/time';
import ky from 'ky';
import * as v from 'valibot';
import { parseVisaMatrix, replaceVisaRules } from '../features/visas';
import { OperatorError } from '../operator-error';
import { runCommand } from './run-command';
import { runWithDatabase } from './run-with-database';

const USAGE = 'Usage: npm run import-visa-rules -- FILE_OR_URL SOURCE_DATE';

async function readSource(source: string): Promise<string> {
  try {
    if (/^https?:\/\//i.test(source))
      return await ky(source, { timeout: false, signal: AbortSignal.timeout(MINUTE_MS) }).text();
    return await readFile(source, 'utf8');
  } catch (error) {
    throw new OperatorError(
      `Cannot read FILE_OR_URL (${source}): ${error instanceof Error ? error.message : String(error)}`,
    );
  }
}

await runCommand(async () => {
  const [source, sourceDate, ...extraArguments] = process.argv.slice(2);
  if (!source || !sourceDate || extraArguments.length > 0) throw new OperatorError(USAGE);
  if (!v.safeParse(IsoDateSchema, sourceDate).success || sourceDate > getUtcDate(Date.now() + DAY_MS)) {
    throw new OperatorError(
      `SOURCE_DATE (${sourceDate}) must be the date of the source's last update, as YYYY-MM-DD.`,
    );
  }
  const { rules, skippedCount } = parseVisaMatrix(await readSource(source), sourceDate);
  await runWithDatabase((database) => replaceVisaRules(database, rules, Date.now()));
  console.log(
    `Imported ${rules.length} visa rules dated ${sourceDate}. Skipped ${skippedCount} with an unknown status.`,
  );
});
