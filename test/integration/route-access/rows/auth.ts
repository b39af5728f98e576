import { expectStatuses, PUBLIC, SIGNED_IN } from '../access-levels';

function buildWrongCredentials({ traveller: { email } }) {
  return {
    json: { email, password: 'not the password', code: '00000000', displayName: 'Alex', locale: 'en' },
  };
}

export default [
  {
    route: 'POST /auth/codes',
    expected: PUBLIC,
    buildRequest: ({ traveller: { email } }) => ({ json: { email, purpose: 'sign_in', locale: 'en' } }),
  },
  ...['sign-up', 'sign-in', 'sign-in-with-code', 'reset-password'].map((name) => ({
    route: `POST /auth/${name}`,
    expected: expectStatuses(400, 400),
    buildRequest: buildWrongCredentials,
  })),
  { route: 'POST /auth/sign-out', expected: SIGNED_IN },
];
