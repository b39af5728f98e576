import { accountsTable } from '@business-travel/domain/accounts';
import { membershipsTable } from '@business-travel/domain/companies';
import { DAY_MS } from '@business-travel/domain/time';
import { createTestCompany, readErrorCode } from '@business-travel/test/companies';
import { setUpTestServer } from '@business-travel/test/server';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../run-transaction';
import { createCompany } from './company-setup';

const server = await setUpTestServer();

function inviteAddress({ manager }, email) {
  return manager.api.post('company/invitations', { json: { email } });
}

async function acceptInvitation(user) {
  const [{ id }] = await user.api.get('invitations').json();
  return user.api.post(`invitations/${id}/accept`);
}

function setRole(manager, { userId }, isManager) {
  return manager.api.patch(`company/members/${userId}`, { json: { isManager } });
}

describe('invitations', () => {
  it('mails the address in its normalized form', async () => {
    await inviteAddress(await createTestCompany(server), ' Noor@Example.com ');
    await server.runJobs();

    expect(server.adapters.mailer.listMails('noor@example.com')).toMatchObject([
      { subject: 'Join Meridian Logistics on Business Travel' },
    ]);
  });

  it('makes an account that was created later a member', async () => {
    const company = await createTestCompany(server);
    await inviteAddress(company, 'later@example.com');
    const user = await server.createUser({ email: 'later@example.com' });

    await acceptInvitation(user);

    expect(await server.pullRecords(user, accountsTable)).toMatchObject([
      { companyId: company.id, isManager: false },
    ]);
  });

  it('reveals nothing about an invitee who has not accepted', async () => {
    const [company, user] = [await createTestCompany(server), await server.createUser()];
    await inviteAddress(company, user.email);

    expect((await company.manager.api.get(`company/members/${user.userId}`)).status).toBe(404);
  });

  it('expires after 14 days', async () => {
    const user = await server.createUser();
    await inviteAddress(await createTestCompany(server), user.email);

    server.adapters.clock.advanceTime(14 * DAY_MS);

    expect(await user.api.get('invitations').json()).toEqual([]);
  });

  it('cannot be accepted by a member of another company', async () => {
    const traveller = await (await createTestCompany(server)).createTraveller();
    await inviteAddress(await createTestCompany(server), traveller.email);

    expect(await readErrorCode(await acceptInvitation(traveller))).toBe('already_member');
  });

  it('gives a new company its first manager', async () => {
    const company = { name: 'Northwind', travelDeskPhone: null, managerEmail: 'first@example.com' };
    await runTransaction(server.context, (transaction, now) => createCompany(transaction, company, now));
    const user = await server.createUser({ email: 'first@example.com' });

    await acceptInvitation(user);

    expect(await server.pullRecords(user, accountsTable)).toMatchObject([{ isManager: true }]);
  });
});

describe('members', () => {
  it.each([
    ['step down', (manager) => setRole(manager, manager, false)],
    ['leave', (manager) => manager.api.delete('membership')],
    ['remove themselves', (manager) => manager.api.delete(`company/members/${manager.userId}`)],
  ])('does not let the last manager %s', async (_title, sendRequest) => {
    const { manager } = await createTestCompany(server);

    expect(await readErrorCode(await sendRequest(manager))).toBe('last_manager');
  });

  it('keeps one of two managers who leave at the same time', async () => {
    const { manager, createTraveller } = await createTestCompany(server);
    const deputy = await createTraveller();
    await setRole(manager, deputy, true);

    const responses = await Promise.all([manager, deputy].map(({ api }) => api.delete('membership')));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it.each(['chloe', "O'Neil, CHLOÉ", 'ｃｈｌｏ'])('finds Chloé O’Neil by "%s"', async (search) => {
    const { manager, createTraveller } = await createTestCompany(server);
    await createTraveller({ displayName: 'Chloé O’Neil' });

    const { items } = await manager.api.get('company/members', { searchParams: { search } }).json();

    expect(items).toMatchObject([{ displayName: 'Chloé O’Neil' }]);
  });

  it('shows a manager no details of a trip', async () => {
    const { manager, createTraveller } = await createTestCompany(server);
    const { userId } = await createTraveller();

    const { trips } = await manager.api.get(`company/members/${userId}`).json();

    expect(Object.keys(trips[0])).toEqual([
      'tripId',
      'destinationCity',
      'destinationCountry',
      'startDate',
      'endDate',
    ]);
  });

  it("syncs the travel desk's number to members", async () => {
    const { manager, createTraveller } = await createTestCompany(server);
    const traveller = await createTraveller();

    await manager.api.patch('company', { json: { travelDeskPhone: '+1 202 555 0100' } });

    expect(await server.pullRecords(traveller, membershipsTable)).toMatchObject([
      { travelDeskPhone: '+1 202 555 0100' },
    ]);
  });
});
