export { findRoute, type Journey, type Route } from './find-route';
export { getRouteProgress, type RouteProgress } from './route-progress';
export type { Maneuver, RouteStep } from './route-steps';
