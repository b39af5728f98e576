import { isAwaitingDeparture, MIN_DELAY_MS } from '@business-travel/domain/flights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { joinDetails } from '../../i18n';
import { useLocalQuery, type SlotProps } from '../../services';
import { GateBadge } from '../../ui';
import { TimelineRow, TimelineRowLayout, useSegmentText } from '../trips';
import { FlightStatusText } from './flight-text';
import { flightQuery } from './queries';

/** On a narrower screen the badge would wrap the route, so the gate joins the subtitle. */
const MIN_WIDTH_FOR_GATE_BADGE = 370;

/** Without live data, the row shows the booking like any other. */
export function FlightTimelineRow({ event }: SlotProps['flightTimelineRow']): ReactElement {
  const { t } = useTranslation();
  const hasRoomForBadge = useWindowDimensions().width >= MIN_WIDTH_FOR_GATE_BADGE;
  const { formatService } = useSegmentText();
  const flight = useLocalQuery(flightQuery, event.segment.id).data;
  const isRetimed = flight ? Math.abs(flight.departsAt - event.segment.startAt) >= MIN_DELAY_MS : false;
  if (!flight || !(flight.info?.isLive || isRetimed)) return <TimelineRow event={event} />;

  const { segment, status, departure } = flight;
  const gate = isAwaitingDeparture(status) ? departure.gate : null;
  return (
    <TimelineRowLayout
      segment={{ ...segment, isCancelled: status === 'cancelled' }}
      time={departure.expectedTime}
      timeColor={isRetimed ? 'warning' : 'text'}
      subtitle={
        <>
          {`${joinDetails(formatService(segment), !hasRoomForBadge && gate && t('gate', { gate }))} · `}
          <FlightStatusText flight={flight} />
        </>
      }
      trailing={hasRoomForBadge && gate !== null && <GateBadge gate={gate} />}
    />
  );
}
