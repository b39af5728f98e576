import { safetyRepliesTable } from '@business-travel/domain/safety';
import { HOUR_MS, MINUTE_MS } from '@business-travel/domain/time';
import { createTestCompany } from '@business-travel/test/companies';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const { clock, mailer, pushGateway } = server.adapters;
let company, traveller, alertId;

beforeEach(async () => {
  clock.setTime('2027-03-16T06:00Z');
  company = await createTestCompany(server);
  traveller = await company.createTraveller();
  alertId = await company.issueAlert();
});

async function getStatus() {
  return (await company.listRecipients(alertId))[0].status;
}

function updateHelpRequest(action, receivedAt = clock.now()) {
  return company.manager.api.patch(`company/members/${traveller.userId}/help-request`, {
    json: { action, receivedAt, note: null },
  });
}

function recordSafeOnBehalf() {
  const json = { id: crypto.randomUUID(), alertId, state: 'safe', note: 'Reached by phone' };
  return company.manager.api.post(`company/members/${traveller.userId}/safety-replies`, { json });
}

describe("a recipient's status", () => {
  it.each([
    ['awaiting', 2 * HOUR_MS - 1],
    ['no_reply', 2 * HOUR_MS],
  ])('is %s after %i ms without a reply', async (expectedStatus, elapsedMs) => {
    clock.advanceTime(elapsedMs);

    expect(await getStatus()).toBe(expectedStatus);
  });

  it('becomes safe with a reply after the 2 hours', async () => {
    clock.advanceTime(3 * HOUR_MS);

    await traveller.sendReply('safe', alertId);

    expect(await getStatus()).toBe('safe');
  });

  it('stays help when an earlier safe reply arrives late', async () => {
    await traveller.sendReply('help', alertId);

    await traveller.sendReply('safe', alertId, { repliedAt: clock.now() - MINUTE_MS });

    expect(await getStatus()).toBe('help');
  });

  it('becomes safe with a safe reply made after a help reply', async () => {
    await traveller.sendReply('help', alertId);
    clock.advanceTime(MINUTE_MS);

    await traveller.sendReply('safe', alertId);

    expect(await getStatus()).toBe('safe');
  });

  it('is help after a call for help without an alert', async () => {
    await traveller.sendReply('help', null);

    expect(await getStatus()).toBe('help');
  });

  it('becomes safe when a manager records it', async () => {
    await recordSafeOnBehalf();

    expect(await getStatus()).toBe('safe');
  });

  it('becomes help when a delayed help reply follows a recorded safe', async () => {
    await recordSafeOnBehalf();

    await traveller.sendReply('help', alertId, { repliedAt: clock.now() - MINUTE_MS });

    expect(await getStatus()).toBe('help');
  });

  it('becomes safe when the help request is resolved', async () => {
    await traveller.sendReply('help', alertId);

    await updateHelpRequest('resolve');

    expect(await getStatus()).toBe('safe');
  });

  it('stays help for a request that the resolving manager has not seen', async () => {
    await traveller.sendReply('help', alertId);

    await updateHelpRequest('resolve', clock.now() - 1);

    expect(await getStatus()).toBe('help');
  });
});

describe('a help reply', () => {
  it('pushes to the managers', async () => {
    const token = await server.registerPushToken(company.manager);

    await traveller.sendReply('help', alertId);
    await server.runJobs();

    expect(pushGateway.listMessages(token)).toMatchObject([{ title: 'Alex Morgan needs help' }]);
  });

  it('mails the managers once when the request is repeated', async () => {
    const fields = { id: crypto.randomUUID() };

    await Promise.all([
      traveller.sendReply('help', alertId, fields),
      traveller.sendReply('help', alertId, fields),
    ]);
    await server.runJobs();

    expect(mailer.listMails(company.manager.email)).toHaveLength(1);
  });

  it('is accepted for an unknown alert', async () => {
    await traveller.sendReply('help', crypto.randomUUID(), { note: 'Lost passport' });

    const { items } = await company.manager.api.get('company/help-requests').json();

    expect(items).toMatchObject([{ stopCityName: 'Tokyo', helpRequest: { note: 'Lost passport' } }]);
  });

  it('syncs as seen once it is acknowledged', async () => {
    await traveller.sendReply('help', alertId);

    await updateHelpRequest('acknowledge');

    expect(await server.pullRecords(traveller, safetyRepliesTable)).toMatchObject([
      { seenAt: clock.now(), resolvedAt: null },
    ]);
  });
});
