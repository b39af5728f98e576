import {
  changesItinerary,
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
import { applyWrites, prepareCreate, prepareUpdate, type LocalDatabase, type Write } from '../../database';
import type { Review } from './queries';

/** The trip that receives new segments. `id` is null for a trip that accepting will create. */
export type TargetTrip = RecordFields<Trip> & { id: string | null };

/** A trip id, `new` for a new trip, or undefined to find the matching trip. */
type TripChoice = string | undefined;
export const NEW_TRIP_CHOICE = 'new';

function findRelatedTripId(proposals: Proposal[]): string | undefined {
  return proposals.find(({ storedSegment }) => storedSegment)?.storedSegment?.tripId;
}

/** Null while no booking is complete enough to derive a trip from. */
export function findTargetTrip({ proposals, trips }: Review, choice: TripChoice): TargetTrip | null {
  const relatedTripId = choice ?? findRelatedTripId(proposals);
  const relatedTrip = trips.find(({ id }) => id === relatedTripId);
  if (relatedTrip) return relatedTrip;
  const [first, ...others] = proposals.flatMap(({ decision, resolution }) =>
    decision === 'discarded' ? [] : (resolution.content ?? []),
  );
  if (!first) return null;
  const matchingTrip = choice === NEW_TRIP_CHOICE ? undefined : findMatchingTrip(trips, [first, ...others]);
  return matchingTrip ?? { ...proposeTrip([first, ...others]), id: null };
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

function prepareSegmentUpdate(proposal: Proposal, parsedImport: ParsedImport): Write[] {
  const { kind, storedSegment, resolution } = proposal;
  if (!storedSegment) return [];
  const confirmationIssuedAt = getIssuedAt(parsedImport);
  if (changesItinerary(proposal)) {
    return [prepareUpdate(segmentsTable, storedSegment.id, { ...resolution.content, confirmationIssuedAt })];
  }
  // A newer mail that confirms the stored values outdates the changes that were issued before it.
  const isReconfirmed =
    kind === 'unchanged' && (parsedImport.issuedAt ?? 0) > (storedSegment.confirmationIssuedAt ?? 0);
  return isReconfirmed ? [prepareUpdate(segmentsTable, storedSegment.id, { confirmationIssuedAt })] : [];
}

/** Returns the id of the trip that holds the accepted segments, if any. */
export async function acceptProposals(
  database: LocalDatabase,
  parsedImport: ParsedImport,
  proposals: Proposal[],
  target: TargetTrip | null,
): Promise<string | undefined> {
  const tripId = target?.id ?? database.generateId();
  const origin = { tripId, source: 'email' as const, confirmationIssuedAt: getIssuedAt(parsedImport) };
  const creations = proposals.flatMap(({ id, kind, resolution: { content } }) =>
    kind === 'new' && content ? [prepareCreate(segmentsTable, id, { ...content, ...origin })] : [],
  );
  await applyWrites(database, [
    ...(target?.id === null && creations.length > 0 ? [prepareCreate(tripsTable, tripId, target)] : []),
    ...creations,
    ...proposals.flatMap((proposal) => prepareSegmentUpdate(proposal, parsedImport)),
    prepareReviewUpdate(
      parsedImport,
      proposals.map(({ id }) => id),
      { decision: 'accepted' },
    ),
  ]);
  return creations.length > 0 ? tripId : findRelatedTripId(proposals);
}
