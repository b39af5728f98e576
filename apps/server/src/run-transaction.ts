import type { Instant } from '@business-travel/domain/time';
import type { ServerContext } from './context';
import type { Transaction } from './database';

/** Runs `operation` in a transaction, with one reading of the clock for all its writes. */
export function runTransaction<TResult>(
  { database, adapters }: ServerContext,
  operation: (transaction: Transaction, now: Instant) => Promise<TResult>,
): Promise<TResult> {
  return database.transaction().execute((transaction) => operation(transaction, adapters.clock.now()));
}
