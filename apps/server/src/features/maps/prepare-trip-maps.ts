import {
  findCoveringRegion,
  listMapAnchors,
  listTripAirports,
  type RegionPack,
} from '@business-travel/domain/maps';
import { IdSchema } from '@business-travel/domain/records';
import { MINUTE_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import type { Database } from '../../database';
import { defineJob, enqueueJobs, type Job } from '../../jobs';
import { defineTripPushListeners, type PushListener } from '../../sync';
import { findUnfinishedTripPlan } from '../trips';
import { requestAirport } from './airport-packs';
import { geocodeSegments } from './geocode-segments';
import { requestRegion } from './region-packs';

const PayloadSchema = v.object({ userId: IdSchema, tripId: IdSchema, pollCount: v.number() });
type Payload = v.InferOutput<typeof PayloadSchema>;

const POLL_INTERVAL_MS = MINUTE_MS;
const MAX_POLL_COUNT = 30;

/** Starts the builds that a trip needs, and geocodes its segments. It runs again while a region is being built. */
export const prepareTripMapsJob: Job<Payload> = defineJob(
  { name: 'prepare-trip-maps', payloadSchema: PayloadSchema, maxAttemptCount: 5 },
  async (context, { userId, tripId, pollCount }) => {
    const { database } = context;
    const now = context.adapters.clock.now();
    const plan = await findUnfinishedTripPlan(database, userId, tripId, now);
    if (!plan) return;

    const packs: RegionPack[] = [];
    let isWaiting = false;
    for (const anchor of listMapAnchors(plan)) {
      if (findCoveringRegion(packs, anchor)) continue;
      const { pack, isPreparing } = await requestRegion(context, userId, anchor);
      if (pack) packs.push(pack);
      else isWaiting ||= isPreparing;
    }
    for (const airport of listTripAirports(plan)) await requestAirport(context, userId, airport);
    await geocodeSegments(context, userId, plan.segments, packs);

    if (isWaiting && pollCount < MAX_POLL_COUNT) {
      const request = createJobRequest({ userId, tripId, pollCount: pollCount + 1 });
      await enqueueJobs(database, prepareTripMapsJob, [{ ...request, runAt: now + POLL_INTERVAL_MS }]);
    }
  },
);

function createJobRequest(payload: Payload): { payload: Payload; key: string } {
  return { payload, key: `${payload.userId}/${payload.tripId}` };
}

function enqueueTrips(transaction: Database, userId: string, tripIds: string[]): Promise<void> {
  const requests = tripIds.map((tripId) => createJobRequest({ userId, tripId, pollCount: 0 }));
  return enqueueJobs(transaction, prepareTripMapsJob, requests);
}

export const tripMapListeners: PushListener[] = defineTripPushListeners(enqueueTrips);
