import { randomUUID } from 'node:crypto';
import { isSameCode, MAX_IMPORT_SEGMENT_COUNT } from '@business-travel/domain/imports';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import { segmentsTable, toSegmentDraft } from '@business-travel/domain/trips';
import { sortBy } from 'es-toolkit';
import type { Database } from '../../database';
import { listUserRecords } from '../../sync';
import type { ParserOutput } from './parser-worker';

/** Adds the stored segments of `output.cancelledBooking` as cancellations, except those of past days. */
export async function resolveCancelledBooking(
  database: Database,
  userId: string,
  output: ParserOutput,
  receivedAt: Instant,
): Promise<ParserOutput> {
  if (!output.cancelledBooking) return output;
  const { codes, types } = output.cancelledBooking;
  const segments = (await listUserRecords(database, segmentsTable, userId)).filter(
    ({ type, confirmationCode, startAt }) =>
      startAt >= receivedAt - DAY_MS &&
      types.some((cancelledType) => cancelledType === type) &&
      codes.some((code) => isSameCode(code, confirmationCode)),
  );
  if (segments.length === 0) return output;
  if (segments.length > MAX_IMPORT_SEGMENT_COUNT) return { ...output, failureReason: 'too_many_segments' };
  return {
    ...output,
    failureReason: null,
    segments: sortBy(segments, ['startAt']).map((segment) => ({
      id: randomUUID(),
      draft: { ...toSegmentDraft(segment), isCancelled: true },
      decision: 'undecided',
    })),
  };
}
