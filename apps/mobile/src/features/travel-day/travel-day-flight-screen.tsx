import type { ReactElement } from 'react';
import { useLocalQuery, type SlotProps } from '../../services';
import { FlightScreen } from '../flights';
import { SegmentConflicts } from './conflict-banner';
import { LeaveByTile } from './leave-by-tile';
import { travelDayQuery } from './queries';

/** The flight screen with the parts that depend on the rest of the trip. */
export function TravelDayFlightScreen({ plan, segment }: SlotProps['flightScreen']): ReactElement {
  const day = useLocalQuery(travelDayQuery, plan.trip.id).data;
  const flight = day?.flights.find((candidate) => candidate.segment.id === segment.id);
  const leavePlan = day?.leavePlans[segment.id];
  return (
    <FlightScreen
      plan={plan}
      segment={segment}
      notice={<SegmentConflicts plan={plan} segment={segment} />}
      leadingTile={flight && leavePlan && <LeaveByTile flight={flight} leavePlan={leavePlan} />}
    />
  );
}
