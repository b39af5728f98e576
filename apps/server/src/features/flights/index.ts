import type { ServerFeature } from '../../feature';
import { barcodeRoute } from './barcode-route';
import { deleteFinishedFlightsJob, enqueueDuePollsJob, pollFlightJob } from './poll-flight';
import { flightPositionRoute, flightStatusRoute } from './routes';
import { flightSegmentListener, trackFlightsJob } from './track-flights';

export { pollFlight } from './poll-flight';
export { trackFlights } from './track-flights';

export const flightsFeature: ServerFeature = {
  routes: [flightStatusRoute, flightPositionRoute, barcodeRoute],
  jobs: [trackFlightsJob, pollFlightJob, enqueueDuePollsJob, deleteFinishedFlightsJob],
  pushListeners: [flightSegmentListener],
};
