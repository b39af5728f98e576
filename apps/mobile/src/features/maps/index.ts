import { SECOND_MS } from '@business-travel/domain/time';
import type { AppFeature } from '../../services';
import { AirportMapButton } from '../airport-maps';
import { findOfflineRoute } from '../offline-maps';
import { MapButton } from './slots/map-button';
import { RouteTimeNote } from './slots/route-time-note';
import { DirectionsFooter, SegmentMapPicture, SegmentMapSection } from './slots/segment-map-section';

export { CityMapScreen } from './city-map-screen';
export { saveListedPlaces } from './listed-places';
export { openDirections } from './navigation';
export { SetLocationScreen } from './set-location-screen';
export { TaxiCardScreen } from './taxi-card-screen';
export { useTileSource } from './use-tile-source';

export const mapsFeature: AppFeature = {
  slots: {
    tripFooterButton: MapButton,
    flightFooterButton: AirportMapButton,
    segmentPicture: SegmentMapPicture,
    segmentFooter: DirectionsFooter,
    segmentSection: SegmentMapSection,
    timelineEventNote: RouteTimeNote,
  },
  async findTravelDurationMs(account, journey) {
    const route = await findOfflineRoute(account, journey);
    return route && Math.round(route.durationS * SECOND_MS);
  },
};
