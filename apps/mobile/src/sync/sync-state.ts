import { RejectionSchema } from '@business-travel/domain/sync';
import * as v from 'valibot';
import { defineLocalValue } from '../database';

const DeletionSchema = v.object({ tableName: v.string(), id: v.string() });
export type Deletion = v.InferOutput<typeof DeletionSchema>;

export const serverEpoch = defineLocalValue('sync-epoch', v.nullable(v.string()), null);
/** Makes the next pull start from version 0. */
export const needsFullPull = defineLocalValue('sync-needs-full-pull', v.boolean(), false);
export const needsDeletionReplay = defineLocalValue('sync-needs-deletion-replay', v.boolean(), false);
/** The deletions that this device pushed last. A server restored from a backup has lost them. */
export const recentDeletions = defineLocalValue('sync-recent-deletions', v.array(DeletionSchema), []);
/** The records that the last push refused. They exist only on this device. */
export const rejections = defineLocalValue('sync-rejections', v.array(RejectionSchema), []);
