import type { Flight } from '@business-travel/domain/flights';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices, usePermission } from '../../services';
import { Banner, Button, useAction } from '../../ui';
import { OfflineBanner } from '../sync-status';

export function FlightNotices({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation('flights');
  const { status, segment, info, isUnavailable } = flight;
  const isDisrupted = (status === 'cancelled' || status === 'diverted') && !segment.isCancelled;
  return (
    <>
      <OfflineBanner />
      {isDisrupted && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title={t('disruption.title')}
          message={t('disruption.message')}
        />
      )}
      {isUnavailable && (
        <Banner
          icon={CloudOff}
          title={t('unavailable.title')}
          message={t(info ? 'unavailable.lastKnown' : 'unavailable.booked')}
        />
      )}
    </>
  );
}

export function NotificationPermissionNotice(): ReactNode {
  const { t } = useTranslation(['flights', 'common']);
  const { syncEngine } = useAccountServices();
  const { status, requestPermission } = usePermission('notifications');
  // The work after a sync registers the push token and schedules the reminders.
  const enableNotifications = useAction(() => requestPermission().then(syncEngine.requestSync));
  if (status === null || status === 'granted') return null;
  return (
    <Banner icon={BellOff} title={t('notifications.title')} message={t('notifications.message')}>
      <Button
        variant="surface"
        size="compact"
        label={t(status === 'blocked' ? 'common:actions.openSettings' : 'notifications.enable')}
        state={enableNotifications.state}
        onPress={enableNotifications.runAction}
      />
    </Banner>
  );
}
