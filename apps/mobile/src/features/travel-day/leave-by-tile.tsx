import { MIN_DELAY_MS, type Flight } from '@business-travel/domain/flights';
import { countDaysBetween, getLocalDate, getZonedTime } from '@business-travel/domain/time';
import type { LeavePlan } from '@business-travel/domain/travel-day';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { useCurrentTime } from '../../services';
import { IconTile, ListCard, ListRow, Sheet, StatTile, Text, type IconComponent } from '../../ui';
import { useWaitDescription } from '../flights';

interface LeavePlanProps {
  flight: Flight;
  leavePlan: LeavePlan;
}

function PartRow({
  icon,
  title,
  detail,
  value,
}: {
  icon: IconComponent;
  title: string;
  detail?: string;
  value: string;
}): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone="accent" />}
      title={title}
      subtitle={detail}
      trailing={
        <Text variant="headline" isTabular>
          {value}
        </Text>
      }
    />
  );
}

function LeavePlanParts({ flight, leavePlan }: LeavePlanProps): ReactElement {
  const { t } = useTranslation(['travel-day', 'flights', 'trips']);
  const { formatDuration, formatTime } = useFormatter();
  const describeWait = useWaitDescription();
  const { originName, hasRoute, wait } = leavePlan;
  return (
    <ListCard>
      <PartRow
        icon={CarTaxiFront}
        title={t('leave.drive')}
        detail={joinDetails(
          originName ? t('leave.from', { origin: originName }) : t('leave.fromCentre'),
          t(hasRoute ? 'leave.routed' : 'leave.estimated'),
        )}
        value={formatDuration(leavePlan.travelMs)}
      />
      <PartRow
        icon={ScanLine}
        title={t('flights:waits.security')}
        detail={wait ? describeWait(wait) : t('leave.typicalWait')}
        value={formatDuration(leavePlan.securityMs)}
      />
      <PartRow
        icon={Hourglass}
        title={t('leave.margin')}
        detail={t('leave.marginDetail')}
        value={formatDuration(leavePlan.marginMs)}
      />
      <PartRow
        icon={PlaneTakeoff}
        title={t('trips:edges.departure')}
        detail={flight.departure.delayMs >= MIN_DELAY_MS ? t('leave.delayCaution') : undefined}
        value={formatTime(flight.departure.expectedTime)}
      />
    </ListCard>
  );
}

/** Renders nothing once the traveller should have reached the airport. */
export function LeaveByTile({ flight, leavePlan }: LeavePlanProps): ReactNode {
  const { t } = useTranslation('travel-day');
  const { formatDuration, formatTime, formatDayOffset } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { now } = useCurrentTime();
  if (now >= leavePlan.leaveAt + leavePlan.travelMs) return null;
  const leaveTime = getZonedTime(leavePlan.leaveAt, flight.segment.startTimeZone);
  const time =
    formatTime(leaveTime) +
    formatDayOffset(countDaysBetween(getLocalDate(flight.departure.bookedTime), getLocalDate(leaveTime)));
  return (
    <>
      <StatTile
        icon={CarTaxiFront}
        label={t('leave.label')}
        value={time}
        detail={t(leavePlan.hasRoute ? 'leave.routedDrive' : 'leave.estimatedDrive', {
          duration: formatDuration(leavePlan.travelMs),
        })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('phases.leaveBy', { time })} onClose={() => setIsSheetOpen(false)}>
          <LeavePlanParts flight={flight} leavePlan={leavePlan} />
        </Sheet>
      )}
    </>
  );
}
