import { documentsTable } from '@business-travel/domain/documents';
import { IdSchema } from '@business-travel/domain/records';
import { DAY_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { defineJob, enqueueJob } from '../../jobs';
import { findRecord } from '../../sync';

const ORPHAN_CHECK_DELAY_MS = DAY_MS;

/** The trigger on `documents` builds the same key. */
function getBlobKey(userId: string, documentId: string): string {
  return `documents/${userId}/${documentId}`;
}

export const deleteOrphanedContentJob = defineJob(
  {
    name: 'delete-orphaned-document',
    payloadSchema: v.object({ userId: IdSchema, id: IdSchema }),
    maxAttemptCount: 25,
  },
  async ({ database, adapters }, { userId, id }) => {
    const document = await findRecord(database, documentsTable, userId, id);
    if (!document) await adapters.blobStore.deleteBlob(getBlobKey(userId, id));
  },
);

/** Call it before saving the record. A job deletes the bytes if the record is never saved. */
export async function storeDocumentContent(
  { database, adapters }: ServerContext,
  userId: string,
  id: string,
  bytes: Uint8Array,
): Promise<void> {
  const key = getBlobKey(userId, id);
  // PostgreSQL compares `runAt` with the system time, not with `adapters.clock`.
  const runAt = Date.now() + ORPHAN_CHECK_DELAY_MS;
  await enqueueJob(database, deleteOrphanedContentJob, { payload: { userId, id }, key, runAt });
  await adapters.blobStore.writeBlob(key, bytes);
}

export async function readDocumentContent(
  { database, adapters }: ServerContext,
  userId: string,
  id: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const document = await findRecord(database, documentsTable, userId, id);
  return document ? adapters.blobStore.readBlob(getBlobKey(userId, id)) : null;
}
