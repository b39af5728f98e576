import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import InboxIcon from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../services';
import { EmptyState, FormScreen, Halo, RecordLoader } from '../../ui';
import { AddressMenu } from './address-menu';
import { ImportList } from './import-list';
import { ImportResult } from './import-result';
import { ImportSources } from './import-sources';
import { AcceptAllButton } from './proposal-list';
import { inboxQuery, type Inbox } from './queries';
import { useReviewActions } from './use-review-actions';

function ImportContent({ inbox, preferredTripId }: { inbox: Inbox; preferredTripId?: string }): ReactElement {
  const { review, otherImports } = inbox;
  const { t } = useTranslation('imports');
  const [reviewedImports, waitingImports] = partition(otherImports, ({ state }) => state === 'reviewed');
  const actions = useReviewActions(review, {
    preferredTripId,
    onFinish(tripId) {
      if (waitingImports.length > 0) return;
      if (tripId === preferredTripId) router.back();
      else router.replace(`/trips/${tripId}`);
    },
  });
  return (
    <FormScreen
      title={t('title')}
      headerActions={<AddressMenu />}
      footer={actions.acceptableProposals.length > 1 && <AcceptAllButton actions={actions} />}
    >
      <ImportSources />
      {review && <ImportResult key={review.parsedImport.id} review={review} actions={actions} />}
      {!review && reviewedImports.length === 0 && (
        <EmptyState
          picture={<Halo icon={InboxIcon} />}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      <ImportList title={t('history.waiting')} imports={waitingImports} />
      <ImportList title={t('history.title')} imports={reviewedImports} />
    </FormScreen>
  );
}

/** Shows the newest open import. The next one appears when it has been reviewed, and the trip after the last. */
export function ImportScreen({ preferredTripId }: { preferredTripId?: string }): ReactElement {
  return (
    <RecordLoader query={useLocalQuery(inboxQuery)}>
      {(inbox) => <ImportContent inbox={inbox} preferredTripId={preferredTripId} />}
    </RecordLoader>
  );
}
