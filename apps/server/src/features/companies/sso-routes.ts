import { SessionSchema } from '@business-travel/domain/auth';
import {
  SsoFinishRequestSchema,
  SsoStartRequestSchema,
  SsoStartResponseSchema,
} from '@business-travel/domain/companies';
import { MINUTE_MS } from '@business-travel/domain/time';
import { definePublicRoute, defineRateLimit, type Route } from '../../http';
import { SsoError } from './sso-accounts';
import { issueAppCode, redeemAppCode, SSO_CALLBACK_PATH, startSignOn } from './sso-flow';

/** Generous, because a whole office can share one IP address. */
const attemptLimit = defineRateLimit({ name: 'sso-attempts', maxCount: 300, windowMs: 5 * MINUTE_MS });

export const ssoRoutes: Route[] = [
  definePublicRoute(
    {
      method: 'POST',
      path: '/auth/sso/start',
      summary: 'Start company single sign-on for a work address',
      body: SsoStartRequestSchema,
      response: SsoStartResponseSchema,
    },
    async ({ context, body, clientAddress }) => {
      await attemptLimit.consumeRequest(context, clientAddress);
      return { authorizationUrl: await startSignOn(context, body) };
    },
  ),
  definePublicRoute(
    {
      method: 'GET',
      path: SSO_CALLBACK_PATH,
      summary: "Take the provider's response and redirect to the app",
    },
    async ({ context, request }) => {
      const appUrl = new URL(context.config.SSO_APP_URL);
      try {
        appUrl.searchParams.set('code', await issueAppCode(context, new URL(request.url).searchParams));
      } catch (error) {
        context.logger.warn({ error }, 'Single sign-on failed');
        appUrl.searchParams.set('error', error instanceof SsoError ? error.failure : 'provider_failed');
      }
      return new Response(null, {
        status: 302,
        headers: { Location: appUrl.href, 'Cache-Control': 'no-store' },
      });
    },
  ),
  definePublicRoute(
    {
      method: 'POST',
      path: '/auth/sso/finish',
      summary: 'Exchange the single-use code for a session',
      body: SsoFinishRequestSchema,
      response: SessionSchema,
    },
    ({ context, body }) => redeemAppCode(context, body),
  ),
];
