import { maxBy, sortBy } from 'es-toolkit';
import * as v from 'valibot';
import { AirportCodeSchema } from '../places';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';
import { HOUR_MS, InstantSchema, MINUTE_MS, type Instant } from '../time';
import { segmentsTable } from '../trips';

export const MAX_FRESH_WAIT_AGE_MS = 60 * MINUTE_MS;
export const WAIT_REPORT_WINDOW_MS = 6 * HOUR_MS;
const MAX_REPORTED_MINUTES = 180;

/** In descending order of reliability. */
const WAIT_KINDS = ['measured', 'reported', 'estimated'] as const;

const AirportWaitSchema = v.object({
  /** Null for a value that covers the whole airport. */
  checkpoint: v.nullable(v.string()),
  terminal: v.nullable(v.string()),
  isFastTrack: v.boolean(),
  minutes: v.number(),
  kind: v.picklist(WAIT_KINDS),
  measuredAt: InstantSchema,
});
export type AirportWait = v.InferOutput<typeof AirportWaitSchema>;

/** The waits at the departure airport of one flight. `id` equals `segmentId`. */
const AirportWaitsRecordSchema = v.object({
  ...SYNCED_RECORD_ENTRIES,
  segmentId: IdSchema,
  airport: AirportCodeSchema,
  waits: v.array(AirportWaitSchema),
  /** True when the airport has a source and its last call failed. */
  isUnavailable: v.boolean(),
});
export type AirportWaitsRecord = v.InferOutput<typeof AirportWaitsRecordSchema>;

export const airportWaitsTable = defineSyncedTable({
  name: 'airportWaits',
  owner: 'server',
  schema: AirportWaitsRecordSchema,
  parent: { table: segmentsTable, column: 'segmentId' },
});

export const WaitReportSchema = v.object({
  segmentId: IdSchema,
  minutes: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_REPORTED_MINUTES)),
});

export function isWaitStale({ measuredAt }: AirportWait, now: Instant): boolean {
  return now - measuredAt > MAX_FRESH_WAIT_AGE_MS;
}

export function canReportWait(departureAt: Instant, now: Instant): boolean {
  return Math.abs(departureAt - now) <= WAIT_REPORT_WINDOW_MS;
}

function normalizeTerminal(terminal: string): string {
  return terminal.toUpperCase().replace(/^(TERMINAL|T)\s*(?=\w)/, '');
}

/** The wait to plan with: fresh before stale, the most reliable kind, then the longest standard queue of `terminal`. */
export function selectWait(waits: AirportWait[], terminal: string | null, now: Instant): AirportWait | null {
  const candidates = waits.filter(
    (wait) =>
      !wait.isFastTrack &&
      (!wait.terminal || !terminal || normalizeTerminal(wait.terminal) === normalizeTerminal(terminal)),
  );
  const [freshWait] = sortBy(
    candidates.filter((wait) => !isWaitStale(wait, now)),
    [({ kind }) => WAIT_KINDS.indexOf(kind), ({ minutes }) => -minutes],
  );
  return freshWait ?? maxBy(candidates, ({ measuredAt }) => measuredAt) ?? null;
}
