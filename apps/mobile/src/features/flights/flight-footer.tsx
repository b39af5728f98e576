import { getSegmentSummary } from '@business-travel/domain/calendar';
import {
  findCheckInSite,
  getCheckInState,
  getCheckInWindow,
  getFlightStage,
  type Flight,
} from '@business-travel/domain/flights';
import { getLocalDate, getZonedTime } from '@business-travel/domain/time';
import type { TripPlan } from '@business-travel/domain/trips';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { Slot, useAdapters, useCurrentTime, useLocalQuery } from '../../services';
import { Button, ButtonRow, MAX_FONT_SCALES, Text, useAction, useOpenUrl } from '../../ui';
import { attachmentsQuery } from '../attachments';

function CheckInNote({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation('flights');
  const { formatDate, formatTime } = useFormatter();
  const state = getCheckInState(flight, useCurrentTime().now);
  const { opensAt, closesAt } = getCheckInWindow(flight);
  const time = getZonedTime(state === 'pending' ? opensAt : closesAt, flight.segment.startTimeZone);
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALES.bar} isCentered>
      {t(`checkIn.${state}`, { date: formatDate(getLocalDate(time)), time: formatTime(time) })}
    </Text>
  );
}

function ShareArrivalButton({ flight: { segment, arrival, status } }: { flight: Flight }): ReactElement {
  const { t } = useTranslation(['flights', 'trips']);
  const { formatDate, formatTime } = useFormatter();
  const { sharing } = useAdapters();
  const time = arrival.expectedTime;
  const arrivalDetails = [
    time && t('trips:timeline.arrives', { time: `${formatDate(getLocalDate(time))} ${formatTime(time)}` }),
    arrival.terminal && t('trips:segment.terminal', { terminal: arrival.terminal }),
  ];
  const details =
    status === 'cancelled' || status === 'diverted' ? [t(`statuses.${status}`)] : arrivalDetails;
  const shareArrival = useAction(() =>
    sharing.shareText(joinDetails(getSegmentSummary(segment), ...details)),
  );
  return <Button icon={Share} label={t('shareStatus')} onPress={shareArrival.runAction} />;
}

function AirlineSiteButton({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('flights');
  const openUrl = useOpenUrl();
  return <Button icon={ExternalLink} label={t('rebook')} onPress={() => openUrl(url)} />;
}

function PrimaryButton({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation('flights');
  const { now } = useCurrentTime();
  const segmentId = flight.segment.id;
  const hasBoardingPass = Boolean(useLocalQuery(attachmentsQuery, segmentId).data?.length);
  const isCheckInOpen = getCheckInState(flight, now) === 'open';
  const site = findCheckInSite(flight);

  if (flight.status === 'cancelled' && site) return <AirlineSiteButton url={site.homePageUrl} />;
  if (flight.status === 'cancelled' || getFlightStage(flight, now) !== 'beforeDeparture')
    return <ShareArrivalButton flight={flight} />;
  if (hasBoardingPass && !isCheckInOpen) {
    return (
      <Button
        icon={QrCode}
        label={t('pass.title')}
        onPress={() => router.push(`/boarding-pass?segmentId=${segmentId}`)}
      />
    );
  }
  return (
    <Button
      icon={Check}
      label={t('checkIn.action')}
      state={isCheckInOpen ? 'enabled' : 'disabled'}
      onPress={() => router.push(`/check-in?segmentId=${segmentId}`)}
    />
  );
}

export function FlightFooter({ plan, flight }: { plan: TripPlan; flight: Flight }): ReactElement {
  const stage = getFlightStage(flight, useCurrentTime().now);
  return (
    <>
      <ButtonRow>
        <Slot
          name="flightFooterButton"
          props={{ plan, segment: flight.segment, departureGate: flight.departure.gate }}
        />
        <PrimaryButton flight={flight} />
      </ButtonRow>
      {stage === 'beforeDeparture' && flight.status !== 'cancelled' && <CheckInNote flight={flight} />}
    </>
  );
}
