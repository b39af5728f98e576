import { parseArgs } from 'node:util';
import { PhoneNumberSchema } from '@business-travel/domain/accounts';
import { EmailSchema } from '@business-travel/domain/auth';
import { IdSchema } from '@business-travel/domain/records';
import { createTextSchema } from '@business-travel/domain/text';
import * as v from 'valibot';
import { createUrlSettingSchema } from '../config-schemas';
import type { Transaction } from '../database';
import { configureSingleSignOn, createCompany } from '../features/companies';
import { OperatorError } from '../operator-error';
import { runCommand } from './run-command';
import { runWithDatabase } from './run-with-database';

const USAGE = `Usage: npm run create-company -- --name NAME --manager-email ADDRESS [--travel-desk-phone NUMBER] [SSO]
       npm run create-company -- --company-id ID SSO
SSO:   --issuer URL --client-id ID --domain DOMAIN [--domain DOMAIN…], with OIDC_CLIENT_SECRET in the environment`;

const MAX_COMPANY_NAME_LENGTH = 80;

/** The schemas in `domain` report codes. */
const VALIDATION_MESSAGES: Record<string, string> = {
  required: 'is empty',
  tooLong: `must have at most ${MAX_COMPANY_NAME_LENGTH} characters`,
  invalidEmail: 'must be an e-mail address',
  invalidPhone: 'must be a phone number',
};

const CompanyOptionsSchema = v.object(
  {
    name: createTextSchema(MAX_COMPANY_NAME_LENGTH),
    'manager-email': EmailSchema,
    'travel-desk-phone': v.nullish(PhoneNumberSchema, null),
  },
  'is missing',
);

const SsoOptionsSchema = v.object(
  {
    'company-id': IdSchema,
    issuer: createUrlSettingSchema('https:'),
    'client-id': v.pipe(v.string(), v.nonEmpty('is empty')),
    domain: v.array(v.pipe(v.string(), v.trim(), v.toLowerCase(), v.domain('must be a domain name'))),
    OIDC_CLIENT_SECRET: v.pipe(v.string('is not set'), v.nonEmpty('is not set')),
  },
  'is missing',
);

type Options = Record<string, unknown>;

function readOptions(): Options {
  const text = { type: 'string' } as const;
  try {
    return parseArgs({
      options: {
        name: text,
        'manager-email': text,
        'travel-desk-phone': text,
        'company-id': text,
        issuer: text,
        'client-id': text,
        domain: { ...text, multiple: true },
      },
    }).values;
  } catch (error) {
    throw new OperatorError(`${error instanceof Error ? error.message : ''}\n${USAGE}`);
  }
}

function parseOptions<TOutput>(schema: v.GenericSchema<unknown, TOutput>, options: Options): TOutput {
  const result = v.safeParse(schema, options);
  if (result.success) return result.output;
  throw new OperatorError(
    [
      ...result.issues.map(
        (issue) => `${v.getDotPath(issue)}: ${VALIDATION_MESSAGES[issue.message] ?? issue.message}`,
      ),
      USAGE,
    ].join('\n'),
  );
}

async function applySsoOptions(transaction: Transaction, options: Options): Promise<string> {
  const sso = parseOptions(SsoOptionsSchema, {
    ...options,
    OIDC_CLIENT_SECRET: process.env.OIDC_CLIENT_SECRET,
  });
  await configureSingleSignOn(transaction, sso['company-id'], {
    issuer: sso.issuer,
    clientId: sso['client-id'],
    clientSecret: sso.OIDC_CLIENT_SECRET,
    domains: sso.domain,
  });
  return `Single sign-on is set for ${sso.domain.join(', ')}. Its redirect URI is PUBLIC_URL/auth/sso/callback.`;
}

/** Returns the lines to print once the transaction has committed. */
async function applyOptions(transaction: Transaction, options: Options): Promise<string[]> {
  if ('company-id' in options) return [await applySsoOptions(transaction, options)];
  const {
    name,
    'manager-email': managerEmail,
    'travel-desk-phone': travelDeskPhone,
  } = parseOptions(CompanyOptionsSchema, options);
  const { companyId, isManagerInvited } = await createCompany(
    transaction,
    { name, managerEmail, travelDeskPhone },
    Date.now(),
  );
  const lines = [
    `Created ${name} with id ${companyId}.`,
    isManagerInvited
      ? `${managerEmail} has no account. The running server mails them an invitation to become the manager.`
      : `${managerEmail} is its manager.`,
  ];
  if (Object.keys(SsoOptionsSchema.entries).some((optionName) => optionName in options)) {
    lines.push(await applySsoOptions(transaction, { ...options, 'company-id': companyId }));
  }
  return lines;
}

await runCommand(async () => {
  const options = readOptions();
  if (Object.keys(options).length === 0) throw new OperatorError(USAGE);
  await runWithDatabase(async (database) => {
    const lines = await database.transaction().execute((transaction) => applyOptions(transaction, options));
    console.log(lines.join('\n'));
  });
});
