import type { Tags } from '../osm';

export interface WayAccess {
  allowsForward: boolean;
  allowsBackward: boolean;
  speedKmh: number;
  /** Multiplies the travel time in the search, to discourage the way. */
  penaltyFactor: number;
}

export interface AccessRules {
  /** Null when the profile may not use the way. */
  getWayAccess(tags: Tags): WayAccess | null;
  isBarrier(nodeTags: Tags): boolean;
}

const DENIED_VALUES = [
  'no',
  'private',
  'agricultural',
  'forestry',
  'emergency',
  'psv',
  'bus',
  'military',
  'permit',
];
const GRANTED_VALUES = ['yes', 'designated', 'permissive', 'destination'];

export function isDenied(access: string | undefined): boolean {
  return DENIED_VALUES.includes(access ?? '');
}

export function isGranted(access: string | undefined): boolean {
  return GRANTED_VALUES.includes(access ?? '');
}
