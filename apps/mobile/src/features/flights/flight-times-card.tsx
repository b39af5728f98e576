import { getFlightProgress, getFlightStage, type Flight } from '@business-travel/domain/flights';
import { getDistanceM } from '@business-travel/domain/places';
import { getZonedTime } from '@business-travel/domain/time';
import { toSegmentDraft, type DraftEndpoint } from '@business-travel/domain/trips';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails, useDistanceFormatter, useFormatter } from '../../i18n';
import { useCurrentTime } from '../../services';
import { Card, Chip, createThemedStyles, GateBadge, radius, spacing, Text } from '../../ui';
import { findDiversionAirport } from './diversion';
import { FlightTime } from './flight-text';

function AirportLabel({ airportCode, city }: Pick<DraftEndpoint, 'airportCode' | 'city'>): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      <Text variant="captionStrong">{airportCode}</Text>
      {city && ` · ${city.name}`}
    </Text>
  );
}

function FlightEndRow({ flight, end }: { flight: Flight; end: 'departure' | 'arrival' }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const styles = useStyles();
  const { airportCode, city } = toSegmentDraft(flight.segment)[end === 'departure' ? 'start' : 'end'];
  const isSkipped = flight.status === 'cancelled' || (flight.status === 'diverted' && end === 'arrival');
  const { gate, terminal } = flight[end];
  return (
    <View style={styles.line}>
      <View style={styles.time}>
        <AirportLabel airportCode={airportCode} city={city} />
        <FlightTime flight={flight} end={end} variant="display" />
      </View>
      {!isSkipped && (
        <View style={styles.gate}>
          {gate === null ? (
            <Chip label={t('common:gate', { gate: '––' })} />
          ) : (
            <GateBadge gate={gate} direction={end} />
          )}
          {terminal !== null && (
            <Text variant="caption" color="textSecondary">
              {t('segment.terminal', { terminal })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function DiversionRow({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation('flights');
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const airport = findDiversionAirport(flight);
  const arrivalAt = flight.info?.arrival.estimatedAt ?? null;
  if (!airport) return null;
  return (
    <View style={styles.line}>
      <View style={styles.time}>
        <AirportLabel airportCode={airport.iataCode} city={airport.city} />
        {arrivalAt !== null && (
          <Text variant="display">{formatTime(getZonedTime(arrivalAt, airport.city.timeZone))}</Text>
        )}
      </View>
      <Chip tone="danger" label={t('statuses.diverted')} />
    </View>
  );
}

export function FlightTimesCard({ flight }: { flight: Flight }): ReactElement {
  const styles = useStyles();
  const { formatDuration } = useFormatter();
  const formatDistance = useDistanceFormatter();
  const { now } = useCurrentTime();
  const { startLocation, endLocation } = flight.segment;
  const distanceM =
    startLocation.coordinates &&
    endLocation?.coordinates &&
    getDistanceM(startLocation.coordinates, endLocation.coordinates);
  return (
    <Card>
      <FlightEndRow flight={flight} end="departure" />
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            flight.arrival.expectedTime && formatDuration(flight.arrivesAt - flight.departsAt),
            distanceM ? formatDistance(distanceM) : null,
          )}
        </Text>
        <View style={styles.track}>
          {getFlightStage(flight, now) === 'inAir' && (
            <View style={[styles.progress, { width: `${getFlightProgress(flight, now) * 100}%` }]} />
          )}
        </View>
      </View>
      <FlightEndRow flight={flight} end="arrival" />
      <DiversionRow flight={flight} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  time: { flex: 1 },
  gate: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xxs },
  track: { flex: 1, minHeight: 1, borderRadius: radius.pill, backgroundColor: colors.border },
  progress: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
