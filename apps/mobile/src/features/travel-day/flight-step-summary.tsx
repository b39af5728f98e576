import { getFlightProgress } from '@business-travel/domain/flights';
import { getZonedTime } from '@business-travel/domain/time';
import type { LeavePlan, NextStep } from '@business-travel/domain/travel-day';
import type { Segment } from '@business-travel/domain/trips';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../i18n';
import { useCurrentTime } from '../../services';
import { CardHeading, GateBadge, GLOBE_COLORS, IconTile, spacing, Text } from '../../ui';
import { FlightStatusText, FlightTime, useFlightHeadline } from '../flights';
import { FlightRouteLine, SegmentIcon, useSegmentText } from '../trips';

interface FlightStepProps {
  step: Exclude<NextStep, { phase: 'event' }>;
  leavePlan: LeavePlan | undefined;
}

function useStepHeadline({ step: { phase, flight }, leavePlan }: FlightStepProps): string {
  const { t } = useTranslation('travel-day');
  const { formatTime, formatDuration } = useFormatter();
  const { now } = useCurrentTime();
  const flightHeadline = useFlightHeadline(flight);
  const { gate } = flight.departure;

  if (phase === 'checkInOpen' || phase === 'leaveNow') return t(`phases.${phase}`);
  if (phase === 'leaveBy' && leavePlan)
    return t('phases.leaveBy', {
      time: formatTime(getZonedTime(leavePlan.leaveAt, flight.segment.startTimeZone)),
    });
  if (phase === 'atAirport' && gate) return t('phases.atAirport', { gate });
  if (phase === 'connecting')
    return t('phases.connecting', { duration: formatDuration(flight.departsAt - now) });
  if (phase === 'boarding' && flight.status !== 'boarding') return t('phases.boarding');
  return flightHeadline;
}

function LeavePlanLine({
  leavePlan: { travelMs, hasRoute, securityMs, wait, marginMs },
}: {
  leavePlan: LeavePlan;
}): ReactElement {
  const { t } = useTranslation(['travel-day', 'flights']);
  const { formatDuration } = useFormatter();
  const formatEstimate = (durationMs: number): string =>
    t('leave.about', { duration: formatDuration(durationMs) });
  const parts = [
    { label: t('leave.drive'), value: hasRoute ? formatDuration(travelMs) : formatEstimate(travelMs) },
    {
      label: t('flights:waits.security'),
      value: wait && wait.kind !== 'estimated' ? formatDuration(securityMs) : formatEstimate(securityMs),
    },
    { label: t('leave.margin'), value: formatDuration(marginMs) },
  ];
  return (
    <View style={styles.parts}>
      {parts.map(({ label, value }) => (
        <View key={label} style={styles.part}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="captionStrong">{value}</Text>
        </View>
      ))}
    </View>
  );
}

function HotelLine({ hotel }: { hotel: Segment }): ReactElement {
  const { address, city } = hotel.startLocation;
  return (
    <CardHeading
      variant="headline"
      leading={<SegmentIcon type="hotel" />}
      title={hotel.title ?? city.name}
      subtitle={joinDetails(address, city.name)}
    />
  );
}

export function FlightStepSummary({ step, leavePlan }: FlightStepProps): ReactElement {
  const { t } = useTranslation(['travel-day', 'trips']);
  const { formatService } = useSegmentText();
  const { now } = useCurrentTime();
  const { flight, phase } = step;
  const { segment, info } = flight;
  const end = phase === 'inAir' || phase === 'landed' ? 'arrival' : 'departure';
  const { gate, terminal } = flight[end];
  const headline = useStepHeadline({ step, leavePlan });
  const gateBadge = phase !== 'landed' && gate !== null && <GateBadge gate={gate} direction={end} />;
  const details = joinDetails(
    formatService(segment),
    phase !== 'disrupted' && terminal && t('trips:segment.terminal', { terminal }),
    phase === 'landed' && info?.baggageBelt && t('belt', { belt: info.baggageBelt }),
  );
  return (
    <>
      <CardHeading
        title={headline}
        subtitle={
          <>
            {`${details} · `}
            <FlightStatusText flight={flight} omitsPhase />
          </>
        }
        trailing={phase === 'disrupted' ? <IconTile icon={TriangleAlert} tone="danger" /> : gateBadge}
      />
      {step.phase === 'landed' && step.hotel ? (
        <HotelLine hotel={step.hotel} />
      ) : (
        <FlightRouteLine
          progress={phase === 'inAir' ? getFlightProgress(flight, now) : undefined}
          segment={segment}
          departureTime={<FlightTime flight={flight} end="departure" variant="bodyStrong" />}
          arrivalTime={<FlightTime flight={flight} end="arrival" variant="bodyStrong" />}
        />
      )}
      {(phase === 'leaveBy' || phase === 'leaveNow') && leavePlan && <LeavePlanLine leavePlan={leavePlan} />}
    </>
  );
}

const styles = StyleSheet.create({
  parts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: GLOBE_COLORS.land,
  },
  part: { flexShrink: 1 },
});
