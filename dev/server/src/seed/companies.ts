import type { Profile } from '@business-travel/domain/accounts';
import type { Session } from '@business-travel/domain/auth';
import { locationConsentsTable } from '@business-travel/domain/safety';
import type { ServerContext } from '@business-travel/server/src/context';
import {
  configureSingleSignOn,
  createCompany,
  joinCompany,
} from '@business-travel/server/src/features/companies';
import type { OidcProvider } from '@business-travel/server/src/ports/oidc-client';
import { runTransaction } from '@business-travel/server/src/run-transaction';
import { seedRecords, seedUser } from './users';

/** Creates a company with `manager` as its first manager, and returns its id. */
export async function seedCompany(context: ServerContext, manager: Session): Promise<string> {
  const company = {
    name: 'Meridian Logistics',
    travelDeskPhone: '+44 20 7946 0100',
    managerEmail: manager.email,
  };
  const { companyId } = await runTransaction(context, (transaction, now) =>
    createCompany(transaction, company, now),
  );
  return companyId;
}

export function seedMembership(
  context: ServerContext,
  companyId: string,
  { userId }: Session,
): Promise<void> {
  return runTransaction(context, (transaction, now) =>
    joinCompany(transaction, { companyId, userId, isManager: false }, now),
  );
}

export async function seedMember(
  context: ServerContext,
  companyId: string,
  profileFields?: Partial<Profile> & { email?: string },
): Promise<Session> {
  const member = await seedUser(context, profileFields);
  await seedMembership(context, companyId, member);
  return member;
}

export function seedLocationConsent(
  context: ServerContext,
  user: Session,
  shareLocation: boolean,
): Promise<void> {
  return seedRecords(context, user, locationConsentsTable, [
    { id: user.userId, updatedAt: context.adapters.clock.now(), shareLocation },
  ]);
}

/** Lets addresses at `domain` sign on through `provider` to the company of the user `managerId`. */
export function seedSingleSignOn(
  context: ServerContext,
  managerId: string,
  domain: string,
  provider: OidcProvider,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { companyId } = await transaction
      .selectFrom('accounts')
      .select('companyId')
      .where('userId', '=', managerId)
      .executeTakeFirstOrThrow();
    if (companyId !== null)
      await configureSingleSignOn(transaction, companyId, { ...provider, domains: [domain] });
  });
}
