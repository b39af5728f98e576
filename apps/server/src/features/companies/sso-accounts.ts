import { MAX_DISPLAY_NAME_LENGTH } from '@business-travel/domain/accounts';
import { EmailSchema } from '@business-travel/domain/auth';
import type { SsoFailure } from '@business-travel/domain/companies';
import type { Locale } from '@business-travel/domain/locales';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../database';
import { sanitizeText } from '../../database/sanitize-text';
import type { OidcIdentity, OidcProvider } from '../../ports/oidc-client';
import { createUser, findUserByEmail } from '../accounts';
import { listInvitations } from './invitations';
import { joinCompany, wasMemberRemoved } from './membership';

export class SsoError extends Error {
  constructor(
    readonly failure: SsoFailure,
    message: string,
  ) {
    super(message);
  }
}

export function findProviderByEmail(
  database: Database,
  email: string,
): Promise<(OidcProvider & { companyId: string }) | undefined> {
  return database
    .selectFrom('ssoDomains')
    .innerJoin('ssoProviders', 'ssoProviders.companyId', 'ssoDomains.companyId')
    .selectAll('ssoProviders')
    .where('domain', '=', email.slice(email.lastIndexOf('@') + 1))
    .executeTakeFirst();
}

/** A provider speaks only for verified addresses in its own company's domains. */
async function getTrustedEmail(
  database: Database,
  companyId: string,
  identity: OidcIdentity,
): Promise<string> {
  const { success, output: email } = v.safeParse(EmailSchema, identity.verifiedEmail);
  if (success && (await findProviderByEmail(database, email))?.companyId === companyId) return email;
  throw new SsoError(
    'address_refused',
    `The address is unverified or outside the domains of companyId (${companyId})`,
  );
}

async function admitMember(
  { adapters }: ServerContext,
  transaction: Transaction,
  { companyId, userId, email }: { companyId: string; userId: string; email: string },
): Promise<void> {
  const now = adapters.clock.now();
  const account = await transaction
    .selectFrom('accounts')
    .select('companyId')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (account.companyId === companyId) return;
  if (account.companyId !== null)
    throw new SsoError('membership_refused', `userId (${userId}) belongs to another company`);

  const invitations = await listInvitations(transaction, { userId }, now);
  const invitation = invitations.find((candidate) => candidate.companyId === companyId);
  if (!invitation && (await wasMemberRemoved(transaction, companyId, email))) {
    throw new SsoError('membership_refused', `userId (${userId}) was removed and has no new invitation`);
  }
  await joinCompany(transaction, { companyId, userId, isManager: invitation?.isManager ?? false }, now);
}

/** Finds, links or creates the account of `identity`, as a member of `companyId`. Returns the user's id. */
export async function resolveSsoUser(
  context: ServerContext,
  transaction: Transaction,
  { companyId, locale }: { companyId: string; locale: Locale },
  identity: OidcIdentity,
): Promise<string> {
  const { issuer, subject } = identity;
  const email = await getTrustedEmail(transaction, companyId, identity);
  const linkedUser = await transaction
    .selectFrom('ssoIdentities')
    .select('userId as id')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();
  const displayName = sanitizeText((identity.name?.trim() || email).slice(0, MAX_DISPLAY_NAME_LENGTH));
  const user =
    linkedUser ??
    (await findUserByEmail(transaction, email)) ??
    (await createUser(context, transaction, { email, passwordHash: null, displayName, locale }));

  await admitMember(context, transaction, { companyId, userId: user.id, email });
  if (!linkedUser)
    await transaction.insertInto('ssoIdentities').values({ issuer, subject, userId: user.id }).execute();
  return user.id;
}
