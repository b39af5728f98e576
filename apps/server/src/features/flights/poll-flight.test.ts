import { buildFlightInfo } from '@business-travel/dev-server/src/builders/flights';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { alertsTable } from '@business-travel/domain/alerts';
import { findBookedFlight, flightStatusesTable } from '@business-travel/domain/flights';
import { MINUTE_MS } from '@business-travel/domain/time';
import { setUpTestServer } from '@business-travel/test/server';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { enqueueDuePollsJob, pollFlight } from './poll-flight';

const server = await setUpTestServer();
const { clock, flightStatusSource, pushGateway } = server.adapters;
const START_TIME = Date.parse('2027-03-15T10:00-04:00');

let flightCount = 0;
let designator;

beforeEach(() => {
  flightCount += 1;
  designator = { carrierCode: 'LH', flightNumber: String(flightCount) };
  clock.setTime(START_TIME);
  flightStatusSource.changeFlight(designator, { gate: 'B2' });
  return () => vi.restoreAllMocks();
});

function pushSegments(user, segments, trips = []) {
  return server.pushChanges(user, { trips: { updated: trips }, segments });
}

async function addTraveller(profileFields) {
  const user = await server.createUser(profileFields);
  const trip = buildTrip();
  const segment = buildFlight(trip, designator);
  const token = await server.registerPushToken(user);
  await pushSegments(user, { updated: [segment] }, [trip]);
  return { user, segment, token, listBodies: () => pushGateway.listMessages(token).map(({ body }) => body) };
}

async function trackFlight(profileFields) {
  const traveller = await addTraveller(profileFields);
  await server.runJobs();
  return traveller;
}

async function runNextPoll(changes = {}) {
  flightStatusSource.changeFlight(designator, changes);
  clock.advanceTime(15 * MINUTE_MS);
  await pollFlight(server.context, `LH${flightCount}/2027-03-15/JFK`);
  await server.runJobs();
}

describe('flight polling', () => {
  it('delivers the status of a new flight', async () => {
    const { user } = await trackFlight();

    expect(await server.pullRecords(user, flightStatusesTable)).toMatchObject([
      { info: { departure: { gate: 'B2' } } },
    ]);
  });

  it.each([
    ['nothing without a change', [{}], []],
    ['a gate change', [{ gate: 'B4' }], ['Gate B4, was B2']],
    ['nothing for a gate that is blank for a while', [{ gate: null }, { gate: 'B2' }], []],
    ['nothing for a delay of 14 min', [{ delayMin: 14 }], []],
    [
      'a delay that grows in small steps',
      [{ delayMin: 10 }, { delayMin: 20 }, { delayMin: 30 }, { delayMin: 40 }],
      ['Departs 16:10, was 15:50', 'Departs 16:30, was 16:10'],
    ],
    ['a cancellation', [{ status: 'cancelled' }], ['JFK → FRA · Previous status: scheduled']],
    [
      'a later arrival after departure',
      [{ status: 'departed', delayMin: 30 }],
      ['Arrives 05:50 (+1), was 05:20 (+1)'],
    ],
  ])('pushes %s', async (_title, changeSequence, expected) => {
    const { listBodies } = await trackFlight();

    for (const changes of changeSequence) await runNextPoll(changes);

    expect(listBodies()).toEqual(expected);
  });

  it("writes the message in the traveller's language", async () => {
    const { listBodies } = await trackFlight({ locale: 'de' });

    await runNextPoll({ gate: 'B4' });

    expect(listBodies()).toEqual(['Gate B4 statt B2']);
  });

  it('lets a newer message replace the older one', async () => {
    const { token, segment } = await trackFlight();

    await runNextPoll({ gate: 'B4' });

    expect(pushGateway.listMessages(token)).toMatchObject([{ collapseId: `flight-${segment.id}` }]);
  });

  it('adds a change to the alerts feed', async () => {
    const { user, segment } = await trackFlight();

    await runNextPoll({ gate: 'B4' });

    expect(await server.pullRecords(user, alertsTable)).toMatchObject([
      { kind: 'flight', segmentId: segment.id, gate: 'B4' },
    ]);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('status 503'))],
    ['has no match', () => Promise.resolve(null)],
  ])('keeps the last good value with its age when the source %s', async (_title, fetchFlight) => {
    const { user } = await trackFlight();
    vi.spyOn(flightStatusSource, 'fetchFlight').mockImplementation(fetchFlight);

    await runNextPoll();

    expect(await server.pullRecords(user, flightStatusesTable)).toMatchObject([
      { isUnavailable: true, fetchedAt: START_TIME, info: { departure: { gate: 'B2' } } },
    ]);
  });

  it('keeps the status while the source doubts it', async () => {
    const { user, segment } = await trackFlight();
    await runNextPoll({ status: 'boarding' });
    const reply = {
      info: buildFlightInfo(findBookedFlight(segment)),
      providerFlightId: null,
      isStatusUncertain: true,
    };
    vi.spyOn(flightStatusSource, 'fetchFlight').mockResolvedValue(reply);

    await runNextPoll();

    expect(await server.pullRecords(user, flightStatusesTable)).toMatchObject([
      { info: { status: 'boarding' } },
    ]);
  });

  it('stops calling the source for a deleted flight', async () => {
    const { user, segment } = await trackFlight();
    await pushSegments(user, { deleted: [segment.id] });
    const fetchFlight = vi.spyOn(flightStatusSource, 'fetchFlight');

    await runNextPoll();

    expect(fetchFlight.mock.calls).toHaveLength(0);
  });

  it('resumes when the traveller undoes a cancellation', async () => {
    const { user, segment, listBodies } = await trackFlight();
    await pushSegments(user, { updated: [{ ...segment, isCancelled: true, updatedAt: clock.now() }] });
    await runNextPoll({ gate: 'B3' });
    await pushSegments(user, { updated: [{ ...segment, updatedAt: clock.now() }] });
    await server.runJobs();

    await runNextPoll({ gate: 'B4' });

    expect(listBodies()).toEqual(['Gate B4, was B3']);
  });

  it('polls an overdue flight whose job was lost', async () => {
    const { listBodies } = await trackFlight();
    flightStatusSource.changeFlight(designator, { gate: 'B4' });
    clock.advanceTime(16 * MINUTE_MS);

    await enqueueDuePollsJob.runJob(server.context);
    await server.runJobs();

    expect(listBodies()).toEqual(['Gate B4, was B2']);
  });
});
