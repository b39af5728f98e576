import type { AppFeature } from '../../services';
import { TripsTabButton } from './list/trips-tab-button';
import { RejectedTripOrSegment } from './rejected-records';

export { GlobeHero } from './globe-hero';
export { TripListScreen } from './list/trip-list-screen';
export { FlightRouteLine } from './list/flight-route-line';
export { EventSummary, NextEventSummary } from './list/next-event-card';
export {
  fetchTripPlan,
  fetchRecentTripPlans,
  fetchTripPlans,
  recentTripPlansQuery,
  tripPlanQuery,
  tripPlansQuery,
  segmentQuery,
} from './queries';
export { RejectedTripRecord } from './rejected-records';
export { BookingTiles } from './segment/booking-tiles';
export { SegmentFrame } from './segment/segment-frame';
export { SegmentScreen } from './segment/segment-screen';
export { SegmentForm } from './segment-form/segment-form';
export { AddSegmentScreen, EditSegmentScreen } from './segment-form/segment-form-screens';
export { SegmentIcon, SEGMENT_STYLES, useSegmentText } from './segment-presentation';
export { EventRow, useDayTitleFormatter } from './timeline/timeline';
export { TimelineRow, TimelineRowLayout } from './timeline/timeline-row';
export { TimelineScreen } from './timeline/timeline-screen';
export { useTripExtensionOffer } from './trip-extension';
export { AddTripScreen, EditTripScreen } from './trip-form/trip-form-screens';
export { TripPicker } from './trip-picker';
export { TripTabScreen, TripTabsLayout } from './trip-tabs';

export const tripsFeature: AppFeature = {
  slots: { mainTab: TripsTabButton, rejectedRecord: RejectedTripOrSegment },
};
