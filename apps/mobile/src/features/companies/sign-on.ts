import { SessionSchema } from '@business-travel/domain/auth';
import { SsoStartResponseSchema } from '@business-travel/domain/companies';
import type { Locale } from '@business-travel/domain/locales';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { ApiError, createApiClient } from '../../api';
import type { AppServices } from '../../services';

/** Signs in through the company's provider. It resolves without a session if the user closes the browser. */
export async function signOnWithCompany(
  { adapters, sessionManager }: AppServices,
  email: string,
  locale: Locale,
): Promise<void> {
  const api = createApiClient(adapters.network);
  // Another app can claim the return URL, but its code is useless without this secret.
  const appVerifier = randomUUID() + randomUUID();
  const appChallenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, appVerifier);
  const { authorizationUrl } = await api.requestJson('auth/sso/start', SsoStartResponseSchema, {
    method: 'post',
    json: { email, locale, appChallenge },
  });

  const returnUrl = await adapters.authBrowser.openAuthSession(authorizationUrl);
  if (returnUrl === null) return;
  const { searchParams } = new URL(returnUrl);
  const failure = searchParams.get('error');
  if (failure !== null) throw new ApiError(400, failure, `Single sign-on ended with error (${failure})`);

  const json = { code: searchParams.get('code'), appVerifier };
  await sessionManager.startSession(
    await api.requestJson('auth/sso/finish', SessionSchema, { method: 'post', json }),
  );
}
