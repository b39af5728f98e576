import { segmentsTable, toSegmentDraft } from '@business-travel/domain/trips';
import type { ReactElement } from 'react';
import { createRecord, updateRecord } from '../../../database';
import { useAccountServices, useCurrentTime, useCurrentUser, useLocalQuery } from '../../../services';
import { RecordLoader } from '../../../ui';
import { segmentQuery, tripPlanQuery } from '../queries';
import { useTripExtensionOffer } from '../trip-extension';
import { createInitialDraft, type NewSegmentRequest } from './form-values';
import { SegmentForm } from './segment-form';

export function AddSegmentScreen({
  tripId,
  ...request
}: NewSegmentRequest & { tripId: string }): ReactElement {
  const { database } = useAccountServices();
  const { homeAirport } = useCurrentUser().profile;
  const currentTime = useCurrentTime();
  const offerTripExtension = useTripExtensionOffer();
  return (
    <RecordLoader query={useLocalQuery(tripPlanQuery, tripId)}>
      {(plan) => (
        <SegmentForm
          initialDraft={createInitialDraft(request, plan, homeAirport, currentTime)}
          onSave={async (content) => {
            await createRecord(database, segmentsTable, {
              ...content,
              tripId,
              source: 'manual',
              confirmationIssuedAt: null,
            });
            await offerTripExtension(plan.trip, [content]);
          }}
        />
      )}
    </RecordLoader>
  );
}

export function EditSegmentScreen({ segmentId }: { segmentId: string }): ReactElement {
  const { database } = useAccountServices();
  const offerTripExtension = useTripExtensionOffer();
  return (
    <RecordLoader query={useLocalQuery(segmentQuery, segmentId)}>
      {({ plan, segment }) => (
        <SegmentForm
          initialDraft={toSegmentDraft(segment)}
          onSave={async (content) => {
            await updateRecord(database, segmentsTable, segmentId, content);
            await offerTripExtension(plan.trip, [content]);
          }}
        />
      )}
    </RecordLoader>
  );
}
