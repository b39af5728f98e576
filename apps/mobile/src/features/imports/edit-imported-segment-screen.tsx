import { toSegmentDraft } from '@business-travel/domain/trips';
import type { ReactElement } from 'react';
import { applyWrites } from '../../database';
import { useAccountServices, useLocalQuery } from '../../services';
import { RecordLoader } from '../../ui';
import { SegmentForm } from '../trips';
import { proposalQuery } from './queries';
import { prepareReviewUpdate } from './review-writes';

export function EditImportedSegmentScreen({ segmentId }: { segmentId: string }): ReactElement {
  const { database } = useAccountServices();
  return (
    <RecordLoader query={useLocalQuery(proposalQuery, segmentId)}>
      {({ parsedImport, proposal }) => (
        <SegmentForm
          initialDraft={proposal.draft}
          showsInitialErrors
          onSave={(content) =>
            applyWrites(database, [
              prepareReviewUpdate(parsedImport, [segmentId], { draft: toSegmentDraft(content) }),
            ])
          }
        />
      )}
    </RecordLoader>
  );
}
