import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { IconTile, ListRow } from '../../../ui';
import { useTotalStoredBytes } from './use-storage-entries';

export function StorageSettings(): ReactElement {
  const { t } = useTranslation('offline');
  const { formatFileSize } = useFormatter();
  const totalBytes = useTotalStoredBytes();
  return (
    <ListRow
      leading={<IconTile icon={HardDrive} tone="accent" />}
      title={t('storage.title')}
      subtitle={totalBytes ? t('storedSize', { size: formatFileSize(totalBytes) }) : undefined}
      onPress={() => router.push('/offline-storage')}
    />
  );
}
