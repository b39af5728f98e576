import type { ServerFeature } from '../../feature';
import { pushIncidentJob } from './delivery';
import { incidentRoutes } from './incident-routes';
import { matchIncidentsJob } from './jobs';
import { incidentRetentionJob } from './retention';
import { teamRoutes } from './team-routes';
import { travellerRoutes } from './traveller-routes';

export { ARRIVAL_LOOKAHEAD_MS } from './audience';
export { expireIncident, saveIncident } from './incidents';
export { listDestinations } from './itineraries';
export { issueIncident } from './manager-actions';
export { findOwnPosition, savePosition } from './positions';
export { recordReply } from './replies';

export const safetyFeature: ServerFeature = {
  routes: [...travellerRoutes, ...teamRoutes, ...incidentRoutes],
  jobs: [matchIncidentsJob, pushIncidentJob, incidentRetentionJob],
};
