import HardDrive from 'lucide-react-native/icons/hard-drive';
import Luggage from 'lucide-react-native/icons/luggage';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../../i18n';
import {
  Card,
  EmptyState,
  Halo,
  Header,
  IconButton,
  IconTile,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  SectionList,
  Text,
  useAction,
  useConfirmation,
} from '../../../ui';
import { useStorageEntries, useTotalStoredBytes, type StorageEntry } from './use-storage-entries';

function StorageRow({ trip, sizeBytes, freeStorage }: StorageEntry): ReactElement {
  const { t } = useTranslation(['offline', 'common']);
  const { formatDateRange, formatFileSize } = useFormatter();
  const requestConfirmation = useConfirmation();
  const title = trip?.title ?? t('storage.unused');

  const freeEntry = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('storage.free', { name: title }),
      message: t('storage.freeMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await freeStorage();
  });

  return (
    <ListRow
      leading={<IconTile icon={trip ? Luggage : MapIcon} tone={trip ? 'accent' : 'textSecondary'} />}
      title={title}
      subtitle={joinDetails(formatFileSize(sizeBytes), trip && formatDateRange(trip))}
      trailing={
        <IconButton
          icon={Trash}
          variant="plain"
          accessibilityLabel={t('storage.free', { name: title })}
          onPress={freeEntry.runAction}
        />
      }
    />
  );
}

function StorageList({ entries }: { entries: StorageEntry[] }): ReactElement {
  const { t } = useTranslation('offline');
  const { formatFileSize } = useFormatter();
  const totalBytes = useTotalStoredBytes();
  if (entries.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          picture={<Halo icon={HardDrive} />}
          title={t('storage.empty')}
          message={t('scheduleHint')}
        />
      </ScrollContent>
    );
  }
  const header = (
    <Card>
      <Text variant="display">{totalBytes === undefined ? ' ' : formatFileSize(totalBytes)}</Text>
      <Text color="textSecondary">{t('storage.totalMessage')}</Text>
    </Card>
  );
  return (
    <SectionList
      header={header}
      sections={[{ key: 'trips', items: entries }]}
      getItemKey={({ trip }) => trip?.id ?? 'unused'}
      renderItem={(entry) => <StorageRow {...entry} />}
    />
  );
}

export function StorageScreen(): ReactElement {
  const { t } = useTranslation('offline');
  return (
    <Screen>
      <Header title={t('storage.title')} />
      <QueryView query={useStorageEntries()}>{(entries) => <StorageList entries={entries} />}</QueryView>
    </Screen>
  );
}
