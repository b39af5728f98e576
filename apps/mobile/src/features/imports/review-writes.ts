import {
  findMatchingTrip,
  getIssuedAt,
  parsedImportsTable,
  proposeTrip,
  type ImportedSegment,
  type ParsedImport,
  type Proposal,
} from '@business-travel/domain/imports';
import type { RecordFields } from '@business-travel/domain/records';
import { segmentsTable, tripsTable, type Trip } from '@business-travel/domain/trips';
import {
  applyWrites,
  createRecord,
  prepareCreate,
  prepareUpdate,
  type LocalDatabase,
  type Write,
} from '../../database';
import type { Review } from './queries';

/** The trip that receives new segments. `id` is null for a trip that accepting will create. */
export type TargetTrip = RecordFields<Trip> & { id: string | null };

/** A trip id, `new` for a new trip, or undefined to find the matching trip. */
export type TripChoice = string | undefined;
export const NEW_TRIP_CHOICE = 'new';

/** Null while no booking is complete enough to derive a trip from. */
export function findTargetTrip({ proposals, trips }: Review, choice: TripChoice): TargetTrip | null {
  const relatedTripId = choice ?? proposals.find(({ storedSegment }) => storedSegment)?.storedSegment?.tripId;
  const relatedTrip = trips.find(({ id }) => id === relatedTripId);
  if (relatedTrip) return relatedTrip;
  const [first, ...others] = proposals.flatMap(({ decision, resolution }) =>
    decision === 'discarded' ? [] : (resolution.content ?? []),
  );
  if (!first) return null;
  const matchingTrip = choice === NEW_TRIP_CHOICE ? undefined : findMatchingTrip(trips, [first, ...others]);
  return matchingTrip ?? { ...proposeTrip([first, ...others]), id: null };
}

export function createPastedImport(database: LocalDatabase, originalText: string): Promise<string> {
  return createRecord(database, parsedImportsTable, {
    state: 'pending',
    failureReason: null,
    rawFrom: null,
    receivedAt: database.clock.now(),
    issuedAt: null,
    originalText,
    segments: [],
  });
}

/** Applies `changes` to the imported segments in `ids`, and ends the review once none is undecided. */
export function prepareReviewUpdate(
  parsedImport: ParsedImport,
  ids: string[],
  changes: Partial<ImportedSegment>,
): Write {
  const segments = parsedImport.segments.map((segment) =>
    ids.includes(segment.id) ? { ...segment, ...changes } : segment,
  );
  const state = segments.some(({ decision }) => decision === 'undecided') ? 'parsed' : 'reviewed';
  return prepareUpdate(parsedImportsTable, parsedImport.id, { segments, state });
}

function prepareSegmentWrites(
  { id, kind, storedSegment, resolution }: Proposal,
  parsedImport: ParsedImport,
  tripId: string,
): Write[] {
  if (!resolution.content) throw new Error(`Cannot accept imported segment ${id}: its draft is incomplete`);
  if (kind === 'unchanged' || kind === 'outdated') return [];
  const fields = { ...resolution.content, confirmationIssuedAt: getIssuedAt(parsedImport) };
  if (storedSegment) return [prepareUpdate(segmentsTable, storedSegment.id, fields)];
  return [prepareCreate(segmentsTable, id, { ...fields, tripId, source: 'email' })];
}

/** Returns the id of the trip that received the new segments. */
export async function acceptProposals(
  database: LocalDatabase,
  parsedImport: ParsedImport,
  proposals: Proposal[],
  target: TargetTrip,
): Promise<string> {
  const tripId = target.id ?? database.generateId();
  await applyWrites(database, [
    ...(target.id === null ? [prepareCreate(tripsTable, tripId, target)] : []),
    ...proposals.flatMap((proposal) => prepareSegmentWrites(proposal, parsedImport, tripId)),
    prepareReviewUpdate(
      parsedImport,
      proposals.map(({ id }) => id),
      { decision: 'accepted' },
    ),
  ]);
  return tripId;
}
