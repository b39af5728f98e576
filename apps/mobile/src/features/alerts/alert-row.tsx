import {
  isAlertActive,
  type Alert,
  type AlertKind,
  type AlertSeverity,
} from '@business-travel/domain/alerts';
import { router } from 'expo-router';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plane from 'lucide-react-native/icons/plane';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { useCurrentTime } from '../../services';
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

/** A longer name is a list of regions or countries, which only the detail screen shows. */
const MAX_AREA_NAME_LENGTH = 40;

export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatAge } = useFormatter();
  const isActive = isAlertActive(alert, useCurrentTime().now);
  const state = t(isActive ? `severities.${alert.severity}` : 'ended');
  const areaName = (alert.areaName?.length ?? 0) <= MAX_AREA_NAME_LENGTH && alert.areaName;
  const details = alert.kind === 'flight' ? [alert.body] : [state, areaName];
  return (
    <ListRow
      leading={
        <IconTile
          icon={KIND_ICONS[alert.kind]}
          tone={isActive ? SEVERITY_TONES[alert.severity] : 'textSecondary'}
        />
      }
      title={alert.title}
      subtitle={joinDetails(...details, formatAge(alert.deliveredAt))}
      trailing={alert.gate === null ? undefined : <GateBadge gate={alert.gate} />}
      onPress={() =>
        router.push(alert.segmentId === null ? `/alerts/${alert.id}` : `/segments/${alert.segmentId}`)
      }
    />
  );
}
