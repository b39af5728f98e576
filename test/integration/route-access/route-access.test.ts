import { ROUTES } from '@business-travel/server/src/features';
import { describe, expect, it } from 'vitest';
import { buildActiveTrip, createTestCompany } from '../../support/companies';
import { setUpTestServer } from '../../support/server';
import { SUCCESS } from './access-levels';

/**
 * Each file in `rows/` exports the rows of one server feature. A row has:
 * - `route`: the method and the path pattern.
 * - `expected`: an access level.
 * - `buildRequest(fixture)`, optional: returns `path` and ky options, for a request about `fixture.traveller`.
 * - `allowedCaller`, optional: `traveller` or `manager`, who must succeed, which shows that a 404 is a refusal.
 */
const rows = Object.values(import.meta.glob('./rows/*.ts', { eager: true, import: 'default' })).flat();

const server = await setUpTestServer();
const PRIVATE_TEXT = 'Confidential';

/** The second manager of another company, so that the last-manager rule does not apply. */
async function createOtherManager() {
  const { manager, createTraveller } = await createTestCompany(server);
  const deputy = await createTraveller();
  await manager.api.patch(`company/members/${deputy.userId}`, { json: { isManager: true } });
  return deputy;
}

/** A traveller on a trip with an alert, a help request and a document, and three callers who must not see them. */
async function createFixture() {
  const [company, otherManager] = await Promise.all([createTestCompany(server), createOtherManager()]);
  const trip = buildActiveTrip(server, { title: PRIVATE_TEXT, destinationCity: PRIVATE_TEXT });
  const traveller = await company.createTraveller({ trip, displayName: PRIVATE_TEXT, shareLocation: true });
  const alertId = await company.issueAlert({ title: PRIVATE_TEXT });
  await traveller.sendReply('help', alertId, { note: PRIVATE_TEXT });
  const { id: documentId } = await company.uploadDocument(traveller, { title: PRIVATE_TEXT });
  const outsiders = {
    anonymous: server.anonymousApi,
    otherTraveller: (await company.createTraveller({ trip: buildActiveTrip(server, { cityName: 'Osaka' }) }))
      .api,
    otherManager: otherManager.api,
  };
  return { server, company, manager: company.manager, traveller, trip, alertId, documentId, outsiders };
}

/** Returns each caller's status, with a remark if an outsider's response holds the traveller's data. */
async function callRoute({ route, buildRequest, allowedCaller }) {
  const fixture = await createFixture();
  const [method, pattern] = route.split(' ');
  const { path = pattern.slice(1), ...options } = (await buildRequest?.(fixture)) ?? {};
  // An error message can repeat an id that the caller sent.
  const privateValues = [
    PRIVATE_TEXT.toLowerCase(),
    fixture.traveller.userId,
    fixture.traveller.email,
  ].filter((value) => !path.includes(value));
  const callers = {
    ...fixture.outsiders,
    ...(allowedCaller && { allowedCaller: fixture[allowedCaller].api }),
  };
  const results = {};
  for (const [name, api] of Object.entries(callers)) {
    const response = await api(path, { method, redirect: 'manual', ...options });
    const body = (await response.text()).toLowerCase();
    const status = response.status < 400 ? SUCCESS : response.status;
    const hasLeak = name in fixture.outsiders && privateValues.some((value) => body.includes(value));
    results[name] = hasLeak ? `${status} with private data` : status;
  }
  return results;
}

describe('route access', () => {
  it('has one row for each route', () => {
    expect(rows.map(({ route }) => route).sort()).toEqual(
      ROUTES.map(({ method, path }) => `${method} ${path}`).sort(),
    );
  });

  it.each(rows)('$route answers each caller as expected', async (row) => {
    expect(await callRoute(row)).toEqual({ ...row.expected, allowedCaller: row.allowedCaller && SUCCESS });
  });
});
