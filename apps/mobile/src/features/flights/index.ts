import type { AppFeature } from '../../services';
import { downloadBarcodeImages } from './boarding-pass/pass-files';
import { FlightTimelineRow } from './flight-timeline-row';
import { FlightLookup } from './lookup/flight-lookup';

export { BoardingPassScreen } from './boarding-pass/boarding-pass-screen';
export { CheckInScreen } from './check-in-screen';
export { FlightScreen } from './flight-screen';
export { FlightStatusText, FlightTime, useFlightHeadline } from './flight-text';
export { fetchWaitsRecord } from './queries';
export { useWaitDescription } from './waits/use-wait-description';

export const flightsFeature: AppFeature = {
  slots: { flightTimelineRow: FlightTimelineRow, segmentFormAssistant: FlightLookup },
  runAfterSync: downloadBarcodeImages,
};
