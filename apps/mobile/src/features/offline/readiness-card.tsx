import type { TripPlan } from '@business-travel/domain/trips';
import { sumBy } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../i18n';
import { useAccountServices, useCurrentTime, useLocalQuery, type SlotProps } from '../../services';
import {
  Button,
  Card,
  CardHeading,
  Icon,
  IconTile,
  MIN_TARGET_SIZE,
  ProgressBar,
  Text,
  Touchable,
  useAction,
} from '../../ui';
import { isDownloadDue, isTripOver } from './download-schedule';
import { activeTripsStore, requestTripDownload } from './download-trip';
import { ItemRow } from './item-row';
import { isPending, isQueuedArea, isReady, ITEM_KINDS } from './offline-item';
import { downloadRecordsQuery, useOfflineItems } from './use-offline-items';

function ReadinessDetails({ plan, isDue }: { plan: TripPlan; isDue: boolean }): ReactNode {
  const { t } = useTranslation(['offline', 'common']);
  const { formatFileSize } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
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
  const [readyItems, pendingItems] = [items.filter(isReady), items.filter(isPending)];
  const shownKinds = ITEM_KINDS.filter(
    (kind) => isExpanded || pendingItems.some((item) => item.kind === kind),
  );
  const storedBytes = sumBy(readyItems, ({ sizeBytes }) => sizeBytes);
  const hasPendingArea = items.some((item) => item.kind === 'areas' && isPending(item));
  const showsHint = (record?.mode ?? 'automatic') === 'automatic' && (isDue ? hasPendingArea : !isComplete);
  const pendingTitle = t(isDownloading ? 'downloading' : 'incomplete');
  return (
    <Card>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.heading}>
        <CardHeading
          variant="headline"
          leading={
            <IconTile
              icon={isComplete ? CloudCheck : CloudDownload}
              tone={isComplete ? 'success' : 'accent'}
            />
          }
          title={isComplete ? t('ready') : pendingTitle}
          subtitle={storedBytes > 0 && t('storedSize', { size: formatFileSize(storedBytes) })}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        />
      </Touchable>
      {!isComplete && (
        <ProgressBar
          fraction={readyItems.length / (readyItems.length + pendingItems.length)}
          label={pendingTitle}
        />
      )}
      {shownKinds.map((kind) => (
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
      {isComplete && isExpanded && items.some(({ state }) => state === 'unavailable') && (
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

const styles = StyleSheet.create({ heading: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' } });
