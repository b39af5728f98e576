import { buildCircleArea, buildFeedAlert } from '@business-travel/dev-server/src/builders/incidents';
import { alertsTable } from '@business-travel/domain/alerts';
import { DAY_MS, HOUR_MS } from '@business-travel/domain/time';
import { buildActiveTrip, createTestCompany } from '@business-travel/test/companies';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it } from 'vitest';
import { matchOpenIncidents } from '../safety/match-incidents';
import { listFeedStatuses } from './feed-statuses';
import { pollFeed } from './poll-feed';

const server = await setUpTestServer();
const { clock, alertFeeds, pushGateway, mailer } = server.adapters;
const NOW = Date.parse('2027-03-16T06:00Z');
const WARNING = buildFeedAlert(NOW);
const CRITICAL_FIELDS = { severity: 'critical', needsSafetyReply: true };
let company, traveller, pushToken, key;

/** Each argument overrides fields of `WARNING`. */
async function pollAlerts(...overrides) {
  alertFeeds.gdacs.alerts = overrides.map((fields) => ({ ...WARNING, key, ...fields }));
  await pollFeed(server.context, 'gdacs');
}

async function countPushMessages(token = pushToken) {
  await server.runJobs();
  return pushGateway.listMessages(token).length;
}

beforeEach(async () => {
  clock.setTime(NOW);
  key = crypto.randomUUID();
  alertFeeds.gdacs.isFailing = false;
  await pollAlerts();
  company = await createTestCompany(server);
  traveller = await company.createTraveller();
  pushToken = await server.registerPushToken(traveller);
});

describe('a revision', () => {
  it('updates its alert', async () => {
    await pollAlerts({});

    await pollAlerts({ key: `${key}-2`, replacedKeys: [key], body: 'Magnitude 6.3' });

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([
      { body: 'Magnitude 6.3', expiresAt: NOW + DAY_MS },
    ]);
  });

  it.each([
    ['does not push for new text', { body: 'Magnitude 6.3' }, 1],
    ['does not push when the severity falls', { severity: 'info' }, 1],
    ['pushes again when the severity rises', CRITICAL_FIELDS, 2],
  ])('%s', async (_title, fields, expectedCount) => {
    await pollAlerts({});

    await pollAlerts(fields);

    expect(await countPushMessages()).toBe(expectedCount);
  });

  it('pushes to a newly covered traveller', async () => {
    const token = await server.registerPushToken(
      await company.createTraveller({ trip: buildActiveTrip(server, { cityName: 'Osaka' }) }),
    );
    await pollAlerts({});

    await pollAlerts({ area: buildCircleArea('Tokyo', 500_000) });

    expect(await countPushMessages(token)).toBe(1);
  });
});

describe('a critical disaster', () => {
  it('asks a member for a safety reply', async () => {
    await pollAlerts(CRITICAL_FIELDS);

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([{ needsSafetyReply: true }]);
  });

  it('reaches a traveller without a company, without a safety request', async () => {
    const user = await server.createUser();
    await server.seedTrip(user, buildActiveTrip(server));

    await pollAlerts(CRITICAL_FIELDS);

    expect(await server.pullRecords(user, alertsTable)).toMatchObject([{ needsSafetyReply: false }]);
  });

  it('mails the managers once', async () => {
    await pollAlerts(CRITICAL_FIELDS);

    await pollAlerts({ ...CRITICAL_FIELDS, body: 'Magnitude 7.2' });
    await server.runJobs();

    expect(mailer.listMails(company.manager.email)).toMatchObject([{ subject: 'Earthquake in Japan' }]);
  });

  describe('that covers two companies', () => {
    let otherCompany, alertId;

    beforeEach(async () => {
      otherCompany = await createTestCompany(server);
      await otherCompany.createTraveller({ displayName: 'Noor Haddad' });
      await pollAlerts(CRITICAL_FIELDS);
      [{ id: alertId }] = await server.pullRecords(traveller, alertsTable);
      await traveller.sendReply('help', alertId);
    });

    it('lists only their own travellers to each', async () => {
      expect(await otherCompany.listRecipients(alertId)).toMatchObject([{ displayName: 'Noor Haddad' }]);
    });

    it('counts only their own travellers for each', async () => {
      expect((await otherCompany.manager.api.get(`incidents/${alertId}`).json()).counts).toEqual({
        awaiting: 1,
      });
    });

    it('keeps their logs apart', async () => {
      expect(await otherCompany.manager.api.get(`incidents/${alertId}/log`).text()).not.toMatch(
        /Alex Morgan|Needs help/,
      );
    });

    it('stays open for one when the other closes it', async () => {
      await otherCompany.manager.api.post(`incidents/${alertId}/close`);

      expect(await company.manager.api.get(`incidents/${alertId}`).json()).toMatchObject({ isOpen: true });
    });
  });

  describe('during which a recipient changes company', () => {
    let newCompany, alertId;

    beforeEach(async () => {
      newCompany = await createTestCompany(server);
      await pollAlerts(CRITICAL_FIELDS);
      [{ id: alertId }] = await server.pullRecords(traveller, alertsTable);
      await traveller.api.delete('membership');
      await newCompany.addMember(traveller);
      await matchOpenIncidents(server.context);
    });

    it('lists them to the new company', async () => {
      expect(await newCompany.listRecipients(alertId)).toMatchObject([{ status: 'awaiting' }]);
    });

    it('asks them for a safety reply after a revision', async () => {
      await pollAlerts({ ...CRITICAL_FIELDS, body: 'Magnitude 7.2' });

      expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([
        { body: 'Magnitude 7.2', needsSafetyReply: true },
      ]);
    });

    it('stops listing them to the former company', async () => {
      expect(await company.listRecipients(alertId)).toEqual([]);
    });

    it("keeps them in the former company's log", async () => {
      expect(await company.manager.api.get(`incidents/${alertId}/log`).text()).toContain('Alex Morgan');
    });
  });
});

describe('pollFeed', () => {
  it('does not push the first import of a feed', async () => {
    alertFeeds.nws.alerts = [WARNING];

    await pollFeed(server.context, 'nws');

    expect(await countPushMessages()).toBe(0);
  });

  it('ends an alert that the feed omits', async () => {
    await pollAlerts({});

    await pollAlerts();

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([{ expiresAt: NOW }]);
  });

  it('keeps the alerts of a failing feed in force', async () => {
    await pollAlerts({});
    alertFeeds.gdacs.isFailing = true;

    await pollAlerts();

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([{ expiresAt: NOW + DAY_MS }]);
  });

  it('reports a failing feed with its last success', async () => {
    alertFeeds.gdacs.isFailing = true;

    await pollAlerts();

    expect(await listFeedStatuses(server.context)).toContainEqual({
      name: 'gdacs',
      state: 'failing',
      lastSuccessAt: NOW,
    });
  });

  it('reports a feed whose polls have stopped as failing', async () => {
    clock.advanceTime(HOUR_MS);

    expect(await listFeedStatuses(server.context)).toContainEqual({
      name: 'gdacs',
      state: 'failing',
      lastSuccessAt: NOW,
    });
  });
});
