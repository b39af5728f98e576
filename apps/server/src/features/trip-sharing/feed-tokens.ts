import { randomBytes } from 'node:crypto';
import type { Database } from '../../database';

const TOKEN_BYTE_COUNT = 32;

export async function findFeedToken(database: Database, userId: string): Promise<string | undefined> {
  const feed = await database
    .selectFrom('calendarFeeds')
    .select('token')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return feed?.token;
}

export async function findFeedUserId(database: Database, token: string): Promise<string | undefined> {
  const feed = await database
    .selectFrom('calendarFeeds')
    .select('userId')
    .where('token', '=', token)
    .executeTakeFirst();
  return feed?.userId;
}

/** Returns the user's existing token, or creates one. */
export async function ensureFeedToken(database: Database, userId: string): Promise<string> {
  const { token } = await database
    .insertInto('calendarFeeds')
    .values({ userId, token: randomBytes(TOKEN_BYTE_COUNT).toString('base64url') })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning('token')
    .executeTakeFirstOrThrow();
  return token;
}

export async function revokeFeedToken(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}
