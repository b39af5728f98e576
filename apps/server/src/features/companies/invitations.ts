import { randomUUID } from 'node:crypto';
import { INVITATION_LIFETIME_DAYS, type Invitation } from '@business-travel/domain/companies';
import type { Locale } from '@business-travel/domain/locales';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import type { Database, Transaction } from '../../database';
import { ApiError } from '../../http';
import { getTranslator } from '../../i18n';
import { enqueueJob } from '../../jobs';
import { sendCompanyMailJob } from './jobs';
import { getCompany } from './membership';

interface NewInvitation {
  companyId: string;
  email: string;
  isManager: boolean;
  /** The language of the mail if the address has no account. */
  locale: Locale;
}

/** Selects the invitations that a company sent, or those that a user's verified address received. */
type InvitationFilter = { companyId: string } | { userId: string };
type StoredInvitation = Invitation & { companyId: string; isManager: boolean };

/** Inviting an address again extends its invitation and repeats the mail. */
export async function inviteMember(
  transaction: Transaction,
  { companyId, email, isManager, locale }: NewInvitation,
  now: Instant,
): Promise<void> {
  const invitee = await transaction
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.userId', 'users.id')
    .innerJoin('profiles', 'profiles.userId', 'users.id')
    .select(['companyId', 'locale'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (invitee?.companyId === companyId)
    throw new ApiError(409, 'already_member', 'email belongs to a member of this company');

  const expiresAt = now + INVITATION_LIFETIME_DAYS * DAY_MS;
  await transaction
    .insertInto('invitations')
    .values({ id: randomUUID(), companyId, email, isManager, expiresAt })
    .onConflict((conflict) => conflict.columns(['email', 'companyId']).doUpdateSet({ expiresAt }))
    .execute();

  const t = getTranslator(invitee?.locale ?? locale, 'companies');
  const values = {
    company: (await getCompany(transaction, companyId)).name,
    email,
    days: INVITATION_LIFETIME_DAYS,
  };
  await enqueueJob(transaction, sendCompanyMailJob, {
    payload: { to: email, subject: t('invitation.subject', values), text: t('invitation.text', values) },
  });
}

export function listInvitations(
  database: Database,
  filter: InvitationFilter,
  now: Instant,
): Promise<StoredInvitation[]> {
  return database
    .selectFrom('invitations')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['invitations.id', 'companyId', 'name as companyName', 'email', 'isManager', 'expiresAt'])
    .where('expiresAt', '>', now)
    .where((expression) =>
      'companyId' in filter
        ? expression('companyId', '=', filter.companyId)
        : expression(
            'email',
            '=',
            database.selectFrom('users').select('users.email').where('users.id', '=', filter.userId),
          ),
    )
    .orderBy('email')
    .execute();
}

/** Throws a 404 unless `id` is one of the invitations that `filter` selects. */
export async function deleteInvitation(
  database: Database,
  id: string,
  filter: InvitationFilter,
  now: Instant,
): Promise<StoredInvitation> {
  const invitation = (await listInvitations(database, filter, now)).find((candidate) => candidate.id === id);
  if (!invitation) throw new ApiError(404, 'not_found', `id (${id}) is not an open invitation`);
  await database.deleteFrom('invitations').where('id', '=', id).execute();
  return invitation;
}
