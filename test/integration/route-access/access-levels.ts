/** The statuses that an anonymous caller, a colleague and another company's manager get. */
export function expectStatuses(anonymous, otherTraveller, otherManager = otherTraveller) {
  return { anonymous, otherTraveller, otherManager };
}

/** Stands for any status below 400. */
export const SUCCESS = 'success';

export const PUBLIC = expectStatuses(SUCCESS, SUCCESS);
/** Any user may call the route, which gives them their own data or data that belongs to no one. */
export const SIGNED_IN = expectStatuses(401, SUCCESS);
export const OWNER_ONLY = expectStatuses(401, 404);
/** Any manager may call the route, which acts on their own company. */
export const ANY_MANAGER = expectStatuses(401, 403, SUCCESS);
export const OWN_MANAGER_ONLY = expectStatuses(401, 403, 404);
