import {
  getFlightStage,
  isAwaitingDeparture,
  type Flight,
  type FlightEnd,
} from '@business-travel/domain/flights';
import {
  countDaysBetween,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  type Instant,
} from '@business-travel/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatter } from '../../i18n';
import { useCurrentTime } from '../../services';
import { Text, type ColorName } from '../../ui';
import { useSegmentText } from '../trips';
import { findDiversionAirport } from './diversion';

/** A smaller difference counts as on time. */
const MIN_SHOWN_DELAY_MS = 5 * MINUTE_MS;
const MAX_ON_TIME_AGE_MS = HOUR_MS;

type Punctuality = 'late' | 'early' | 'onTime' | 'unknown';

const PUNCTUALITY_COLORS: Record<Punctuality, ColorName> = {
  late: 'warning',
  early: 'success',
  onTime: 'success',
  unknown: 'text',
};

/** Only recent live data supports "on time". */
function getPunctuality(
  { info, status, fetchedAt, isUnavailable }: Flight,
  { delayMs }: FlightEnd,
  now: Instant,
): Punctuality {
  if (delayMs >= MIN_SHOWN_DELAY_MS) return 'late';
  const isRecent = status === 'landed' || (!isUnavailable && now - (fetchedAt ?? 0) <= MAX_ON_TIME_AGE_MS);
  if (!info?.isLive || !isRecent || status === 'delayed') return 'unknown';
  return delayMs <= -MIN_SHOWN_DELAY_MS ? 'early' : 'onTime';
}

/** "25 min late", "Boarding · On time", "Cancelled". `omitsPhase` is for use under a headline that names the phase. */
export function FlightStatusText({
  flight,
  omitsPhase = false,
}: {
  flight: Flight;
  omitsPhase?: boolean;
}): ReactElement {
  const { t } = useTranslation('flights');
  const { formatDuration } = useFormatter();
  const { now } = useCurrentTime();
  const { status } = flight;
  if (status === 'cancelled' || status === 'diverted')
    return (
      <Text variant="captionStrong" color="danger">
        {t(`statuses.${status}`)}
      </Text>
    );

  const end = isAwaitingDeparture(status) ? flight.departure : flight.arrival;
  const punctuality = getPunctuality(flight, end, now);
  if (punctuality === 'unknown') {
    return (
      <Text variant="captionStrong" color={status === 'delayed' ? 'warning' : 'textSecondary'}>
        {t(`statuses.${status}`)}
      </Text>
    );
  }
  const showsPhase = !omitsPhase && status !== 'scheduled' && status !== 'delayed';
  return (
    <Text variant="captionStrong" color={PUNCTUALITY_COLORS[punctuality]}>
      {joinDetails(
        showsPhase && t(`statuses.${status}`),
        t(`punctuality.${punctuality}`, { duration: formatDuration(Math.abs(end.delayMs)) }),
      )}
    </Text>
  );
}

interface FlightTimeProps {
  flight: Flight;
  end: 'departure' | 'arrival';
  variant: 'display' | 'bodyStrong';
}

/** Raises the day offset from the baseline to a superscript. */
const DAY_OFFSET_PROPS = {
  display: { variant: 'captionStrong', style: { top: -13 } },
  bodyStrong: { variant: 'micro', style: { top: -4 } },
} as const;

const UNKNOWN_TIME = '––:––';

/** The expected time with its day offset, then the booked time struck through if it differs. */
export function FlightTime({ flight, end, variant }: FlightTimeProps): ReactElement {
  const { formatTime, formatDayOffset } = useFormatter();
  const { now } = useCurrentTime();
  const { expectedTime, bookedTime } = flight[end];
  if (!expectedTime)
    return (
      <Text variant={variant} color="textSecondary">
        {UNKNOWN_TIME}
      </Text>
    );
  if (flight.status === 'cancelled' || (flight.status === 'diverted' && end === 'arrival')) {
    return (
      <Text variant={variant} color="danger" isStruckThrough>
        {formatTime(bookedTime ?? expectedTime)}
      </Text>
    );
  }
  const color = PUNCTUALITY_COLORS[getPunctuality(flight, flight[end], now)];
  const dayOffset = countDaysBetween(getLocalDate(flight.departure.bookedTime), getLocalDate(expectedTime));
  const isChanged = bookedTime !== null && Math.abs(bookedTime.instant - expectedTime.instant) >= MINUTE_MS;
  return (
    <View style={styles.times}>
      <View style={styles.expectedTime}>
        <Text variant={variant} color={color}>
          {formatTime(expectedTime)}
        </Text>
        <Text {...DAY_OFFSET_PROPS[variant]} color={color}>
          {formatDayOffset(dayOffset)}
        </Text>
      </View>
      {isChanged && (
        <Text color="textSecondary" isStruckThrough>
          {formatTime(bookedTime)}
        </Text>
      )}
    </View>
  );
}

/** "Departs in 6 h 34 min", "Landed in Frankfurt" */
export function useFlightHeadline(flight: Flight): string {
  const { t } = useTranslation('flights');
  const { formatTime } = useFormatter();
  const { formatCountdown } = useSegmentText();
  const { now } = useCurrentTime();
  const { segment, status } = flight;
  const arrivalTime = flight.arrival.expectedTime;
  const stage = getFlightStage(flight, now);

  if (status === 'cancelled') return t('headline.cancelled');
  if (status === 'landed') return t('headline.landed', { city: segment.endLocation?.city.name });
  if (status === 'diverted') {
    const airport = findDiversionAirport(flight);
    return airport ? t('headline.divertedTo', { city: airport.city.name }) : t('statuses.diverted');
  }
  if (stage === 'beforeDeparture') {
    return status === 'boarding'
      ? t('headline.boarding')
      : formatCountdown({ segment, edge: 'start', time: flight.departure.expectedTime }, now);
  }
  if (!arrivalTime) return t('headline.flightTo', { city: segment.endLocation?.city.name });
  if (now < arrivalTime.instant) return formatCountdown({ segment, edge: 'end', time: arrivalTime }, now);
  return t('headline.due', { time: formatTime(arrivalTime) });
}

const styles = StyleSheet.create({
  times: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  expectedTime: { flexDirection: 'row', alignItems: 'baseline' },
});
