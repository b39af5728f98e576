import type { Alert } from '@business-travel/domain/alerts';
import type { Instant } from '@business-travel/domain/time';
import { differenceBy, partition } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../report-error';
import { useAccountServices, useLocalQuery, usePermission } from '../../services';
import {
  IconTile,
  LargeHeader,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionList,
  useAction,
} from '../../ui';
import { SafetyRequestCard, useHighlightedAlerts } from '../safety';
import { OfflineBanner } from '../sync-status';
import { AlertRow } from './alert-row';
import { EmptyFeedState, FailingFeedsBanner, FeedSourcesButton } from './feed-status';
import { alertFeedQuery, lastReadAt } from './queries';

interface AlertFeedProps {
  alerts: Alert[];
  readAt: Instant;
}

/** Marks the alerts as read while the feed is in view, and returns `readAt` as it was when the visit began. */
function useMarkAsRead({ alerts, readAt }: AlertFeedProps): Instant {
  const { database } = useAccountServices();
  const isFocused = useIsFocused();
  const newestDeliveredAt = alerts[0]?.deliveredAt;
  const [visit, setVisit] = useState({ isFocused, readAt });
  if (visit.isFocused !== isFocused) setVisit({ isFocused, readAt });

  useEffect(() => {
    if (isFocused && newestDeliveredAt) lastReadAt.writeValue(database, newestDeliveredAt).catch(reportError);
  }, [database, isFocused, newestDeliveredAt]);
  return visit.readAt;
}

function NotificationsOffRow(): ReactNode {
  const { t } = useTranslation('alerts');
  const { syncEngine } = useAccountServices();
  const { status, requestPermission } = usePermission('notifications');
  // The push token is registered after a sync.
  const allowNotifications = useAction(() => requestPermission().then(syncEngine.requestSync));
  if (status === null || status === 'granted') return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={BellOff} tone="textSecondary" />}
        title={t('notificationsOff.title')}
        subtitle={t('notificationsOff.message')}
        onPress={allowNotifications.runAction}
      />
    </ListCard>
  );
}

function AlertFeed(props: AlertFeedProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { syncEngine } = useAccountServices();
  const previousReadAt = useMarkAsRead(props);
  const highlightedAlerts = useHighlightedAlerts();
  const [newAlerts, earlierAlerts] = partition(
    differenceBy(props.alerts, highlightedAlerts, ({ id }) => id),
    ({ deliveredAt }) => deliveredAt > previousReadAt,
  );
  return (
    <SectionList
      header={
        <>
          {highlightedAlerts.map((alert) => (
            <SafetyRequestCard key={alert.id} alert={alert} />
          ))}
          <OfflineBanner />
          <FailingFeedsBanner />
        </>
      }
      sections={[
        { key: 'new', title: t('sections.new'), items: newAlerts },
        { key: 'earlier', title: t('sections.earlier'), items: earlierAlerts },
      ]}
      getItemKey={(alert) => alert.id}
      renderItem={(alert) => <AlertRow alert={alert} />}
      onRefresh={syncEngine.requestSync}
      footer={
        <>
          {props.alerts.length === 0 && <EmptyFeedState />}
          <NotificationsOffRow />
        </>
      }
    />
  );
}

export function AlertFeedScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <Screen>
      <LargeHeader title={t('title')} actions={<FeedSourcesButton />} />
      <QueryView query={useLocalQuery(alertFeedQuery)}>{(feed) => <AlertFeed {...feed} />}</QueryView>
    </Screen>
  );
}
