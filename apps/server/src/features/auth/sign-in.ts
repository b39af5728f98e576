import type {
  CodeSignInRequest,
  PasswordResetRequest,
  PasswordSignInRequest,
  Session,
  SignUpRequest,
} from '@business-travel/domain/auth';
import { MINUTE_MS } from '@business-travel/domain/time';
import type { ServerContext } from '../../context';
import { ApiError, createSessionToken, defineRateLimit } from '../../http';
import { createUser, findUserByEmail, type User } from '../accounts';
import { redeemAuthCode } from './auth-codes';
import { hashSecret, verifySecret } from './secrets';

const passwordAttemptLimit = defineRateLimit({
  name: 'password-attempts',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
});

export async function startSession({ database, adapters }: ServerContext, user: User): Promise<Session> {
  const token = await createSessionToken(database, user.id, adapters.clock.now());
  return { token, userId: user.id, email: user.email };
}

/** The account can be deleted between sending a code and redeeming it. */
async function getCodeRecipient({ database }: ServerContext, email: string): Promise<User> {
  const user = await findUserByEmail(database, email);
  if (!user) throw new ApiError(400, 'invalid_code', 'code belongs to a deleted account');
  return user;
}

/** The account is created together with the proof of its address, so no unverified account exists. */
export async function signUp(context: ServerContext, request: SignUpRequest): Promise<Session> {
  await redeemAuthCode(context, request, 'sign_up');
  if (await findUserByEmail(context.database, request.email)) {
    throw new ApiError(400, 'invalid_code', 'code was issued before the account was created');
  }
  const passwordHash = await hashSecret(request.password);
  const user = await context.database
    .transaction()
    .execute((transaction) => createUser(context, transaction, { ...request, passwordHash }));
  return startSession(context, user);
}

export async function signInWithPassword(
  context: ServerContext,
  { email, password }: PasswordSignInRequest,
): Promise<Session> {
  await passwordAttemptLimit.consumeRequest(context, email);
  const user = await findUserByEmail(context.database, email);
  const isMatch = await verifySecret(user?.passwordHash, password);
  if (!user || !isMatch)
    throw new ApiError(400, 'invalid_credentials', 'email and password do not match an account');
  await passwordAttemptLimit.resetCount(context, email);
  return startSession(context, user);
}

export async function signInWithCode(context: ServerContext, request: CodeSignInRequest): Promise<Session> {
  await redeemAuthCode(context, request, 'sign_in');
  return startSession(context, await getCodeRecipient(context, request.email));
}

/** Ends every existing session of the account. */
export async function resetPassword(context: ServerContext, request: PasswordResetRequest): Promise<Session> {
  await redeemAuthCode(context, request, 'password_reset');
  const user = await getCodeRecipient(context, request.email);
  const passwordHash = await hashSecret(request.password);
  await context.database.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await transaction.deleteFrom('sessions').where('userId', '=', user.id).execute();
  });
  await passwordAttemptLimit.resetCount(context, request.email);
  return startSession(context, user);
}
