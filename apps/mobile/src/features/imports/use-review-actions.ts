import { changesItinerary, type Proposal } from '@business-travel/domain/imports';
import { useState } from 'react';
import { applyWrites } from '../../database';
import { useAccountServices } from '../../services';
import { useAction, type Action } from '../../ui';
import { useTripExtensionOffer } from '../trips';
import type { Review } from './queries';
import { acceptProposals, findTargetTrip, prepareReviewUpdate, type TargetTrip } from './review-writes';

export interface ReviewActions {
  target: TargetTrip | null;
  /** The undecided proposals that lack no field. */
  acceptableProposals: Proposal[];
  /** Takes a trip id or `NEW_TRIP_CHOICE`. */
  chooseTrip: (choice: string) => void;
  accept: Action<[Proposal[]]>;
  discard: Action<[Proposal]>;
}

interface ReviewOptions {
  preferredTripId?: string;
  /** Called when accepting has ended the review. */
  onFinish: (tripId: string) => void;
}

export function useReviewActions(
  review: Review | null,
  { preferredTripId, onFinish }: ReviewOptions,
): ReviewActions {
  const { database } = useAccountServices();
  const offerTripExtension = useTripExtensionOffer();
  const [choicesByImportId, setChoicesByImportId] = useState<Record<string, string>>({});
  const importId = review?.parsedImport.id ?? '';
  const target = review && findTargetTrip(review, choicesByImportId[importId] ?? preferredTripId);
  const openProposals = review?.proposals.filter(({ decision }) => decision === 'undecided') ?? [];

  function chooseTrip(choice: string): void {
    setChoicesByImportId((choices) => ({ ...choices, [importId]: choice }));
  }

  /** A changed segment stays in its own trip, so one import can reach beyond the dates of several. */
  async function offerTripExtensions({ trips }: Review, proposals: Proposal[]): Promise<void> {
    for (const trip of trips) {
      const segments = proposals
        .filter(
          (proposal) =>
            changesItinerary(proposal) && (proposal.storedSegment?.tripId ?? target?.id) === trip.id,
        )
        .flatMap(({ resolution }) => resolution.content ?? []);
      await offerTripExtension(trip, segments);
    }
  }

  const accept = useAction(async (proposals: Proposal[]) => {
    if (!review) return;
    const tripId = await acceptProposals(database, review.parsedImport, proposals, target);
    if (!tripId) return;
    if (proposals.some(({ kind }) => kind === 'new')) chooseTrip(tripId);
    await offerTripExtensions(review, proposals);
    if (proposals.length === openProposals.length) onFinish(tripId);
  });
  const discard = useAction(async ({ id }: Proposal) => {
    if (review)
      await applyWrites(database, [
        prepareReviewUpdate(review.parsedImport, [id], { decision: 'discarded' }),
      ]);
  });

  const acceptableProposals = openProposals.filter(
    (proposal) => proposal.resolution.content ?? !changesItinerary(proposal),
  );
  return { target, acceptableProposals, chooseTrip, accept, discard };
}
