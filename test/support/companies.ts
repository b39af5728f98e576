import { buildIncidentRequest } from '@business-travel/dev-server/src/builders/incidents';
import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { seedCompany, seedLocationConsent, seedMember } from '@business-travel/dev-server/src/seed/companies';
import { addDays, getUtcDate } from '@business-travel/domain/time';

export const PDF_BYTES = new TextEncoder().encode('%PDF-1.7\n%%EOF');

/** A trip that is under way on the server's clock. */
export function buildActiveTrip(server, fields = {}) {
  const today = getUtcDate(server.adapters.clock.now());
  return buildTrip({
    cityName: 'Tokyo',
    startDate: addDays(today, -2),
    endDate: addDays(today, 2),
    ...fields,
  });
}

/** A company with one manager, and the actions that tests take in it. */
export async function createTestCompany(server) {
  const manager = await server.createUser({ displayName: 'Sam Rivera' });
  const id = await seedCompany(server.context, manager);
  return {
    id,
    manager,
    /** A member who is in Tokyo, unless `trip` says otherwise. */
    async createTraveller({
      trip = buildActiveTrip(server),
      segments = [],
      shareLocation = false,
      ...profileFields
    } = {}) {
      const session = await seedMember(server.context, id, profileFields);
      await server.seedTrip(session, trip, segments);
      if (shareLocation) await seedLocationConsent(server.context, session, true);
      const api = server.createApi(session.token);
      return {
        ...session,
        api,
        trip,
        sendReply(state, alertId, fields = {}) {
          const defaults = { id: crypto.randomUUID(), note: null, repliedAt: server.adapters.clock.now() };
          return api.post('safety-replies', { json: { ...defaults, state, alertId, ...fields } });
        },
      };
    },
    /** Invites a traveller who has no company, and accepts as them. */
    async addMember({ api, email }) {
      await manager.api.post('company/invitations', { json: { email } });
      const [invitation] = await api.get('invitations').json();
      await api.post(`invitations/${invitation.id}/accept`);
    },
    /** Issues a critical alert for Tokyo unless `fields` says otherwise, and returns its id. */
    async issueAlert({ id: alertId = crypto.randomUUID(), ...fields } = {}) {
      await manager.api.put(`incidents/${alertId}`, {
        json: buildIncidentRequest(fields),
        throwHttpErrors: true,
      });
      return alertId;
    },
    async listRecipients(alertId, searchParams = {}) {
      return (await manager.api.get(`incidents/${alertId}/recipients`, { searchParams }).json()).items;
    },
    async uploadDocument(
      { userId },
      { body = PDF_BYTES, id: documentId = crypto.randomUUID(), ...query } = {},
    ) {
      const searchParams = { title: 'Travel policy', ...query };
      const response = await manager.api.put(`company/members/${userId}/documents/${documentId}`, {
        body,
        searchParams,
      });
      return { id: documentId, response };
    },
  };
}

export async function readErrorCode(response) {
  return (await response.json()).error.code;
}
