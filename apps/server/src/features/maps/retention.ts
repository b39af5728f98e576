import { DAY_MS } from '@business-travel/domain/time';
import { defineRetentionJob } from '../../jobs';
import { deleteUnusedPacks } from './pack-store';

const UNUSED_PACK_RETENTION_MS = 180 * DAY_MS;

/** Without `osmSource`, a deleted pack could not be built again. */
export const packRetentionJob = defineRetentionJob('delete-unused-map-packs', async (context, now) => {
  if (context.adapters.osmSource) await deleteUnusedPacks(context, now - UNUSED_PACK_RETENTION_MS);
});
