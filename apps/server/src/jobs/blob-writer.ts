import { IdSchema } from '@business-travel/domain/records';
import { DAY_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import { defineJob, enqueueJob, type Job } from './job';

interface BlobWriterOptions {
  orphanJobName: string;
  getBlobKey: (userId: string, id: string) => string;
  /** Finds the row that owns the blob. */
  findRow: (context: ServerContext, userId: string, id: string) => Promise<unknown>;
}

interface BlobWriter {
  /** Call it before saving the row. */
  writeBlob: (context: ServerContext, userId: string, id: string, bytes: Uint8Array) => Promise<void>;
  /** Deletes the blob a day later if its row does not exist. */
  orphanJob: Job<{ userId: string; id: string }>;
}

const ORPHAN_CHECK_DELAY_MS = DAY_MS;

/** A transaction that reports an error can have committed, so its caller must not delete the blob. */
export function defineBlobWriter({ orphanJobName, getBlobKey, findRow }: BlobWriterOptions): BlobWriter {
  const orphanJob = defineJob(
    { name: orphanJobName, payloadSchema: v.object({ userId: IdSchema, id: IdSchema }), maxAttemptCount: 25 },
    async (context, { userId, id }) => {
      const row = await findRow(context, userId, id);
      if (!row) await context.adapters.blobStore.deleteBlob(getBlobKey(userId, id));
    },
  );
  return {
    orphanJob,
    async writeBlob({ database, adapters }, userId, id, bytes) {
      const key = getBlobKey(userId, id);
      // PostgreSQL compares `runAt` with the system time, not with `adapters.clock`.
      const runAt = Date.now() + ORPHAN_CHECK_DELAY_MS;
      await enqueueJob(database, orphanJob, { payload: { userId, id }, key, runAt });
      await adapters.blobStore.writeBlob(key, bytes);
    },
  };
}
