import type { RegionPack } from '@business-travel/domain/maps';
import { getDistanceM, type Coordinates } from '@business-travel/domain/places';
import type { TravelProfile } from '@business-travel/routing/graph';
import { getRouteProgress, type Route, type RouteProgress } from '@business-travel/routing/router';
import { skipToken, useQuery } from '@tanstack/react-query';
import { mapValues } from 'es-toolkit';
import { useState } from 'react';
import { useAccountServices } from '../../../services';
import { findRegionRoutes, selectProfile } from '../../offline-maps';
import type { MapPlace } from '../map-places';

export interface Directions {
  profile: TravelProfile;
  /** Undefined until it is computed, and null when `profile` has no route. */
  route: Route | null | undefined;
  progressByProfile: Record<TravelProfile, RouteProgress | null> | undefined;
  error: Error | null;
  selectProfile: (profile: TravelProfile) => void;
  retryRouting: () => void;
}

/** The route is computed again when the origin is this far from both the route and its previous start. */
const REROUTE_DISTANCE_M = 35;

/** `origin` can move while it keeps its key, as the traveller's position does. */
export function useDirections(
  pack: RegionPack | null,
  origin: MapPlace | null,
  destination: MapPlace | null,
): Directions {
  const account = useAccountServices();
  const journeyKey = `${origin?.key} ${destination?.key}`;
  const [start, setStart] = useState<{ journeyKey: string; from: Coordinates }>();
  const [choice, setChoice] = useState<{ journeyKey: string; profile: TravelProfile }>();
  const from = start?.journeyKey === journeyKey ? start.from : undefined;

  const {
    data: routes,
    error,
    refetch,
  } = useQuery({
    queryKey: ['map-routes', journeyKey, from?.lat, from?.lng, pack?.id, pack?.version],
    queryFn:
      pack && from && destination
        ? () => findRegionRoutes(account, pack, { from, to: destination })
        : skipToken,
    placeholderData: (previousRoutes, previousQuery) =>
      previousQuery?.queryKey[1] === journeyKey ? previousRoutes : undefined,
    gcTime: 0,
  });
  const defaultProfile = routes ? selectProfile(routes) : 'foot';
  // The first default is kept, so that a drive does not become a walk near its end.
  if (routes && choice?.journeyKey !== journeyKey) setChoice({ journeyKey, profile: defaultProfile });
  const profile = choice?.profile ?? defaultProfile;

  const progressByProfile =
    routes && mapValues(routes, (route) => route && origin && getRouteProgress(route, origin));
  const isOffRoute = routes && (progressByProfile?.[profile]?.deviationM ?? Infinity) > REROUTE_DISTANCE_M;
  if (origin && (!from || (isOffRoute && getDistanceM(from, origin) > REROUTE_DISTANCE_M))) {
    setStart({ journeyKey, from: origin });
  }

  return {
    profile,
    route: routes?.[profile],
    progressByProfile,
    error,
    selectProfile: (selectedProfile) => setChoice({ journeyKey, profile: selectedProfile }),
    retryRouting: () => void refetch(),
  };
}
