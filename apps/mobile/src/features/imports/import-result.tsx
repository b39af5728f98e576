import type { ReactElement } from 'react';
import { DateOrderQuestion } from './date-order-question';
import { FailedImport, PendingImport } from './import-status';
import { OriginalCard } from './original-card';
import { ProposalList } from './proposal-list';
import type { Review } from './queries';
import type { ReviewActions } from './use-review-actions';

export function ImportResult({ review, actions }: { review: Review; actions: ReviewActions }): ReactElement {
  const { parsedImport, dateOrderOptions, proposals } = review;
  return (
    <>
      {parsedImport.state === 'pending' && <PendingImport parsedImport={parsedImport} />}
      {parsedImport.failureReason && (
        <FailedImport
          parsedImport={parsedImport}
          reason={parsedImport.failureReason}
          hasTrips={review.trips.length > 0}
        />
      )}
      {dateOrderOptions.length > 0 && (
        <DateOrderQuestion importId={parsedImport.id} options={dateOrderOptions} />
      )}
      {proposals.length > 0 && <ProposalList proposals={proposals} actions={actions} />}
      <OriginalCard parsedImport={parsedImport} />
    </>
  );
}
