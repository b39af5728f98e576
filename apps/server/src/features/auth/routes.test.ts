import { DEMO_PASSWORD } from '@business-travel/dev-server/src/seed/users';
import { DAY_MS, MINUTE_MS } from '@business-travel/domain/time';
import { setUpTestServer } from '@business-travel/test/server';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const { clock, mailer } = server.adapters;

function postJson(path, json) {
  return server.anonymousApi.post(`auth/${path}`, { json });
}

function generateEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

async function receiveCode(email, purpose, locale = 'en') {
  await postJson('codes', { email, purpose, locale });
  await server.runJobs();
  return mailer.listMails(email).at(-1)?.text.match(/\d{8}/)?.[0];
}

async function getSyncStatus(token) {
  return (await server.createApi(token).get('sync?since=0')).status;
}

describe('POST /auth/codes', () => {
  it('answers 204 for an unregistered address', async () => {
    const response = await postJson('codes', {
      email: generateEmail(),
      purpose: 'password_reset',
      locale: 'en',
    });

    expect(response.status).toBe(204);
  });

  it('sends no sign-up code to a registered address', async () => {
    const { email } = await server.createUser();

    expect(await receiveCode(email, 'sign_up')).toBeUndefined();
  });

  it('stores the code as an argon2id hash', async () => {
    const email = generateEmail();

    await receiveCode(email, 'sign_up');

    const { codeHash } = await server.database
      .selectFrom('authCodes')
      .select('codeHash')
      .where('email', '=', email)
      .executeTakeFirst();
    expect(codeHash).toMatch(/^\$argon2id\$/);
  });

  it('writes the mail in the requested locale', async () => {
    const { email } = await server.createUser();

    await receiveCode(email, 'sign_in', 'de');

    expect(mailer.listMails(email)).toMatchObject([{ subject: 'Ihr Anmeldecode' }]);
  });

  it('refuses the sixth request for one address', async () => {
    const request = { email: generateEmail(), purpose: 'sign_in', locale: 'en' };
    await Promise.all(range(5).map(() => postJson('codes', request)));

    expect((await postJson('codes', request)).status).toBe(429);
  });
});

describe('POST /auth/sign-up', () => {
  const details = { password: 'correct horse', displayName: 'Alex', locale: 'en' };

  async function signUp() {
    const email = generateEmail();
    return postJson('sign-up', { ...details, email, code: await receiveCode(email, 'sign_up') }).json();
  }

  it('returns a working session', async () => {
    const { token } = await signUp();

    expect(await getSyncStatus(token)).toBe(200);
  });

  it('stores the password as an argon2id hash', async () => {
    const { userId } = await signUp();

    const { passwordHash } = await server.database
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirst();
    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('does not store the session token', async () => {
    const { token } = await signUp();

    expect(JSON.stringify(await server.database.selectFrom('sessions').selectAll().execute())).not.toContain(
      token,
    );
  });

  it('refuses an address without its code', async () => {
    const response = await postJson('sign-up', { ...details, email: generateEmail(), code: '12345678' });

    expect(await response.json()).toMatchObject({ error: { code: 'invalid_code' } });
  });
});

describe('POST /auth/sign-in', () => {
  it.each([
    ['in capitals', (email) => email.toUpperCase()],
    ['with surrounding spaces', (email) => ` ${email} `],
  ])('accepts an address typed %s', async (_description, formatEmail) => {
    const { email } = await server.createUser();

    expect((await postJson('sign-in', { email: formatEmail(email), password: DEMO_PASSWORD })).status).toBe(
      200,
    );
  });

  it('answers a wrong password like an unregistered address', async () => {
    const { email } = await server.createUser();

    const bodies = await Promise.all(
      [email, generateEmail()].map((address) =>
        postJson('sign-in', { email: address, password: 'wrong' }).json(),
      ),
    );

    expect(bodies[0]).toEqual(bodies[1]);
  });

  it('refuses the correct password after 10 failures', async () => {
    const { email } = await server.createUser();
    await Promise.all(range(10).map(() => postJson('sign-in', { email, password: 'wrong' })));

    expect((await postJson('sign-in', { email, password: DEMO_PASSWORD })).status).toBe(429);
  });
});

describe('POST /auth/sign-in-with-code', () => {
  async function requestSignInCode() {
    const { email } = await server.createUser();
    return { email, code: await receiveCode(email, 'sign_in') };
  }

  it('accepts a code once among concurrent requests', async () => {
    const credentials = await requestSignInCode();

    const responses = await Promise.all(range(3).map(() => postJson('sign-in-with-code', credentials)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('refuses a code after 15 minutes', async () => {
    const credentials = await requestSignInCode();
    clock.advanceTime(15 * MINUTE_MS);

    expect((await postJson('sign-in-with-code', credentials)).status).toBe(400);
  });

  it('refuses the correct code after 5 failures', async () => {
    const credentials = await requestSignInCode();
    await Promise.all(
      range(5).map(() => postJson('sign-in-with-code', { ...credentials, code: '00000000' })),
    );

    expect((await postJson('sign-in-with-code', credentials)).status).toBe(400);
  });
});

describe('POST /auth/reset-password', () => {
  const password = 'a new password';

  async function resetPassword() {
    const user = await server.createUser();
    await postJson('reset-password', {
      email: user.email,
      password,
      code: await receiveCode(user.email, 'password_reset'),
    });
    return user;
  }

  it('sets the new password', async () => {
    const { email } = await resetPassword();

    expect((await postJson('sign-in', { email, password })).status).toBe(200);
  });

  it('ends other sessions', async () => {
    const { token } = await resetPassword();

    expect(await getSyncStatus(token)).toBe(401);
  });
});

describe('sessions', () => {
  it('ends a session at sign-out', async () => {
    const { api, token } = await server.createUser();

    await api.post('auth/sign-out');

    expect(await getSyncStatus(token)).toBe(401);
  });

  it('expires a session after 90 idle days', async () => {
    const { token } = await server.createUser();

    clock.advanceTime(90 * DAY_MS);

    expect(await getSyncStatus(token)).toBe(401);
  });
});
