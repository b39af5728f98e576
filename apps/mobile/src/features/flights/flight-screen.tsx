import {
  findOperatingCarrierCode,
  getFlightProgress,
  getFlightStage,
  isAwaitingDeparture,
  type Flight,
} from '@business-travel/domain/flights';
import { getLocalDate } from '@business-travel/domain/time';
import type { Segment, TripPlan } from '@business-travel/domain/trips';
import { findAirline } from '@business-travel/reference-data/airlines';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails, useFormatter } from '../../i18n';
import { Slot, useCurrentTime, useLocalQuery } from '../../services';
import { RecordLoader, StatGrid, StatTile, Text } from '../../ui';
import { BookingTiles, SegmentFrame, useSegmentText } from '../trips';
import { SeatTile } from './boarding-pass/seat-tile';
import { findDiversionAirport } from './diversion';
import { FlightFooter } from './flight-footer';
import { FlightNotices, NotificationPermissionNotice } from './flight-notices';
import { FlightStatusText, useFlightHeadline } from './flight-text';
import { FlightTimesCard } from './flight-times-card';
import { flightQuery, useAircraftPosition } from './queries';
import { SecurityTile } from './waits/security-tile';

interface FlightScreenProps {
  plan: TripPlan;
  segment: Segment;
  /** Above the times. */
  notice: ReactNode;
  /** The first of the tiles. */
  leadingTile: ReactNode;
}

function FlightHeadline({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation('flights');
  const { formatAge } = useFormatter();
  const { status, previousGate, fetchedAt } = flight;
  const details = joinDetails(
    isAwaitingDeparture(status) && previousGate && t('previousGate', { gate: previousGate }),
    fetchedAt === null ? t('noLiveData') : t('updated', { age: formatAge(fetchedAt) }),
  );
  return (
    <View>
      <Text role="heading" variant="title">
        {useFlightHeadline(flight)}
      </Text>
      <Text variant="caption" color="textSecondary">
        <FlightStatusText flight={flight} omitsPhase={status !== 'departed'} />
        {` · ${details}`}
      </Text>
    </View>
  );
}

function FlightCredits({ flight, callsign }: { flight: Flight; callsign?: string | null }): ReactElement {
  const { t } = useTranslation('flights');
  const { segment, info } = flight;
  const airline = findAirline(segment.carrierCode ?? '');
  const operator = findAirline(findOperatingCarrierCode(flight) ?? '');
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {joinDetails(
        airline?.name,
        operator && operator !== airline && t('operatedBy', { airline: operator.name }),
        info?.aircraftModel,
        callsign,
        info?.attribution,
      )}
    </Text>
  );
}

function FlightDetails({
  plan,
  flight,
  notice,
  leadingTile,
}: Omit<FlightScreenProps, 'segment'> & { flight: Flight }): ReactElement {
  const { t } = useTranslation('flights');
  const { formatDate } = useFormatter();
  const { formatService } = useSegmentText();
  const { now } = useCurrentTime();
  const position = useAircraftPosition(flight);
  const { segment, status, info } = flight;
  const stage = getFlightStage(flight, now);
  const diversionAirport = findDiversionAirport(flight);
  return (
    <SegmentFrame
      segment={segment}
      caption={joinDetails(formatService(segment), formatDate(getLocalDate(flight.departure.bookedTime)))}
      routes={diversionAirport && [{ from: segment.startLocation.city, to: diversionAirport }]}
      flight={{
        originLabel: segment.depAirport,
        destinationLabel: diversionAirport?.iataCode ?? segment.arrAirport,
        progress: stage === 'inAir' || status === 'cancelled' ? getFlightProgress(flight, now) : undefined,
        aircraft: position ? { lat: position.latitude, lng: position.longitude } : undefined,
      }}
      footer={<FlightFooter plan={plan} flight={flight} />}
    >
      <FlightHeadline flight={flight} />
      <FlightNotices flight={flight} />
      {notice}
      <FlightTimesCard flight={flight} />
      <StatGrid>
        {stage === 'beforeDeparture' && status !== 'cancelled' && (
          <>
            {leadingTile}
            <SecurityTile flight={flight} />
          </>
        )}
        {info?.baggageBelt && <StatTile icon={Luggage} label={t('baggageBelt')} value={info.baggageBelt} />}
        <SeatTile segment={segment} />
        <BookingTiles segment={{ ...segment, seat: null }} />
      </StatGrid>
      <Slot name="segmentSection" props={{ plan, segment }} />
      {stage !== 'arrived' && <NotificationPermissionNotice />}
      <FlightCredits flight={flight} callsign={position?.callsign} />
    </SegmentFrame>
  );
}

export function FlightScreen({ segment, ...props }: FlightScreenProps): ReactElement {
  return (
    <RecordLoader query={useLocalQuery(flightQuery, segment.id)}>
      {(flight) => <FlightDetails {...props} flight={flight} />}
    </RecordLoader>
  );
}
