import { listSearchablePlaces, type GuideState, type GuideStatus } from '@business-travel/domain/guides';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@business-travel/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database';
import { defineRateLimit } from '../../http';
import { defineJob, enqueueJob } from '../../jobs';
import { saveListedPlaces } from '../maps';
import { buildGuide, GuideRequestSchema, type GuideRequest } from './build-guide';
import type { CachedGuide } from './tables';

const LIFETIMES_MS: Record<GuideState, number> = {
  ready: 30 * DAY_MS,
  not_found: 7 * DAY_MS,
  unavailable: HOUR_MS,
  preparing: 15 * MINUTE_MS,
  failed: 5 * MINUTE_MS,
};

const buildRateLimit = defineRateLimit({ name: 'guide-builds', maxCount: 100, windowMs: DAY_MS });

function getCacheKey({ name, lat, lng, language }: GuideRequest): string {
  return JSON.stringify([name, lat, lng, language]);
}

/** A null `guide` keeps the stored one. */
async function saveStatus(
  transaction: Database,
  request: GuideRequest,
  { state, guide }: GuideStatus,
  now: number,
): Promise<void> {
  const row: CachedGuide = { key: getCacheKey(request), state, guide, expiresAt: now + LIFETIMES_MS[state] };
  await transaction
    .insertInto('cachedGuides')
    .values(row)
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ ...row, guide: guide ?? undefined }))
    .execute();
}

async function fetchStatus({ adapters, logger }: ServerContext, request: GuideRequest): Promise<GuideStatus> {
  if (!adapters.guideSource) return { state: 'unavailable', guide: null };
  try {
    const guide = await buildGuide(adapters.guideSource, request);
    return { state: guide ? 'ready' : 'not_found', guide };
  } catch (error) {
    logger.warn({ error, request }, 'The guide build failed');
    return { state: 'failed', guide: null };
  }
}

/** Builds and caches the guide, and adds its places to the place search. */
async function refreshGuide(context: ServerContext, request: GuideRequest): Promise<void> {
  const status = await fetchStatus(context, request);
  const { guide } = status;
  await context.database.transaction().execute(async (transaction) => {
    await saveStatus(transaction, request, status, context.adapters.clock.now());
    if (guide) await saveListedPlaces(transaction, `guide:${guide.sourceUrl}`, listSearchablePlaces(guide));
  });
}

export const buildGuideJob = defineJob(
  { name: 'build-guide', queueName: 'guide-builds', payloadSchema: GuideRequestSchema, maxAttemptCount: 3 },
  refreshGuide,
);

/** Answers from the cache. An expired guide is still returned while a job builds it again. */
export async function requestGuide(
  context: ServerContext,
  userId: string,
  request: GuideRequest,
): Promise<GuideStatus> {
  const now = context.adapters.clock.now();
  const cached = await context.database
    .selectFrom('cachedGuides')
    .select(['state', 'guide', 'expiresAt'])
    .where('key', '=', getCacheKey(request))
    .executeTakeFirst();
  const isCurrent = cached !== undefined && now < cached.expiresAt;
  if (!isCurrent) {
    await buildRateLimit.consumeRequest(context, userId);
    await context.database.transaction().execute(async (transaction) => {
      await saveStatus(transaction, request, { state: 'preparing', guide: null }, now);
      await enqueueJob(transaction, buildGuideJob, { payload: request, key: getCacheKey(request) });
    });
  }
  if (cached?.guide) return { state: 'ready', guide: cached.guide };
  return { state: isCurrent ? cached.state : 'preparing', guide: null };
}
