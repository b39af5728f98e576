import { buildIncidentRequest } from '@business-travel/dev-server/src/builders/incidents';
import { alertsTable } from '@business-travel/domain/alerts';
import { createTestCompany, readErrorCode } from '@business-travel/test/companies';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it } from 'vitest';
import { matchOpenIncidents } from './match-incidents';

const server = await setUpTestServer();
const { clock, pushGateway } = server.adapters;
let company, traveller, pushToken;

beforeEach(async () => {
  clock.setTime('2027-03-16T06:00Z');
  company = await createTestCompany(server);
  traveller = await company.createTraveller();
  pushToken = await server.registerPushToken(traveller);
});

async function listPushMessages() {
  await server.runJobs();
  return pushGateway.listMessages(pushToken);
}

async function listLogLines(alertId) {
  return (await company.manager.api.get(`incidents/${alertId}/log`).text()).split('\r\n');
}

describe("a manager's alert", () => {
  it('pushes a critical alert with the reply buttons', async () => {
    const alertId = await company.issueAlert();

    expect(await listPushMessages()).toMatchObject([
      { categoryId: 'safetyRequest', data: { type: 'alert', alertId, severity: 'critical' } },
    ]);
  });

  it('pushes once when the request is repeated', async () => {
    await company.issueAlert({ id: await company.issueAlert() });

    expect(await listPushMessages()).toHaveLength(1);
  });

  it('pushes once when a retry overlaps the first request', async () => {
    const id = crypto.randomUUID();

    await Promise.all([company.issueAlert({ id }), company.issueAlert({ id })]);

    expect(await listPushMessages()).toHaveLength(1);
  });

  it("updates the traveller's entry", async () => {
    await company.issueAlert({ id: await company.issueAlert(), body: 'Trains run again.' });

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([{ body: 'Trains run again.' }]);
  });

  it('asks a traveller without a reply again', async () => {
    await company.manager.api.post(`incidents/${await company.issueAlert()}/reminders`, { json: {} });

    expect(await listPushMessages()).toHaveLength(2);
  });

  it('returns to the feed of a traveller who deleted the trip', async () => {
    const id = await company.issueAlert();
    await server.pushChanges(traveller, { trips: { deleted: [traveller.trip.id] } });

    await company.issueAlert({ id });

    const { changes } = await traveller.api.get('sync?since=0').json();
    expect(changes.alerts).toMatchObject({ updated: [{ id, tripId: null }], deleted: [] });
  });

  it('does not ask a traveller who replied again', async () => {
    const alertId = await company.issueAlert();
    await traveller.sendReply('safe', alertId);

    await company.manager.api.post(`incidents/${alertId}/reminders`, { json: {} });

    expect(await listPushMessages()).toHaveLength(1);
  });

  it("ends on the traveller's phone when it is closed", async () => {
    await company.manager.api.post(`incidents/${await company.issueAlert()}/close`);

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([{ expiresAt: clock.now() }]);
  });

  it('keeps a revision from a former member', async () => {
    const id = await company.issueAlert({ body: 'Stay indoors.' });
    await traveller.api.delete('membership');

    await company.issueAlert({ id, body: 'Meet at the office.' });

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([{ body: 'Stay indoors.' }]);
  });

  it('stops asking a former member for a reply', async () => {
    await company.issueAlert();

    await traveller.api.delete('membership');

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([{ needsSafetyReply: false }]);
  });

  it('asks a member who rejoins for a reply', async () => {
    await company.issueAlert();
    await traveller.api.delete('membership');

    await company.addMember(traveller);
    await matchOpenIncidents(server.context);

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([{ needsSafetyReply: true }]);
  });

  it('pushes only once more to a member who rejoins', async () => {
    await company.issueAlert();
    await traveller.api.delete('membership');
    await company.addMember(traveller);

    await matchOpenIncidents(server.context);
    await matchOpenIncidents(server.context);

    expect(await listPushMessages()).toHaveLength(2);
  });

  it('cannot be updated once it is closed', async () => {
    const alertId = await company.issueAlert();
    await company.manager.api.post(`incidents/${alertId}/close`);

    const response = await company.manager.api.put(`incidents/${alertId}`, { json: buildIncidentRequest() });

    expect(await readErrorCode(response)).toBe('incident_closed');
  });
});

describe('the console', () => {
  let alertId;

  beforeEach(async () => {
    const colleague = await company.createTraveller({ displayName: 'Zoë Adams' });
    alertId = await company.issueAlert();
    await colleague.sendReply('help', alertId);
  });

  it.each([
    ['lists help first', {}, ['Zoë Adams', 'Alex Morgan']],
    ['searches by name', { search: 'zoe' }, ['Zoë Adams']],
    ['filters by status', { status: 'awaiting' }, ['Alex Morgan']],
    ['continues from an offset', { offset: 1 }, ['Alex Morgan']],
  ])('%s', async (_title, searchParams, expectedNames) => {
    const recipients = await company.listRecipients(alertId, searchParams);

    expect(recipients.map(({ displayName }) => displayName)).toEqual(expectedNames);
  });

  it('counts the recipients by status', async () => {
    expect((await company.manager.api.get('incidents').json()).items).toMatchObject([
      { counts: { help: 1, awaiting: 1 } },
    ]);
  });
});

describe('GET /incidents/:id/log', () => {
  it('lists the events in order', async () => {
    const alertId = await company.issueAlert();
    await traveller.sendReply('safe', alertId);
    await company.manager.api.post(`incidents/${alertId}/close`);

    const events = (await listLogLines(alertId)).map((line) => line.split(',')[1]);

    expect(events).toEqual(['Event', 'Alert issued', 'Notified', 'Safe', 'Alert closed']);
  });

  it("uses the list separator of the manager's language", async () => {
    const profile = { id: company.manager.userId, updatedAt: clock.now() + 1, locale: 'de' };
    await server.pushChanges(company.manager, { profiles: { updated: [profile] } });

    const [header] = await listLogLines(await company.issueAlert());

    expect(header.split(';')).toHaveLength(6);
  });

  it('keeps a formula in a note as text', async () => {
    const alertId = await company.issueAlert();

    await traveller.sendReply('help', alertId, { note: '=SUM(A1)\n+1' });

    expect((await listLogLines(alertId)).at(-1)).toContain(`"'=SUM(A1)\n+1"`);
  });

  it('anonymizes the rows of a deleted account', async () => {
    const alertId = await company.issueAlert();
    await traveller.sendReply('help', alertId, { note: 'Room 412' });

    await server.database.deleteFrom('users').where('id', '=', traveller.userId).execute();

    expect((await listLogLines(alertId)).slice(2)).toEqual([
      '2027-03-16 06:00:00,Notified,Deleted account,,,Tokyo',
      '2027-03-16 06:00:00,Needs help,Deleted account,,,',
    ]);
  });
});
