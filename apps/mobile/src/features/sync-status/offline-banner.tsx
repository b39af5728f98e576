import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useSyncStatus } from '../../services';
import { Banner } from '../../ui';

/** Renders nothing while sync works. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatTimestamp } = useFormatter();
  const { failure, lastSyncedAt } = useSyncStatus();
  if (failure === null) return null;
  return (
    <Banner
      icon={failure === 'offline' ? WifiOff : CloudAlert}
      title={t(`failure.${failure}`)}
      message={
        lastSyncedAt === null ? t('neverSynced') : t('lastSynced', { time: formatTimestamp(lastSyncedAt) })
      }
    />
  );
}
