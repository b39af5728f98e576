import type { Locale } from '@business-travel/domain/locales';
import type { Database, Transaction } from '../../database';
import { ApiError, type SessionUser } from '../../http';
import { enqueueJobs } from '../../jobs';
import { enqueueNotifications } from '../notifications';
import { sendCompanyMailJob } from './jobs';

export interface Manager {
  id: string;
  companyId: string;
}

/** Every manager route calls this first, and limits its queries to the returned `companyId`. */
export function requireManager({ id, companyId, isManager }: SessionUser): Manager {
  if (!isManager || companyId === null) throw new ApiError(403, 'forbidden', 'This route requires a manager');
  return { id, companyId };
}

/** Throws a 409 `last_manager`. It locks the company, so call it before `lockUsers` and in the same transaction as the change. */
export async function assertNotLastManager(transaction: Transaction, userId: string): Promise<void> {
  const companyId = transaction.selectFrom('accounts').select('companyId').where('userId', '=', userId);
  await transaction
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .execute();
  const managers = await transaction
    .selectFrom('accounts')
    .select('userId')
    .where('companyId', '=', companyId)
    .where('isManager', '=', true)
    .execute();
  if (managers.length === 1 && managers[0]?.userId === userId) {
    throw new ApiError(409, 'last_manager', `userId (${userId}) is the only manager of their company`);
  }
}

/** Sends a push message that opens `path`, and a mail, to each manager in their own language. */
export async function notifyManagers(
  transaction: Database,
  { companyId, path }: { companyId: string; path: string },
  buildMessage: (locale: Locale) => { title: string; body: string },
): Promise<void> {
  const managers = await transaction
    .selectFrom('accounts')
    .innerJoin('profiles', 'profiles.userId', 'accounts.userId')
    .innerJoin('users', 'users.id', 'accounts.userId')
    .select(['accounts.userId', 'email', 'locale'])
    .where('companyId', '=', companyId)
    .where('isManager', '=', true)
    .execute();
  const messages = managers.map((manager) => ({ ...manager, ...buildMessage(manager.locale) }));
  await enqueueNotifications(
    transaction,
    messages.map(({ userId, title, body }) => ({
      userId,
      title,
      body,
      channelId: 'safety',
      data: { type: 'route', path },
    })),
  );
  await enqueueJobs(
    transaction,
    sendCompanyMailJob,
    messages.map(({ email, title, body }) => ({ payload: { to: email, subject: title, text: body } })),
  );
}
