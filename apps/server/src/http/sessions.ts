import { hash, randomBytes } from 'node:crypto';
import { INVALID_SESSION_CODE } from '@business-travel/domain/api';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import type { ServerContext } from '../context';
import type { Database } from '../database';
import { ApiError } from './api-error';

declare module '../database/tables' {
  interface Tables {
    sessions: { tokenHash: string; userId: string; expiresAt: Instant };
  }
}

export interface SessionUser {
  id: string;
  companyId: string | null;
  isManager: boolean;
  /** Identifies the session of this request. */
  tokenHash: string;
}

/** A session expires after this long without a request. */
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const TOKEN_BYTE_COUNT = 32;

export async function createSessionToken(database: Database, userId: string, now: Instant): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ tokenHash: hash('sha256', token), userId, expiresAt: now + SESSION_IDLE_TIMEOUT_MS })
    .execute();
  return token;
}

/** Resolves the bearer token in `authorization`, and extends its session at most once a day. */
export async function authenticateRequest(
  { database, adapters }: ServerContext,
  authorization: string | undefined,
): Promise<SessionUser> {
  const now = adapters.clock.now();
  const tokenHash = hash('sha256', authorization?.replace(/^Bearer /i, '') ?? '');
  const session = await database
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.userId', 'sessions.userId')
    .select(['sessions.userId', 'expiresAt', 'companyId', 'isManager'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!session)
    throw new ApiError(401, INVALID_SESSION_CODE, 'The bearer token is missing, unknown or expired');

  const expiresAt = now + SESSION_IDLE_TIMEOUT_MS;
  if (expiresAt - session.expiresAt > DAY_MS) {
    await database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  return { id: session.userId, companyId: session.companyId, isManager: session.isManager, tokenHash };
}
