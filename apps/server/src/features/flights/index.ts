import type { ServerFeature } from '../../feature';
import { deleteFinishedFlightsJob, enqueueDuePollsJob, pollFlightJob } from './poll-flight';
import { flightRoutes } from './routes';
import { flightSegmentListener, trackFlightsJob } from './track-flights';

export { pollFlight } from './poll-flight';
export { trackFlights } from './track-flights';

export const flightsFeature: ServerFeature = {
  routes: flightRoutes,
  jobs: [trackFlightsJob, pollFlightJob, enqueueDuePollsJob, deleteFinishedFlightsJob],
  pushListeners: [flightSegmentListener],
};
