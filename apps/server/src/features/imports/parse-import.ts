import { randomUUID } from 'node:crypto';
import {
  MAX_IMPORT_SEGMENT_COUNT,
  parsedImportsTable,
  type ParsedImport,
} from '@business-travel/domain/imports';
import { IdSchema } from '@business-travel/domain/records';
import { getUtcDate, SECOND_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { defineJob, defineWorkerTask, enqueueJobs } from '../../jobs';
import { definePushListener, findRecord, lockUsers, saveRecord } from '../../sync';
import type { ParserInput, ParserOutput } from './parser-worker';

const parseInWorker = defineWorkerTask<ParserInput, ParserOutput>({
  moduleUrl: new URL('parser-worker.ts', import.meta.url),
  timeoutMs: 30 * SECOND_MS,
  maxHeapMb: 512,
});

async function parseOriginal(
  { logger }: ServerContext,
  { id, originalText, receivedAt }: ParsedImport,
): Promise<Partial<ParsedImport>> {
  try {
    const bytes = new TextEncoder().encode(originalText);
    const { drafts, issuedAt } = await parseInWorker({ bytes, receivedOn: getUtcDate(receivedAt) });
    if (drafts.length === 0) return { state: 'failed', failureReason: 'no_booking' };
    const segments = drafts
      .slice(0, MAX_IMPORT_SEGMENT_COUNT)
      .map((draft) => ({ id: randomUUID(), draft, decision: 'undecided' as const }));
    return { state: 'parsed', issuedAt, segments };
  } catch (error) {
    logger.warn({ error, importId: id }, 'Parsing an import failed');
    return { state: 'failed', failureReason: 'unreadable' };
  }
}

export const parseImportJob = defineJob(
  {
    name: 'parse-import',
    payloadSchema: v.object({ userId: IdSchema, importId: IdSchema }),
    maxAttemptCount: 10,
  },
  async (context, { userId, importId }) => {
    const pendingImport = await findRecord(context.database, parsedImportsTable, userId, importId);
    if (pendingImport?.state !== 'pending') return;
    const result = await parseOriginal(context, pendingImport);

    await context.database.transaction().execute(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const stored = await findRecord(transaction, parsedImportsTable, userId, importId);
      if (stored?.state !== 'pending') return;
      const updatedAt = Math.max(context.adapters.clock.now(), stored.updatedAt + 1);
      await saveRecord(transaction, parsedImportsTable, userId, { ...stored, ...result, updatedAt });
    });
  },
);

export const pendingImportListener = definePushListener(
  parsedImportsTable,
  ({ transaction, userId, savedRecords }) => {
    const pendingImports = savedRecords.filter(({ state }) => state === 'pending');
    return enqueueJobs(
      transaction,
      parseImportJob,
      pendingImports.map(({ id }) => ({ payload: { userId, importId: id } })),
    );
  },
);
