import { alertsTable } from '@business-travel/domain/alerts';
import type { Instant } from '@business-travel/domain/time';
import type { Transaction } from '../../database';
import { saveRecords } from '../../sync';

/** The user's entries stay in their feed, but no longer ask for a reply. The caller must have locked the user. */
export async function withdrawSafetyRequests(
  transaction: Transaction,
  userId: string,
  now: Instant,
): Promise<void> {
  const requests = await transaction
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', userId)
    .where('needsSafetyReply', '=', true)
    .execute();
  const records = requests.map((alert) => ({ ...alert, needsSafetyReply: false, updatedAt: now }));
  await saveRecords(transaction, alertsTable, records);
}
