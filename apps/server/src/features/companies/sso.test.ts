import { accountsTable } from '@business-travel/domain/accounts';
import { MINUTE_MS } from '@business-travel/domain/time';
import { readErrorCode } from '@business-travel/test/companies';
import { setUpTestServer } from '@business-travel/test/server';
import {
  APP_VERIFIER,
  createSignOnCompany,
  fetchCallbackUrl,
  followCallback,
  startSignOn,
} from '@business-travel/test/sign-on';
import { afterAll, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const [company, otherCompany] = [await createSignOnCompany(server), await createSignOnCompany(server)];
afterAll(() => [company, otherCompany].forEach(({ provider }) => provider.stop()));

function generateEmail({ domain }, prefix = 'alex') {
  return `${prefix}.${crypto.randomUUID().slice(0, 8)}@${domain}`;
}

async function authenticateAtProvider(email, loginEmail) {
  return followCallback(await fetchCallbackUrl(server, email, loginEmail));
}

function redeemCode({ code }, appVerifier = APP_VERIFIER) {
  return server.anonymousApi.post('auth/sso/finish', { json: { code, appVerifier } });
}

async function createRemovedMember() {
  const member = await company.createTraveller({ email: generateEmail(company) });
  await company.manager.api.delete(`company/members/${member.userId}`);
  return member;
}

describe('single sign-on', () => {
  it('creates a member of the company that owns the domain', async () => {
    const session = await redeemCode(await authenticateAtProvider(generateEmail(company))).json();

    expect(await server.pullRecords(session, accountsTable)).toMatchObject([
      { companyId: company.id, isManager: false },
    ]);
  });

  it('links an existing account with the same address', async () => {
    const user = await server.createUser({ email: generateEmail(company) });

    expect(await redeemCode(await authenticateAtProvider(user.email)).json()).toMatchObject({
      userId: user.userId,
    });
  });

  it('finds an account by its identity after its address changed', async () => {
    const email = generateEmail(company);
    const { userId } = await redeemCode(await authenticateAtProvider(email)).json();
    await server.database
      .updateTable('users')
      .set({ email: generateEmail(company) })
      .where('id', '=', userId)
      .execute();

    expect(await redeemCode(await authenticateAtProvider(email)).json()).toMatchObject({ userId });
  });

  it('reports a domain without a provider', async () => {
    expect(await readErrorCode(await startSignOn(server, 'alex@example.org'))).toBe('sso_not_configured');
  });

  it("refuses an address in another company's domain", async () => {
    const { email } = await company.createTraveller({ email: generateEmail(company) });

    expect(await authenticateAtProvider(generateEmail(otherCompany), email)).toEqual({
      error: 'address_refused',
    });
  });

  it('refuses an account that belongs to another company', async () => {
    const { email } = await otherCompany.createTraveller({ email: generateEmail(company) });

    expect(await authenticateAtProvider(email)).toEqual({ error: 'membership_refused' });
  });

  it('refuses an unverified address', async () => {
    expect(await authenticateAtProvider(generateEmail(company, 'unverified'))).toEqual({
      error: 'address_refused',
    });
  });

  it('refuses a removed member', async () => {
    expect(await authenticateAtProvider((await createRemovedMember()).email)).toEqual({
      error: 'membership_refused',
    });
  });

  it('admits a removed member with a new invitation', async () => {
    const { email } = await createRemovedMember();
    await company.manager.api.post('company/invitations', { json: { email } });

    expect(await authenticateAtProvider(email)).toHaveProperty('code');
  });

  it('refuses a callback with an unknown state', async () => {
    const url = await fetchCallbackUrl(server, generateEmail(company));
    url.searchParams.set('state', 'other');

    expect(await followCallback(url)).toEqual({ error: 'provider_failed' });
  });

  it.each(['nonce', 'codeVerifier'])('refuses a response for another %s', async (column) => {
    const url = await fetchCallbackUrl(server, generateEmail(company));
    await server.database.updateTable('ssoAttempts').set(column, 'x'.repeat(43)).execute();

    expect(await followCallback(url)).toEqual({ error: 'provider_failed' });
  });
});

describe('POST /auth/sso/finish', () => {
  it('refuses a code from another app instance', async () => {
    const response = await redeemCode(await authenticateAtProvider(generateEmail(company)), 'w'.repeat(64));

    expect(await readErrorCode(response)).toBe('invalid_code');
  });

  it('refuses a used code', async () => {
    const result = await authenticateAtProvider(generateEmail(company));
    await redeemCode(result);

    expect(await readErrorCode(await redeemCode(result))).toBe('invalid_code');
  });

  it('refuses a code after 2 minutes', async () => {
    const result = await authenticateAtProvider(generateEmail(company));
    server.adapters.clock.advanceTime(2 * MINUTE_MS);

    expect(await readErrorCode(await redeemCode(result))).toBe('invalid_code');
  });
});
