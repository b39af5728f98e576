import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../services';
import { EmptyState, FormScreen, Halo, RecordLoader } from '../../ui';
import { ImportReview } from './import-review';
import { ImportSources } from './import-sources';
import { FailedImport, PendingImport } from './import-status';
import { reviewsQuery, type Review } from './queries';

function ImportContent({
  reviews,
  preferredTripId,
}: {
  reviews: Review[];
  preferredTripId?: string;
}): ReactElement {
  const { t } = useTranslation('imports');
  const [review] = reviews;
  if (review?.parsedImport.state === 'parsed') {
    return (
      <ImportReview
        key={review.parsedImport.id}
        review={review}
        preferredTripId={preferredTripId}
        isLastReview={reviews.length === 1}
      />
    );
  }
  return (
    <FormScreen title={t('title')} footer={null}>
      <ImportSources />
      {review?.parsedImport.state === 'pending' && <PendingImport />}
      {review?.parsedImport.state === 'failed' && <FailedImport parsedImport={review.parsedImport} />}
      {!review && (
        <EmptyState picture={<Halo icon={Inbox} />} title={t('empty.title')} message={t('empty.message')} />
      )}
    </FormScreen>
  );
}

/** Shows the newest open import. The next one appears when it has been reviewed. */
export function ImportScreen({ preferredTripId }: { preferredTripId?: string }): ReactElement {
  return (
    <RecordLoader query={useLocalQuery(reviewsQuery)}>
      {(reviews) => <ImportContent reviews={reviews} preferredTripId={preferredTripId} />}
    </RecordLoader>
  );
}
