import {
  getDestination,
  isScheduledTransport,
  listConfirmedSegments,
  type Segment,
  type TripPlan,
} from '@business-travel/domain/trips';
import type { ComponentProps, ReactElement } from 'react';
import { Globe, type GlobeRoute } from '../../ui';

export function listRoutes(segments: Segment[]): GlobeRoute[] {
  return segments.flatMap(({ type, startLocation, endLocation }) =>
    isScheduledTransport(type) && endLocation ? [{ from: startLocation.city, to: endLocation.city }] : [],
  );
}

type TripGlobeProps = { plan: TripPlan } & Pick<ComponentProps<typeof Globe>, 'insets' | 'fadeColor'>;

export function TripGlobe({ plan, ...globeProps }: TripGlobeProps): ReactElement {
  return (
    <Globe
      {...globeProps}
      routes={listRoutes(listConfirmedSegments(plan.segments))}
      markers={[getDestination(plan.trip)]}
    />
  );
}
