import {
  AuthCodeRequestSchema,
  CodeSignInRequestSchema,
  PasswordResetRequestSchema,
  PasswordSignInRequestSchema,
  SessionSchema,
  SignUpRequestSchema,
  type Session,
} from '@business-travel/domain/auth';
import { MINUTE_MS } from '@business-travel/domain/time';
import type * as v from 'valibot';
import type { ServerContext } from '../../context';
import { definePublicRoute, defineRateLimit, defineRoute, type Route } from '../../http';
import { enqueueJob } from '../../jobs';
import { sendAuthCodeJob } from './jobs';
import { resetPassword, signInWithCode, signInWithPassword, signUp } from './sign-in';

/** Generous, because a whole office can share one IP address. */
const clientAddressLimit = defineRateLimit({ name: 'auth-requests', maxCount: 300, windowMs: 5 * MINUTE_MS });
const codeRequestLimit = defineRateLimit({ name: 'code-requests', maxCount: 5, windowMs: 15 * MINUTE_MS });

function defineSessionRoute<TBody>(
  description: { path: string; summary: string; body: v.GenericSchema<unknown, TBody> },
  createSession: (context: ServerContext, body: TBody) => Promise<Session>,
): Route {
  return definePublicRoute(
    { ...description, method: 'POST', response: SessionSchema },
    async ({ context, body, clientAddress }) => {
      await clientAddressLimit.consumeRequest(context, clientAddress);
      return createSession(context, body);
    },
  );
}

export const authRoutes: Route[] = [
  definePublicRoute(
    { method: 'POST', path: '/auth/codes', summary: 'E-mail a single-use code', body: AuthCodeRequestSchema },
    async ({ context, body, clientAddress }) => {
      await clientAddressLimit.consumeRequest(context, clientAddress);
      await codeRequestLimit.consumeRequest(context, body.email);
      await enqueueJob(context.database, sendAuthCodeJob, { payload: body });
    },
  ),
  defineSessionRoute(
    { path: '/auth/sign-up', summary: 'Create an account with an e-mailed code', body: SignUpRequestSchema },
    signUp,
  ),
  defineSessionRoute(
    { path: '/auth/sign-in', summary: 'Sign in with a password', body: PasswordSignInRequestSchema },
    signInWithPassword,
  ),
  defineSessionRoute(
    {
      path: '/auth/sign-in-with-code',
      summary: 'Sign in with an e-mailed code',
      body: CodeSignInRequestSchema,
    },
    signInWithCode,
  ),
  defineSessionRoute(
    {
      path: '/auth/reset-password',
      summary: 'Set a new password and end other sessions',
      body: PasswordResetRequestSchema,
    },
    resetPassword,
  ),
  defineRoute(
    { method: 'POST', path: '/auth/sign-out', summary: 'End this session' },
    async ({ context, user }) => {
      await context.database.deleteFrom('sessions').where('tokenHash', '=', user.tokenHash).execute();
    },
  ),
];
