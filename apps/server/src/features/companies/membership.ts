import { hash } from 'node:crypto';
import { accountsTable, type Account } from '@business-travel/domain/accounts';
import { membershipsTable } from '@business-travel/domain/companies';
import { locationConsentsTable } from '@business-travel/domain/safety';
import type { Instant } from '@business-travel/domain/time';
import type { Database, Transaction } from '../../database';
import { ApiError } from '../../http';
import { deleteRecords, lockUsers, saveRecord, saveRecords } from '../../sync';
import { withdrawSafetyRequests } from '../alerts';
import { assertNotLastManager } from './managers';
import { getMember } from './members';
import type { Company } from './tables';

interface MemberKey {
  companyId: string;
  userId: string;
}

export function getCompany(database: Database, companyId: string): Promise<Company> {
  return database.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
}

/** Serializes the changes to one company's members. */
function lockCompany(transaction: Transaction, companyId: string): Promise<Company> {
  return transaction
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

async function lockAccount(transaction: Transaction, userId: string): Promise<Account> {
  await lockUsers(transaction, [userId]);
  return transaction
    .selectFrom('accounts')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

function publishMemberships(
  transaction: Transaction,
  company: Company,
  userIds: string[],
  now: Instant,
): Promise<void> {
  const fields = { companyName: company.name, travelDeskPhone: company.travelDeskPhone, updatedAt: now };
  return saveRecords(
    transaction,
    membershipsTable,
    userIds.map((userId) => ({ ...fields, userId, id: userId })),
  );
}

/** Consent is given to one company, so it does not carry over to the next. */
function revokeLocationConsent(transaction: Transaction, userId: string, now: Instant): Promise<void> {
  return saveRecord(transaction, locationConsentsTable, userId, {
    id: userId,
    shareLocation: false,
    updatedAt: now,
  });
}

export async function joinCompany(
  transaction: Transaction,
  { companyId, userId, isManager }: MemberKey & { isManager: boolean },
  now: Instant,
): Promise<void> {
  const company = await lockCompany(transaction, companyId);
  const account = await lockAccount(transaction, userId);
  if (account.companyId !== null)
    throw new ApiError(409, 'already_member', `userId (${userId}) already has a company`);
  await saveRecord(transaction, accountsTable, userId, { ...account, companyId, isManager, updatedAt: now });
  await publishMemberships(transaction, company, [userId], now);
  await revokeLocationConsent(transaction, userId, now);

  const { email } = await getMember(transaction, companyId, userId);
  await transaction
    .deleteFrom('invitations')
    .where('companyId', '=', companyId)
    .where('email', '=', email)
    .execute();
  await transaction
    .deleteFrom('removedMembers')
    .where('companyId', '=', companyId)
    .where('emailHash', '=', hash('sha256', email))
    .execute();
}

export async function leaveCompany(transaction: Transaction, userId: string, now: Instant): Promise<void> {
  await assertNotLastManager(transaction, userId);
  const account = await lockAccount(transaction, userId);
  await saveRecord(transaction, accountsTable, userId, {
    ...account,
    companyId: null,
    isManager: false,
    updatedAt: now,
  });
  await deleteRecords(transaction, membershipsTable, userId, [userId]);
  await revokeLocationConsent(transaction, userId, now);
  await withdrawSafetyRequests(transaction, userId, now);
  await transaction.deleteFrom('ssoIdentities').where('userId', '=', userId).execute();
}

export async function removeMember(
  transaction: Transaction,
  { companyId, userId }: MemberKey,
  now: Instant,
): Promise<void> {
  await lockCompany(transaction, companyId);
  const { email } = await getMember(transaction, companyId, userId);
  await leaveCompany(transaction, userId, now);
  await transaction
    .insertInto('removedMembers')
    .values({ companyId, emailHash: hash('sha256', email) })
    .execute();
}

export async function wasMemberRemoved(
  database: Database,
  companyId: string,
  email: string,
): Promise<boolean> {
  const removal = await database
    .selectFrom('removedMembers')
    .select('companyId')
    .where('companyId', '=', companyId)
    .where('emailHash', '=', hash('sha256', email))
    .executeTakeFirst();
  return removal !== undefined;
}

export async function setMemberRole(
  transaction: Transaction,
  { companyId, userId, isManager }: MemberKey & { isManager: boolean },
  now: Instant,
): Promise<void> {
  await lockCompany(transaction, companyId);
  await getMember(transaction, companyId, userId);
  if (!isManager) await assertNotLastManager(transaction, userId);
  const account = await lockAccount(transaction, userId);
  await saveRecord(transaction, accountsTable, userId, { ...account, isManager, updatedAt: now });
}

export async function setTravelDeskPhone(
  transaction: Transaction,
  companyId: string,
  travelDeskPhone: string | null,
  now: Instant,
): Promise<void> {
  const company = await transaction
    .updateTable('companies')
    .set({ travelDeskPhone })
    .where('id', '=', companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const members = await transaction
    .selectFrom('accounts')
    .select('userId')
    .where('companyId', '=', companyId)
    .execute();
  await publishMemberships(
    transaction,
    company,
    members.map(({ userId }) => userId),
    now,
  );
}
