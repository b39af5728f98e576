import type { ServerFeature } from '../../feature';
import { alertRetentionJob } from './retention';

export { broadcastAlert } from './broadcast-alert';
export { publishAlerts } from './publish-alerts';
export { ENDED_ALERT_RETENTION_MS } from './retention';
export { withdrawSafetyRequests } from './withdraw-safety-requests';

export const alertsFeature: ServerFeature = { jobs: [alertRetentionJob] };
