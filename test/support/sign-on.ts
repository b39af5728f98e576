import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { startIdentityProvider } from '@business-travel/dev-server/src/identity-provider';
import { seedSingleSignOn } from '@business-travel/dev-server/src/seed/companies';
import { createTestCompany } from './companies';

export const APP_VERIFIER = 'v'.repeat(64);

/** A company with its own e-mail domain and a running provider. The caller stops `provider`. */
export async function createSignOnCompany(server) {
  server.context.config.PUBLIC_URL = server.url;
  const company = await createTestCompany(server);
  const provider = await startIdentityProvider(server.url);
  const domain = `${company.id}.example.com`;
  await seedSingleSignOn(server.context, company.manager.userId, domain, provider);
  return { ...company, domain, provider };
}

export function buildSignOnRequest(email) {
  return { email, locale: 'en', appChallenge: hash('sha256', APP_VERIFIER) };
}

export function startSignOn(server, email) {
  return server.anonymousApi.post('auth/sso/start', { json: buildSignOnRequest(email) });
}

/** Acts as the browser at the provider of `email`, where it signs in as `loginEmail`. */
export async function fetchCallbackUrl(server, email, loginEmail = email) {
  const cookies = [];
  let url = new URL((await startSignOn(server, email).json()).authorizationUrl);
  while (url.origin !== server.url) {
    const login = url.pathname.startsWith('/login/') && {
      method: 'POST',
      body: new URLSearchParams({ email: loginEmail }),
    };
    const { headers } = await fetch(url, {
      redirect: 'manual',
      headers: { Cookie: cookies.join('; ') },
      ...login,
    });
    cookies.push(...headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    url = new URL(headers.get('Location') ?? assert.fail(`${url.pathname} did not redirect`), url);
  }
  return url;
}

/** The query parameters with which the browser returns to the app. */
export async function followCallback(url) {
  const { headers } = await fetch(url, { redirect: 'manual' });
  return Object.fromEntries(new URL(headers.get('Location')).searchParams);
}
