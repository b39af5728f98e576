import { sql } from 'kysely';
import type { Transaction } from './tables';

/** Serializes the transactions that pass the same `lockName`, where no row exists to lock. */
export async function acquireAdvisoryLock(transaction: Transaction, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${lockName}))`.execute(transaction);
}
