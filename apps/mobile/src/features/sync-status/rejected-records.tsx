import type { Rejection } from '@business-travel/domain/sync';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { localValuesTable } from '../../database';
import { defineLocalQuery, Slot, useAccountServices, useLocalQuery } from '../../services';
import { discardRejectedRecord, rejections } from '../../sync';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Halo,
  Header,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  useAction,
  useDiscardConfirmation,
} from '../../ui';

const rejectionsQuery = defineLocalQuery([localValuesTable], rejections.readValue);

export function RejectedRecordsNotice(): ReactNode {
  const { t } = useTranslation('sync');
  const count = useLocalQuery(rejectionsQuery).data?.length ?? 0;
  if (count === 0) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={CloudAlert} tone="warning" />}
        title={t('rejected.notice', { count })}
        subtitle={t('rejected.hint')}
        onPress={() => router.push('/unsynced')}
      />
    </ListCard>
  );
}

function RejectedRecordCard({ rejection }: { rejection: Rejection }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { database, syncEngine } = useAccountServices();
  const confirmDiscarding = useDiscardConfirmation();
  const discardRecord = useAction(async () => {
    if (!(await confirmDiscarding())) return;
    await discardRejectedRecord(database, rejection);
    await syncEngine.requestSync();
  });
  return (
    <Card>
      <Banner
        icon={CloudAlert}
        tone="warning"
        title={t(`rejected.reason.${rejection.reason}`)}
        message={t('rejected.hint')}
      />
      <Slot name="rejectedRecord" props={{ rejection }} />
      <Button
        variant="secondary"
        size="compact"
        label={t('common:actions.discard')}
        onPress={discardRecord.runAction}
      />
    </Card>
  );
}

export function RejectedRecordsScreen(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Screen>
      <Header title={t('rejected.title')} />
      <QueryView query={useLocalQuery(rejectionsQuery)}>
        {(rejectedRecords) => (
          <ScrollContent>
            {rejectedRecords.map((rejection) => (
              <RejectedRecordCard key={rejection.id} rejection={rejection} />
            ))}
            {rejectedRecords.length === 0 && (
              <EmptyState
                picture={<Halo icon={CloudCheck} tone="success" />}
                title={t('rejected.emptyTitle')}
                message={t('rejected.emptyMessage')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
