import type { PackStatus } from '@business-travel/domain/maps';
import { DAY_MS, MINUTE_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { defineRateLimit } from '../../http';
import { enqueueJob, type Job } from '../../jobs';

interface PackRequest<TPack, TPayload> {
  userId: string;
  id: string;
  packSchema: v.GenericSchema<unknown, TPack>;
  job: Job<TPayload>;
  payload: TPayload;
}

/** A build that has not succeeded by then counts as failed, and the next request starts another. */
const BUILD_TIMEOUT_MS = 30 * MINUTE_MS;

const buildRateLimit = defineRateLimit({ name: 'map-builds', maxCount: 100, windowMs: DAY_MS });

/** Returns the stored pack, and starts a build when it is missing or old. */
export async function requestPack<TPack, TPayload>(
  context: ServerContext,
  { userId, id, packSchema, job, payload }: PackRequest<TPack, TPayload>,
): Promise<PackStatus<TPack>> {
  const now = context.adapters.clock.now();
  const stored = await context.database
    .selectFrom('mapPacks')
    .select(['manifest', 'isImported', 'preparingUntil', 'refreshAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  const pack = stored?.manifest ? v.parse(packSchema, stored.manifest) : null;
  if (!context.adapters.osmSource || stored?.isImported) return { pack, isPreparing: false };
  if (stored && stored.refreshAt > now) return { pack, isPreparing: stored.preparingUntil > now };

  await buildRateLimit.consumeRequest(context, userId);
  const deadlines = { preparingUntil: now + BUILD_TIMEOUT_MS, refreshAt: now + BUILD_TIMEOUT_MS };
  await context.database.transaction().execute(async (transaction) => {
    const claimedPack = await transaction
      .insertInto('mapPacks')
      .values({ id, ...deadlines })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(deadlines).where('mapPacks.refreshAt', '<=', now),
      )
      .returning('id')
      .executeTakeFirst();
    if (claimedPack) await enqueueJob(transaction, job, { payload, key: id });
  });
  return { pack, isPreparing: true };
}
