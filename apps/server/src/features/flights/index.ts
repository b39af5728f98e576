import type { ServerFeature } from '../../feature';
import { enqueueDuePollsJob, pollFlightJob } from './poll-flight';
import { flightRetentionJob } from './retention';
import { flightRoutes } from './routes';
import { flightSegmentListener, trackFlightsJob } from './track-flights';

export { pollFlight } from './poll-flight';
export { trackFlights } from './track-flights';

export const flightsFeature: ServerFeature = {
  routes: flightRoutes,
  jobs: [trackFlightsJob, pollFlightJob, enqueueDuePollsJob, flightRetentionJob],
  pushListeners: [flightSegmentListener],
};
