import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices, useLocalQuery } from '../../services';
import {
  Footer,
  Header,
  IconButton,
  navigateBack,
  RecordLoader,
  Screen,
  ScrollContent,
  useAction,
  useDeleteConfirmation,
} from '../../ui';
import { deleteImport } from './import-files';
import { ImportResult } from './import-result';
import { AcceptAllButton } from './proposal-list';
import { reviewQuery, type Review } from './queries';
import { useReviewActions } from './use-review-actions';

function ImportDetail({ review }: { review: Review }): ReactElement {
  const { id, source } = review.parsedImport;
  const { t } = useTranslation('imports');
  const account = useAccountServices();
  const confirmDeletion = useDeleteConfirmation();
  const actions = useReviewActions(review, { onFinish: (tripId) => router.replace(`/trips/${tripId}`) });
  const deletion = useAction(async () => {
    if (!(await confirmDeletion(t('history.delete'), t('history.deleteMessage')))) return;
    navigateBack();
    await deleteImport(account, id);
  });
  return (
    <Screen>
      <Header
        title={t(`sources.${source}`)}
        actions={
          <IconButton icon={Trash} accessibilityLabel={t('history.delete')} onPress={deletion.runAction} />
        }
      />
      <ScrollContent>
        <ImportResult review={review} actions={actions} />
      </ScrollContent>
      {actions.acceptableProposals.length > 1 && (
        <Footer>
          <AcceptAllButton actions={actions} />
        </Footer>
      )}
    </Screen>
  );
}

export function ImportDetailScreen({ importId }: { importId: string }): ReactElement {
  return (
    <RecordLoader query={useLocalQuery(reviewQuery, importId)}>
      {(review) => <ImportDetail review={review} />}
    </RecordLoader>
  );
}
