import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@business-travel/domain/auth';
import type { SsoFinishRequest, SsoStartRequest } from '@business-travel/domain/companies';
import { MINUTE_MS } from '@business-travel/domain/time';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http';
import { startSession } from '../auth';
import { findProviderByEmail, resolveSsoUser, SsoError } from './sso-accounts';

export const SSO_CALLBACK_PATH = '/auth/sso/callback';
const ATTEMPT_LIFETIME_MS = 15 * MINUTE_MS;
const CODE_LIFETIME_MS = 2 * MINUTE_MS;

function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the provider's authorization URL for the company that owns the address's domain. */
export async function startSignOn(
  { database, adapters, config, logger }: ServerContext,
  { email, locale, appChallenge }: SsoStartRequest,
): Promise<string> {
  const provider = await findProviderByEmail(database, email);
  if (!provider || !config.PUBLIC_URL) {
    throw new ApiError(
      404,
      'sso_not_configured',
      'The domain of email has no provider, or PUBLIC_URL is not set',
    );
  }
  const checks = { state: generateSecret(), nonce: generateSecret(), codeVerifier: generateSecret() };
  const { companyId } = provider;
  const expiresAt = adapters.clock.now() + ATTEMPT_LIFETIME_MS;
  await database
    .insertInto('ssoAttempts')
    .values({ ...checks, companyId, appChallenge, locale, expiresAt })
    .execute();
  try {
    const redirectUri = config.PUBLIC_URL + SSO_CALLBACK_PATH;
    return await adapters.oidcClient.buildAuthorizationUrl(provider, {
      ...checks,
      redirectUri,
      loginHint: email,
    });
  } catch (error) {
    logger.warn({ error, companyId }, 'OIDC discovery failed');
    throw new ApiError(502, 'provider_failed', 'The identity provider did not respond');
  }
}

/** Handles the provider's redirect, and returns a single-use code for the app that started the attempt. */
export async function issueAppCode(context: ServerContext, parameters: URLSearchParams): Promise<string> {
  const { database, adapters, config } = context;
  const attempt = await database
    .deleteFrom('ssoAttempts')
    .where('state', '=', parameters.get('state') ?? '')
    .where('expiresAt', '>', adapters.clock.now())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new SsoError('provider_failed', 'state is unknown, expired or already used'),
    );
  const provider = await database
    .selectFrom('ssoProviders')
    .selectAll()
    .where('companyId', '=', attempt.companyId)
    .executeTakeFirstOrThrow();
  const callbackUrl = new URL(`${config.PUBLIC_URL}${SSO_CALLBACK_PATH}?${parameters}`);
  const identity = await adapters.oidcClient.fetchIdentity(provider, callbackUrl, attempt);

  const code = generateSecret();
  await database.transaction().execute(async (transaction) => {
    const userId = await resolveSsoUser(context, transaction, attempt, identity);
    const expiresAt = adapters.clock.now() + CODE_LIFETIME_MS;
    await transaction
      .insertInto('ssoCodes')
      .values({ codeHash: hash('sha256', code), userId, appChallenge: attempt.appChallenge, expiresAt })
      .execute();
  });
  return code;
}

export async function redeemAppCode(
  context: ServerContext,
  { code, appVerifier }: SsoFinishRequest,
): Promise<Session> {
  const { database, adapters } = context;
  const { userId } = await database
    .deleteFrom('ssoCodes')
    .where('codeHash', '=', hash('sha256', code))
    .where('appChallenge', '=', hash('sha256', appVerifier))
    .where('expiresAt', '>', adapters.clock.now())
    .returning('userId')
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(400, 'invalid_code', 'code is expired, already used or bound to another appVerifier'),
    );
  return startSession(
    context,
    await database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(),
  );
}
