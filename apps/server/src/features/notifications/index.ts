import type { ServerFeature } from '../../feature';
import { checkReceiptsJob, sendMessagesJob } from './jobs';
import { registerTokenRoute } from './routes';

export { enqueueNotifications } from './enqueue-notifications';

export const notificationsFeature: ServerFeature = {
  routes: [registerTokenRoute],
  jobs: [sendMessagesJob, checkReceiptsJob],
};
