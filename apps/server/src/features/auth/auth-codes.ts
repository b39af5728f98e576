import { randomInt } from 'node:crypto';
import { AUTH_CODE_LENGTH, AUTH_CODE_LIFETIME_MIN, type AuthCodePurpose } from '@business-travel/domain/auth';
import { MINUTE_MS } from '@business-travel/domain/time';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http';
import { hashSecret, verifySecret } from './secrets';

const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code for the same address and purpose. */
export async function issueAuthCode(
  { database, adapters }: ServerContext,
  email: string,
  purpose: AuthCodePurpose,
): Promise<string> {
  const code = String(randomInt(10 ** AUTH_CODE_LENGTH)).padStart(AUTH_CODE_LENGTH, '0');
  const state = {
    codeHash: await hashSecret(code),
    attemptCount: 0,
    expiresAt: adapters.clock.now() + AUTH_CODE_LIFETIME_MIN * MINUTE_MS,
  };
  await database
    .insertInto('authCodes')
    .values({ email, purpose, ...state })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(state))
    .execute();
  return code;
}

/** Counts the attempt before verifying it and deletes the code afterwards, so concurrent requests gain nothing. */
export async function redeemAuthCode(
  { database, adapters }: ServerContext,
  { email, code }: { email: string; code: string },
  purpose: AuthCodePurpose,
): Promise<void> {
  const invalidCodeError = new ApiError(400, 'invalid_code', 'code is wrong, expired or already used');
  const stored = await database
    .updateTable('authCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', adapters.clock.now())
    .returning('codeHash')
    .executeTakeFirst();
  const isMatch = await verifySecret(stored?.codeHash, code);
  if (!stored || !isMatch) throw invalidCodeError;

  await database
    .deleteFrom('authCodes')
    .where('email', '=', email)
    .where('codeHash', '=', stored.codeHash)
    .returning('email')
    .executeTakeFirstOrThrow(() => invalidCodeError);
}
