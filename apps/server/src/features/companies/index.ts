import type { ServerFeature } from '../../feature';
import { invitationRoutes } from './invitation-routes';
import { deleteExpiredGrantsJob, sendCompanyMailJob } from './jobs';
import { memberRoutes } from './member-routes';
import { ssoRoutes } from './sso-routes';

export { configureSingleSignOn, createCompany } from './company-setup';
export { assertNotLastManager, type Manager, notifyManagers, requireManager } from './managers';
export { getMember, getUserLocale, matchesSearch, selectMembers } from './members';
export { getCompany, joinCompany } from './membership';

export const companiesFeature: ServerFeature = {
  routes: [...memberRoutes, ...invitationRoutes, ...ssoRoutes],
  jobs: [sendCompanyMailJob, deleteExpiredGrantsJob],
};
