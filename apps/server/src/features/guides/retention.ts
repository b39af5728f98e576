import { DAY_MS } from '@business-travel/domain/time';
import { defineRetentionJob } from '../../jobs';

const UNUSED_GUIDE_RETENTION_MS = 180 * DAY_MS;

/** A request renews an expired entry, so one that stays expired is unused. */
export const guideRetentionJob = defineRetentionJob('delete-unused-guides', async ({ database }, now) => {
  await database
    .deleteFrom('cachedGuides')
    .where('expiresAt', '<', now - UNUSED_GUIDE_RETENTION_MS)
    .execute();
});
