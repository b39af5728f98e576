import { buildFeedAlert } from '@business-travel/dev-server/src/builders/incidents';
import { alertsTable } from '@business-travel/domain/alerts';
import { DAY_MS } from '@business-travel/domain/time';
import { buildActiveTrip } from '@business-travel/test/companies';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it } from 'vitest';
import { matchOpenIncidents } from '../safety/match-incidents';
import { incidentRetentionJob } from '../safety/retention';
import { pollFeed } from './poll-feed';

const server = await setUpTestServer();
const { alertFeeds, clock, pushGateway } = server.adapters;

describe('standing advice after the end of a trip', () => {
  let traveller, advice;

  function pollAdvice(fields = {}) {
    alertFeeds.gdacs.alerts = [{ ...advice, ...fields }];
    return pollFeed(server.context, 'gdacs');
  }

  beforeEach(async () => {
    clock.setTime('2027-03-16T06:00Z');
    advice = buildFeedAlert(clock.now(), { expiresAt: null });
    await server.database.deleteFrom('incidents').execute();
    traveller = await server.createUser();
    await server.seedTrip(traveller, buildActiveTrip(server));
    await pollAdvice();
    await server.runJobs();
    clock.advanceTime(10 * DAY_MS);
    await matchOpenIncidents(server.context);
  });

  it('does not push when its severity rises', async () => {
    const token = await server.registerPushToken(traveller);

    await pollAdvice({ severity: 'critical' });
    await server.runJobs();

    expect(pushGateway.listMessages(token)).toEqual([]);
  });

  it('applies to the next trip', async () => {
    const nextTrip = buildActiveTrip(server);
    await server.seedTrip(traveller, nextTrip);

    await matchOpenIncidents(server.context);

    expect(await server.pullRecords(traveller, alertsTable)).toMatchObject([{ tripId: nextTrip.id }]);
  });

  it("leaves the traveller's feed", async () => {
    await incidentRetentionJob.runJob(server.context);

    expect(await server.pullRecords(traveller, alertsTable)).toEqual([]);
  });

  it('stays in the feed of a traveller who is there again', async () => {
    await server.seedTrip(traveller, buildActiveTrip(server));
    await matchOpenIncidents(server.context);

    await incidentRetentionJob.runJob(server.context);

    expect(await server.pullRecords(traveller, alertsTable)).toHaveLength(1);
  });
});
