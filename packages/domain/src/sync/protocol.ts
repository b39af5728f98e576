import * as v from 'valibot';
import { IdSchema } from '../records';
import { InstantSchema } from '../time';

export const MAX_PULL_RECORD_COUNT = 2000;
/** Applies to the upserts and to the deletions of each table in one request. */
export const MAX_PUSH_RECORD_COUNT = 1000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;

/** The fields other than `id` are validated per record, so one invalid record does not fail a request. */
const WireRecordSchema = v.looseObject({ id: IdSchema });
export type WireRecord = v.InferOutput<typeof WireRecordSchema>;

export const PullQuerySchema = v.object({
  since: v.pipe(v.string(), v.digits(), v.maxLength(15), v.transform(Number)),
  epoch: v.optional(IdSchema),
});
export type PullQuery = v.InferOutput<typeof PullQuerySchema>;

export const PullResponseSchema = v.object({
  changes: v.record(v.string(), v.object({ updated: v.array(WireRecordSchema), deleted: v.array(IdSchema) })),
  /** The version to send as `since` in the next pull. */
  timestamp: v.number(),
  hasMore: v.boolean(),
  /** The server has lost history that the device holds, so `since` is meaningless. */
  reset: v.boolean(),
  epoch: IdSchema,
  serverTime: InstantSchema,
});
export type PullResponse = v.InferOutput<typeof PullResponseSchema>;
export type ChangesByTable = PullResponse['changes'];

export const PushRequestSchema = v.object({
  changes: v.record(
    v.string(),
    v.object({
      updated: v.pipe(v.array(WireRecordSchema), v.maxLength(MAX_PUSH_RECORD_COUNT)),
      deleted: v.pipe(v.array(IdSchema), v.maxLength(MAX_PUSH_RECORD_COUNT)),
    }),
  ),
});

export const RejectionSchema = v.object({
  id: IdSchema,
  tableName: v.string(),
  reason: v.picklist(['invalid', 'parent_deleted']),
  message: v.string(),
});
export type Rejection = v.InferOutput<typeof RejectionSchema>;

export const PushResponseSchema = v.object({ rejected: v.array(RejectionSchema) });
