import { parsedImportsTable, type ParsedImport } from '@business-travel/domain/imports';
import { IdSchema } from '@business-travel/domain/records';
import { getUtcDate, SECOND_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database';
import { getTranslator } from '../../i18n';
import { defineJob, defineWorkerTask, enqueueJobs } from '../../jobs';
import { definePushListener, findRecord, lockUsers, saveRecord } from '../../sync';
import { getUserLocale } from '../companies';
import { enqueueNotifications } from '../notifications';
import { findImportFile, getBlobKey, type HoldReason } from './import-files';
import type { ParserInput, ParserOutput } from './parser-worker';
import { resolveCancelledBooking } from './resolve-cancelled-booking';

const parseInWorker = defineWorkerTask<ParserInput, ParserOutput>({
  moduleUrl: new URL('parser-worker.ts', import.meta.url),
  timeoutMs: 30 * SECOND_MS,
  maxHeapMb: 512,
  minThreadCount: 1,
});

async function parseOriginal(
  { adapters, logger }: ServerContext,
  userId: string,
  { id, source, originalText, receivedAt }: ParsedImport,
): Promise<ParserOutput> {
  const bytes =
    source === 'paste'
      ? new TextEncoder().encode(originalText)
      : await adapters.blobStore.readBlob(getBlobKey(userId, id));
  if (!bytes) return { failureReason: 'unreadable' };
  try {
    return await parseInWorker({ bytes, receivedOn: getUtcDate(receivedAt) });
  } catch (error) {
    logger.warn({ error, importId: id }, 'Parsing an import failed');
    return { failureReason: 'unreadable' };
  }
}

function applyOutput(
  stored: ParsedImport,
  output: ParserOutput,
  holdReason: HoldReason | null,
): ParsedImport {
  const { issuedAt = null, originalText = '', segments = [] } = output;
  const failureReason = holdReason ?? output.failureReason;
  return {
    ...stored,
    state: failureReason ? 'failed' : 'parsed',
    failureReason,
    // A sender's wrong clock must not make every later change look outdated.
    issuedAt: issuedAt && Math.min(issuedAt, stored.receivedAt),
    originalText: stored.originalText || originalText,
    segments: failureReason ? [] : segments,
  };
}

async function announceResult(
  transaction: Transaction,
  userId: string,
  { id, state, title, segments }: ParsedImport,
): Promise<void> {
  const t = getTranslator(await getUserLocale(transaction, userId), 'imports');
  await enqueueNotifications(transaction, [
    {
      userId,
      title: state === 'parsed' ? t('toReview', { count: segments.length }) : t('failed'),
      body: title ?? t('forwardedMail'),
      channelId: 'general',
      data: { type: 'route', path: `/imports/${id}` },
    },
  ]);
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
    const holdReason = (await findImportFile(context, userId, importId))?.holdReason ?? null;
    const parserOutput = await parseOriginal(context, userId, pendingImport);
    const output = await resolveCancelledBooking(
      context.database,
      userId,
      parserOutput,
      pendingImport.receivedAt,
    );

    await context.database.transaction().execute(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const stored = await findRecord(transaction, parsedImportsTable, userId, importId);
      if (stored?.state !== 'pending') return;
      const updatedAt = Math.max(context.adapters.clock.now(), stored.updatedAt + 1);
      const result = { ...applyOutput(stored, output, holdReason), updatedAt };
      await saveRecord(transaction, parsedImportsTable, userId, result);
      // A stranger's mail must not be able to put text on the lock screen.
      if (stored.source === 'mail' && !holdReason) await announceResult(transaction, userId, result);
    });
  },
);

export const pastedImportListener = definePushListener(
  parsedImportsTable,
  ({ transaction, userId, savedRecords }) => {
    const pastedImports = savedRecords.filter(
      ({ source, state }) => source === 'paste' && state === 'pending',
    );
    return enqueueJobs(
      transaction,
      parseImportJob,
      pastedImports.map(({ id }) => ({ payload: { userId, importId: id } })),
    );
  },
);
