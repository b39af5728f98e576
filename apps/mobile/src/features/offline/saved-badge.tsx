import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime, useLocalQuery, type SlotProps } from '../../services';
import { Chip } from '../../ui';
import { isTripOver } from './download-schedule';
import { isPending } from './offline-item';
import { downloadRecordsQuery, useOfflineItems } from './use-offline-items';

function CompleteTripChip({ plan }: SlotProps['tripRowBadge']): ReactNode {
  const { t } = useTranslation('offline');
  const items = useOfflineItems(plan);
  return items && !items.some(isPending) && <Chip icon={Download} tone="success" label={t('saved')} />;
}

function DownloadedTripChip({ plan }: SlotProps['tripRowBadge']): ReactNode {
  const record = useLocalQuery(downloadRecordsQuery).data?.[plan.trip.id];
  return record && <CompleteTripChip plan={plan} />;
}

/** The list can have hundreds of rows, so only an unfinished trip whose download has started reads the disk. */
export function SavedBadge({ plan }: SlotProps['tripRowBadge']): ReactNode {
  return !isTripOver(plan, useCurrentTime().now) && <DownloadedTripChip plan={plan} />;
}
