import {
  ANY_MANAGER,
  expectStatuses,
  OWN_MANAGER_ONLY,
  OWNER_ONLY,
  PUBLIC,
  SIGNED_IN,
} from '../access-levels';

const MANAGER_ACCESS = { expected: OWN_MANAGER_ONLY, allowedCaller: 'manager' };
const INVITEE_ACCESS = { expected: OWNER_ONLY, allowedCaller: 'traveller' };

function getMemberPath({ traveller }) {
  return `company/members/${traveller.userId}`;
}

/** The traveller leaves the company and is invited again. Returns the invitation's id. */
async function inviteTraveller({ manager, traveller }) {
  await traveller.api.delete('membership');
  await manager.api.post('company/invitations', { json: { email: traveller.email } });
  const [{ id }] = await traveller.api.get('invitations').json();
  return id;
}

async function buildListRequest(fixture) {
  await inviteTraveller(fixture);
  return {};
}

export default [
  {
    route: 'PATCH /company',
    expected: ANY_MANAGER,
    buildRequest: () => ({ json: { travelDeskPhone: null } }),
  },
  { route: 'GET /company/members', expected: ANY_MANAGER },
  {
    ...MANAGER_ACCESS,
    route: 'GET /company/members/:userId',
    buildRequest: (fixture) => ({ path: getMemberPath(fixture) }),
  },
  {
    ...MANAGER_ACCESS,
    route: 'PATCH /company/members/:userId',
    buildRequest: (fixture) => ({ path: getMemberPath(fixture), json: { isManager: true } }),
  },
  {
    ...MANAGER_ACCESS,
    route: 'DELETE /company/members/:userId',
    buildRequest: (fixture) => ({ path: getMemberPath(fixture) }),
  },
  { route: 'DELETE /membership', expected: SIGNED_IN },
  { route: 'GET /company/invitations', expected: ANY_MANAGER, buildRequest: buildListRequest },
  {
    route: 'POST /company/invitations',
    expected: ANY_MANAGER,
    buildRequest: ({ traveller: { email } }) => ({ json: { email } }),
  },
  {
    ...MANAGER_ACCESS,
    route: 'DELETE /company/invitations/:id',
    buildRequest: async (fixture) => ({ path: `company/invitations/${await inviteTraveller(fixture)}` }),
  },
  { route: 'GET /invitations', expected: SIGNED_IN, buildRequest: buildListRequest },
  {
    ...INVITEE_ACCESS,
    route: 'POST /invitations/:id/accept',
    buildRequest: async (fixture) => ({ path: `invitations/${await inviteTraveller(fixture)}/accept` }),
  },
  {
    ...INVITEE_ACCESS,
    route: 'DELETE /invitations/:id',
    buildRequest: async (fixture) => ({ path: `invitations/${await inviteTraveller(fixture)}` }),
  },
  {
    route: 'POST /auth/sso/start',
    expected: expectStatuses(404, 404),
    buildRequest: ({ traveller: { email } }) => ({
      json: { email, locale: 'en', appChallenge: '0'.repeat(64) },
    }),
  },
  { route: 'GET /auth/sso/callback', expected: PUBLIC },
  {
    route: 'POST /auth/sso/finish',
    expected: expectStatuses(400, 400),
    buildRequest: () => ({ json: { code: '0'.repeat(43), appVerifier: '0'.repeat(43) } }),
  },
];
