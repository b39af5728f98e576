import type { Alert, AlertKind, AlertSeverity } from '@business-travel/domain/alerts';
import { router } from 'expo-router';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plane from 'lucide-react-native/icons/plane';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { GateBadge, IconTile, ListRow, type IconComponent, type Tone } from '../../ui';

export const KIND_ICONS: Record<AlertKind, IconComponent> = {
  flight: Plane,
  security: ShieldAlert,
  health: HeartPulse,
  weather: CloudRain,
};
export const SEVERITY_TONES: Record<AlertSeverity, Tone> = {
  info: 'accent',
  warning: 'warning',
  critical: 'danger',
};

export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatAge } = useFormatter();
  const details =
    alert.kind === 'flight' ? [alert.body] : [t(`severities.${alert.severity}`), alert.areaName];
  return (
    <ListRow
      leading={<IconTile icon={KIND_ICONS[alert.kind]} tone={SEVERITY_TONES[alert.severity]} />}
      title={alert.title}
      subtitle={joinDetails(...details, formatAge(alert.deliveredAt))}
      trailing={alert.gate === null ? undefined : <GateBadge gate={alert.gate} />}
      onPress={() =>
        router.push(alert.segmentId === null ? `/alerts/${alert.id}` : `/segments/${alert.segmentId}`)
      }
    />
  );
}
