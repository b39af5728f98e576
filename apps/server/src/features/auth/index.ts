import type { ServerFeature } from '../../feature';
import { deleteExpiredCredentialsJob, sendAuthCodeJob } from './jobs';
import { authRoutes } from './routes';

export { hashSecret } from './secrets';
export { startSession } from './sign-in';

export const authFeature: ServerFeature = {
  routes: authRoutes,
  jobs: [sendAuthCodeJob, deleteExpiredCredentialsJob],
};
