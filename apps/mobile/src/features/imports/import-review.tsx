import type { Proposal } from '@business-travel/domain/imports';
import { router } from 'expo-router';
import Luggage from 'lucide-react-native/icons/luggage';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { applyWrites } from '../../database';
import { joinDetails, useFormatter } from '../../i18n';
import { useAccountServices } from '../../services';
import { Button, FormScreen, PickerField, spacing, Text, useAction } from '../../ui';
import { TripPicker } from '../trips';
import { ImportSources } from './import-sources';
import { ProposalCard } from './proposal-card';
import type { Review } from './queries';
import {
  acceptProposals,
  findTargetTrip,
  NEW_TRIP_CHOICE,
  prepareReviewUpdate,
  type TripChoice,
} from './review-writes';

interface ImportReviewProps {
  review: Review;
  preferredTripId?: string;
  /** The trip opens when the last open review is finished. */
  isLastReview: boolean;
}

export function ImportReview({ review, preferredTripId, isLastReview }: ImportReviewProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDateRange } = useFormatter();
  const { database } = useAccountServices();
  const [tripChoice, setTripChoice] = useState<TripChoice>(preferredTripId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const target = findTargetTrip(review, tripChoice);
  const openProposals = review.proposals.filter(({ decision }) => decision === 'undecided');
  const completeProposals = openProposals.filter(({ resolution }) => resolution.content);

  const acceptance = useAction(async (proposals: Proposal[]) => {
    if (!target) return;
    const tripId = await acceptProposals(database, review.parsedImport, proposals, target);
    setTripChoice(tripId);
    if (!isLastReview || proposals.length < openProposals.length) return;
    if (tripId === preferredTripId) router.back();
    else router.replace(`/trips/${tripId}`);
  });
  const discardProposal = useAction(({ id }: Proposal) =>
    applyWrites(database, [prepareReviewUpdate(review.parsedImport, [id], { decision: 'discarded' })]),
  );

  const footer = completeProposals.length > 1 && (
    <Button
      label={t('review.acceptAll', { total: completeProposals.length })}
      state={acceptance.state}
      onPress={() => acceptance.runAction(completeProposals)}
    />
  );
  return (
    <FormScreen title={t('title')} footer={footer}>
      <ImportSources />
      <Text role="heading" variant="title" style={styles.heading}>
        {t('review.found', { count: review.proposals.length })}
      </Text>
      {target && (
        <PickerField
          icon={Luggage}
          label={t(target.id === null ? 'review.forNewTrip' : 'review.forTrip')}
          value={joinDetails(target.title, formatDateRange(target))}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {openProposals.map((proposal) => (
        <ProposalCard
          key={proposal.id}
          proposal={proposal}
          onAccept={() => acceptance.runAction([proposal])}
          onDiscard={() => discardProposal.runAction(proposal)}
        />
      ))}
      {isPickerOpen && (
        <TripPicker
          title={t('review.chooseTrip')}
          onSelect={(trip) => setTripChoice(trip.id)}
          onSelectNewTrip={() => setTripChoice(NEW_TRIP_CHOICE)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginHorizontal: spacing.xs } });
