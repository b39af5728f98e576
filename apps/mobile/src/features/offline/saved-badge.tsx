import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime, useLocalQuery, type SlotProps } from '../../services';
import { Icon, Text } from '../../ui';
import { isTripOver } from './download-schedule';
import { isPending } from './offline-item';
import { downloadRecordsQuery, useOfflineItems } from './use-offline-items';

function CompleteTripBadge({ plan }: SlotProps['tripRowBadge']): ReactNode {
  const { t } = useTranslation('offline');
  const items = useOfflineItems(plan);
  if (!items || items.some(isPending)) return null;
  return (
    <View style={styles.badge}>
      <Icon icon={CloudCheck} color="success" size={18} />
      <Text variant="micro" color="success">
        {t('saved')}
      </Text>
    </View>
  );
}

function DownloadedTripBadge({ plan }: SlotProps['tripRowBadge']): ReactNode {
  const record = useLocalQuery(downloadRecordsQuery).data?.[plan.trip.id];
  return record && <CompleteTripBadge plan={plan} />;
}

/** The list can have hundreds of rows, so only an unfinished trip whose download has started reads the disk. */
export function SavedBadge({ plan }: SlotProps['tripRowBadge']): ReactNode {
  return !isTripOver(plan, useCurrentTime().now) && <DownloadedTripBadge plan={plan} />;
}

const styles = StyleSheet.create({ badge: { alignItems: 'center' } });
