import { sumBy } from 'es-toolkit';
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
  StackedBar,
  Text,
  useAction,
  useDeleteConfirmation,
} from '../../../ui';
import { useStorageEntries, useTotalStoredBytes, type StorageEntry } from './use-storage-entries';

function StorageRow({ trip, sizeBytes, freeStorage }: StorageEntry): ReactElement {
  const { t } = useTranslation('offline');
  const { formatDateRange, formatFileSize } = useFormatter();
  const confirmDeletion = useDeleteConfirmation();
  const title = trip?.title ?? t('storage.unused');

  const freeEntry = useAction(async () => {
    if (await confirmDeletion(t('storage.free', { name: title }), t('storage.freeMessage')))
      await freeStorage();
  });

  return (
    <ListRow
      leading={<IconTile icon={trip ? Luggage : MapIcon} tone={trip ? 'accent' : 'textSecondary'} />}
      title={title}
      subtitle={joinDetails(formatFileSize(sizeBytes), trip && formatDateRange(trip))}
      action={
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

function UsageCard({ entries }: { entries: StorageEntry[] }): ReactElement {
  const { t } = useTranslation(['offline', 'trips']);
  const { formatFileSize } = useFormatter();
  const downloadedBytes = sumBy(entries, ({ sizeBytes }) => sizeBytes);
  const totalBytes = useTotalStoredBytes() ?? downloadedBytes;
  // A file that several trips use counts in each of their entries.
  const tripBytes = Math.min(downloadedBytes, totalBytes);
  const parts = [
    { name: t('trips:title'), value: tripBytes, tone: 'accent' },
    { name: t('storage.otherFiles'), value: totalBytes - tripBytes, tone: 'ground' },
  ] as const;

  return (
    <Card>
      <Text role="heading" variant="title">
        {t('storedSize', { size: formatFileSize(totalBytes) })}
      </Text>
      <StackedBar
        parts={parts
          .filter(({ value }) => value > 0)
          .map(({ name, value, tone }) => ({ label: joinDetails(name, formatFileSize(value)), value, tone }))}
      />
    </Card>
  );
}

function StorageList({ entries }: { entries: StorageEntry[] }): ReactElement {
  const { t } = useTranslation('offline');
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
  return (
    <SectionList
      header={<UsageCard entries={entries} />}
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
