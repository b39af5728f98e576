import { randomUUID } from 'node:crypto';
import { DEFAULT_LOCALE } from '@business-travel/domain/locales';
import type { Instant } from '@business-travel/domain/time';
import { uniq } from 'es-toolkit';
import { isAnyOf, type Transaction } from '../../database';
import { OperatorError } from '../../operator-error';
import type { OidcProvider } from '../../ports/oidc-client';
import { inviteMember } from './invitations';
import { joinCompany } from './membership';

interface NewCompany {
  name: string;
  travelDeskPhone: string | null;
  managerEmail: string;
}

/** The account of `managerEmail` becomes the first manager. Without an account, the address is invited as one. */
export async function createCompany(
  transaction: Transaction,
  { name, travelDeskPhone, managerEmail }: NewCompany,
  now: Instant,
): Promise<{ companyId: string; isManagerInvited: boolean }> {
  const manager = await transaction
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.userId', 'users.id')
    .select(['userId', 'companyId'])
    .where('email', '=', managerEmail)
    .executeTakeFirst();
  if (manager?.companyId)
    throw new OperatorError(`${managerEmail} already belongs to company ${manager.companyId}`);

  const companyId = randomUUID();
  await transaction.insertInto('companies').values({ id: companyId, name, travelDeskPhone }).execute();
  if (manager) await joinCompany(transaction, { companyId, userId: manager.userId, isManager: true }, now);
  else
    await inviteMember(
      transaction,
      { companyId, email: managerEmail, isManager: true, locale: DEFAULT_LOCALE },
      now,
    );
  return { companyId, isManagerInvited: !manager };
}

/** Replaces the company's provider and e-mail domains. A domain belongs to one company. */
export async function configureSingleSignOn(
  transaction: Transaction,
  companyId: string,
  { domains, issuer, clientId, clientSecret }: OidcProvider & { domains: string[] },
): Promise<void> {
  await transaction
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow(() => new OperatorError(`Company ${companyId} does not exist`));
  await transaction.deleteFrom('ssoProviders').where('companyId', '=', companyId).execute();
  const conflict = await transaction
    .selectFrom('ssoDomains')
    .selectAll()
    .where(isAnyOf('domain', domains))
    .executeTakeFirst();
  if (conflict)
    throw new OperatorError(`${conflict.domain} already belongs to company ${conflict.companyId}`);

  await transaction
    .insertInto('ssoProviders')
    .values({ companyId, issuer, clientId, clientSecret })
    .execute();
  await transaction
    .insertInto('ssoDomains')
    .values(uniq(domains).map((domain) => ({ domain, companyId })))
    .execute();
}
