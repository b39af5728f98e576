import { isAlertActive } from '@business-travel/domain/alerts';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime, useLocalQuery, type SlotProps } from '../../services';
import { ChipButton, MainTabButton } from '../../ui';
import { tripAlertsQuery, unreadCountQuery } from './queries';

export function AlertsTabButton(props: SlotProps['mainTab']): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <MainTabButton
      {...props}
      routeName="alerts"
      icon={Bell}
      label={t('title')}
      badgeCount={useLocalQuery(unreadCountQuery).data}
    />
  );
}

export function TripAlertsBadge({ plan }: SlotProps['tripBadge']): ReactNode {
  const { t } = useTranslation('alerts');
  const { now } = useCurrentTime();
  const alerts = (useLocalQuery(tripAlertsQuery, plan.trip.id).data ?? []).filter((alert) =>
    isAlertActive(alert, now),
  );
  if (alerts.length === 0) return null;
  const tone = alerts.some(({ severity }) => severity === 'critical') ? 'danger' : 'warning';
  return (
    <ChipButton
      icon={TriangleAlert}
      tone={tone}
      label={t('alertCount', { count: alerts.length })}
      onPress={() => router.dismissTo('/alerts')}
    />
  );
}
