import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { addDays, getUtcDate } from '@business-travel/domain/time';
import { runCommand } from '@business-travel/server/src/commands/run-command';
import { openDatabase } from '@business-travel/server/src/database/open-database';
import { OperatorError } from '@business-travel/server/src/operator-error';
import { attempt } from 'es-toolkit';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { buildConfirmationText } from '../builders/imports';
import { readDevConfig } from '../dev-config';

const USAGE = 'Usage: npm run dev:forward-mail -- [FILE] [--account EMAIL] [--from EMAIL]';
const OPTIONS = {
  account: { type: 'string', default: 'traveller@example.com' },
  from: { type: 'string' },
} as const;
const SAMPLE_LEAD_DAYS = 70;

async function getForwardingAddress(databaseUrl: string, email: string): Promise<string> {
  const { database, pool } = await openDatabase(databaseUrl, console.error);
  const account = await database
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'accounts.userId')
    .select('forwardingAddress')
    .where('users.email', '=', email)
    .executeTakeFirst();
  await pool.end();
  if (!account) throw new OperatorError(`--account (${email}) has no account. Start \`npm run dev\` first.`);
  return account.forwardingAddress;
}

async function buildContent(filePath: string | undefined): Promise<SendMailOptions> {
  if (!filePath) {
    return {
      subject: 'Fwd: Your trip to Munich',
      text: buildConfirmationText(addDays(getUtcDate(Date.now()), SAMPLE_LEAD_DAYS)),
    };
  }
  const filename = path.basename(filePath);
  const content = await readFile(filePath).catch((error: unknown) => {
    throw new OperatorError(`Cannot read FILE (${filePath}): ${String(error)}`);
  });
  return { subject: `Fwd: ${filename}`, attachments: [{ filename, content }] };
}

await runCommand(async () => {
  const [, parsed] = attempt(() => parseArgs({ options: OPTIONS, allowPositionals: true }));
  if (!parsed || parsed.positionals.length > 1) throw new OperatorError(USAGE);
  const { account, from = account } = parsed.values;
  const { DATABASE_URL, INBOUND_SMTP_PORT: port } = readDevConfig(process.env);
  const to = await getForwardingAddress(DATABASE_URL, account);

  await createTransport({ host: '127.0.0.1', port, ignoreTLS: true })
    .sendMail({ from, to, ...(await buildContent(parsed.positionals[0])) })
    .catch((error: unknown) => {
      throw new OperatorError(
        `Cannot deliver to port ${port}, where \`npm run dev\` listens: ${String(error)}`,
      );
    });
  console.log(`Forwarded from ${from} to ${to}.`);
});
