import { DAY_MS, getLocalDate, type Instant } from '@business-travel/domain/time';
import { findNextStep, type TravelDay } from '@business-travel/domain/travel-day';
import { listConfirmedSegments, listTimelineEvents, type TimelineEvent } from '@business-travel/domain/trips';
import { groupBy } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { useCurrentTime, useLocalQuery, type SlotProps } from '../../services';
import { ListCard, SectionHeader } from '../../ui';
import { EventRow, useDayTitleFormatter } from '../trips';
import { travelDayQuery } from './queries';

const LOOKAHEAD_MS = 3 * DAY_MS;
const MAX_EVENT_COUNT = 3;

/** The events that follow the one on the next-event card. */
function listComingEvents(day: TravelDay, now: Instant): TimelineEvent[] {
  const step = findNextStep(day, now);
  const featuredSegment = step?.phase === 'event' ? step.event.segment : step?.flight.segment;
  const windowEndAt = Math.max(now, featuredSegment?.startAt ?? now) + LOOKAHEAD_MS;
  return listTimelineEvents(listConfirmedSegments(day.segments))
    .filter(
      ({ segment, occursAt }) =>
        segment.id !== featuredSegment?.id && occursAt > now && occursAt < windowEndAt,
    )
    .slice(0, MAX_EVENT_COUNT);
}

export function ComingEvents({ plan }: SlotProps['nextEventDetails']): ReactNode {
  const formatDayTitle = useDayTitleFormatter();
  const { now } = useCurrentTime();
  const day = useLocalQuery(travelDayQuery, plan.trip.id).data;
  if (!day) return null;

  const eventsByTitle = groupBy(listComingEvents(day, now), ({ time, city }) =>
    formatDayTitle(getLocalDate(time), city),
  );
  return Object.entries(eventsByTitle).map(([title, events]) => (
    <Fragment key={title}>
      <SectionHeader title={title} />
      <ListCard>
        {events.map((event) => (
          <EventRow plan={plan} key={`${event.segment.id}/${event.edge}`} event={event} />
        ))}
      </ListCard>
    </Fragment>
  ));
}
