import type { TripPlan } from '@business-travel/domain/trips';
import { sumBy } from 'es-toolkit';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../i18n';
import { useAccountServices, useCurrentTime, useLocalQuery, type SlotProps } from '../../services';
import { Button, Card, createThemedStyles, IconTile, radius, spacing, Text, useAction } from '../../ui';
import { isDownloadDue, isTripOver } from './download-schedule';
import { activeTripsStore, requestTripDownload } from './download-trip';
import { ItemRow } from './item-row';
import { isPending, isQueuedArea, isReady, ITEM_KINDS, type OfflineItem } from './offline-item';
import { downloadRecordsQuery, useOfflineItems } from './use-offline-items';

function ProgressBar({ items, label }: { items: OfflineItem[]; label: string }): ReactElement {
  const styles = useStyles();
  const readyCount = items.filter(isReady).length;
  const percent = Math.round((100 * readyCount) / (readyCount + items.filter(isPending).length));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

function ReadinessDetails({ plan, isDue }: { plan: TripPlan; isDue: boolean }): ReactNode {
  const { t } = useTranslation(['offline', 'common']);
  const { formatFileSize } = useFormatter();
  const styles = useStyles();
  const account = useAccountServices();
  const items = useOfflineItems(plan);
  const record = useLocalQuery(downloadRecordsQuery).data?.[plan.trip.id];
  const download = useAction(() => requestTripDownload(account, plan));
  const isDownloading =
    useStore(activeTripsStore, (activeTrips) => Boolean(activeTrips[plan.trip.id])) ||
    download.state === 'busy';
  if (!items) return null;

  const isComplete = !items.some(isPending);
  const hasFailed =
    !isDownloading &&
    record !== undefined &&
    record.mode !== 'paused' &&
    items.some((item) => item.state === 'missing' && (record.mode === 'requested' || !isQueuedArea(item)));
  const storedBytes = sumBy(items.filter(isReady), ({ sizeBytes }) => sizeBytes);
  const hasPendingArea = items.some((item) => item.kind === 'areas' && isPending(item));
  const showsHint = (record?.mode ?? 'automatic') === 'automatic' && (isDue ? hasPendingArea : !isComplete);
  const pendingTitle = t(isDownloading ? 'downloading' : 'incomplete');
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={isComplete ? CloudCheck : CloudDownload} tone={isComplete ? 'success' : 'accent'} />
        <View style={styles.title}>
          <Text role="heading" variant="headline">
            {isComplete ? t('ready') : pendingTitle}
          </Text>
          {storedBytes > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('storedSize', { size: formatFileSize(storedBytes) })}
            </Text>
          )}
        </View>
      </View>
      {!isComplete && <ProgressBar items={items} label={pendingTitle} />}
      {ITEM_KINDS.map((kind) => (
        <ItemRow key={kind} kind={kind} items={items.filter((item) => item.kind === kind)} />
      ))}
      {!isComplete && (
        <Button
          variant="tonal"
          icon={Download}
          label={t(hasFailed ? 'common:actions.retry' : 'download')}
          state={download.state}
          onPress={download.runAction}
        />
      )}
      {isComplete && items.some(({ state }) => state === 'unavailable') && (
        <Button
          variant="link"
          size="compact"
          label={t('checkAgain')}
          state={download.state}
          onPress={download.runAction}
        />
      )}
      {showsHint && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t(isDue ? 'wifiHint' : 'scheduleHint')}
        </Text>
      )}
    </Card>
  );
}

/** Renders nothing for a past trip. */
export function ReadinessCard({ plan }: SlotProps['tripSection']): ReactNode {
  const { now } = useCurrentTime();
  return !isTripOver(plan, now) && <ReadinessDetails plan={plan} isDue={isDownloadDue(plan, now)} />;
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  progress: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
