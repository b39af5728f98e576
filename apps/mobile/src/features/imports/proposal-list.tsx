import type { Proposal } from '@business-travel/domain/imports';
import Luggage from 'lucide-react-native/icons/luggage';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails, useFormatter } from '../../i18n';
import { Button, PickerField, spacing, Text } from '../../ui';
import { TripPicker } from '../trips';
import { ProposalCard } from './proposal-card';
import { NEW_TRIP_CHOICE } from './review-writes';
import type { ReviewActions } from './use-review-actions';

export function AcceptAllButton({
  actions: { acceptableProposals, accept },
}: {
  actions: ReviewActions;
}): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <Button
      label={t('review.acceptAll', { total: acceptableProposals.length })}
      state={accept.state}
      onPress={() => accept.runAction(acceptableProposals)}
    />
  );
}

export function ProposalList({
  proposals,
  actions,
}: {
  proposals: Proposal[];
  actions: ReviewActions;
}): ReactElement {
  const { target, chooseTrip, accept, discard } = actions;
  const { t } = useTranslation('imports');
  const { formatDateRange } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasNewSegments = proposals.some(({ kind, decision }) => kind === 'new' && decision === 'undecided');
  return (
    <>
      <Text role="heading" variant="title" style={styles.heading}>
        {t('review.found', { count: proposals.length })}
      </Text>
      {target && hasNewSegments && (
        <PickerField
          icon={Luggage}
          label={t(target.id === null ? 'review.forNewTrip' : 'review.forTrip')}
          value={joinDetails(target.title, formatDateRange(target))}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {proposals.map((proposal) => (
        <ProposalCard
          key={proposal.id}
          proposal={proposal}
          onAccept={() => accept.runAction([proposal])}
          onDiscard={() => discard.runAction(proposal)}
        />
      ))}
      {isPickerOpen && (
        <TripPicker
          title={t('review.chooseTrip')}
          onSelect={(trip) => chooseTrip(trip.id)}
          onSelectNewTrip={() => chooseTrip(NEW_TRIP_CHOICE)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginHorizontal: spacing.xs } });
