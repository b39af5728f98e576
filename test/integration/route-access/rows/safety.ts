import { buildCircleArea, buildIncidentRequest } from '@business-travel/dev-server/src/builders/incidents';
import { ANY_MANAGER, expectStatuses, OWN_MANAGER_ONLY, OWNER_ONLY } from '../access-levels';

/** A row for a route whose `:id` is the fixture's alert, and whose `:userId` is its traveller. */
function buildManagerRow(route, json = undefined) {
  return {
    route,
    expected: OWN_MANAGER_ONLY,
    allowedCaller: 'manager',
    buildRequest: ({ alertId, traveller }) => ({
      path: route.split(' /')[1].replace(':id', alertId).replace(':userId', traveller.userId),
      json,
    }),
  };
}

const SAFE_REPLY = { id: crypto.randomUUID(), state: 'safe', alertId: null, note: null, repliedAt: 1 };

export default [
  {
    route: 'POST /safety-replies',
    expected: OWNER_ONLY,
    allowedCaller: 'traveller',
    buildRequest: ({ alertId }) => ({ json: { ...SAFE_REPLY, alertId } }),
  },
  {
    route: 'PUT /position',
    expected: expectStatuses(401, 409),
    allowedCaller: 'traveller',
    buildRequest: () => ({ json: { lat: 35, lng: 139 } }),
  },
  { route: 'GET /company/travellers', expected: ANY_MANAGER },
  { route: 'GET /company/travel-summary', expected: ANY_MANAGER },
  { route: 'GET /company/help-requests', expected: ANY_MANAGER },
  { route: 'GET /incidents', expected: ANY_MANAGER },
  {
    route: 'POST /incidents/audience',
    expected: ANY_MANAGER,
    buildRequest: () => ({ json: { area: buildCircleArea('Tokyo') } }),
  },
  buildManagerRow('PATCH /company/members/:userId/help-request', {
    action: 'resolve',
    receivedAt: 1,
    note: null,
  }),
  buildManagerRow('POST /company/members/:userId/safety-replies', SAFE_REPLY),
  buildManagerRow('PUT /incidents/:id', buildIncidentRequest()),
  buildManagerRow('GET /incidents/:id'),
  buildManagerRow('GET /incidents/:id/recipients'),
  buildManagerRow('POST /incidents/:id/reminders', {}),
  buildManagerRow('POST /incidents/:id/close'),
  buildManagerRow('GET /incidents/:id/log'),
];
