import type { Tags } from '../osm';
import { isDenied, isGranted, type AccessRules } from './access-rules';

/** Average speeds without traffic, for a road with no `maxspeed`. */
const DEFAULT_SPEEDS_KMH = new Map([
  ['motorway', 95],
  ['motorway_link', 55],
  ['trunk', 70],
  ['trunk_link', 45],
  ['primary', 50],
  ['primary_link', 40],
  ['secondary', 45],
  ['secondary_link', 35],
  ['tertiary', 38],
  ['tertiary_link', 30],
  ['unclassified', 30],
  ['residential', 27],
  ['road', 25],
  ['service', 15],
  ['living_street', 10],
]);
const SPEED_LIMIT_FRACTION = 0.95;
const KM_PER_MILE = 1.609;
const LOCAL_ACCESS_PENALTY_FACTOR = 2;
const LOCAL_ACCESS_VALUES = ['destination', 'customers', 'delivery'];
const FIXED_BARRIERS = [
  'bollard',
  'block',
  'jersey_barrier',
  'cycle_barrier',
  'bus_trap',
  'sump_buster',
  'wall',
  'fence',
];

function getCarAccess(tags: Tags): string | undefined {
  return tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
}

export function isRoundabout({ junction }: Tags): boolean {
  return junction === 'roundabout' || junction === 'circular';
}

function parseSpeedLimitKmh(maxspeed = ''): number | null {
  const limit = parseFloat(maxspeed);
  if (!(limit > 0)) return null;
  return maxspeed.includes('mph') ? limit * KM_PER_MILE : limit;
}

export const CAR_RULES: AccessRules = {
  getWayAccess(tags) {
    const defaultSpeedKmh = DEFAULT_SPEEDS_KMH.get(tags.highway ?? '');
    const access = getCarAccess(tags);
    const oneway = tags.oneway ?? (isRoundabout(tags) || tags.highway === 'motorway' ? 'yes' : 'no');
    if (!defaultSpeedKmh || isDenied(access) || tags.area === 'yes') return null;
    if (oneway === 'reversible' || tags.service === 'emergency_access') return null;
    const limitKmh = parseSpeedLimitKmh(tags.maxspeed);
    const isLocalAccess = tags.highway === 'service' || LOCAL_ACCESS_VALUES.includes(access ?? '');
    return {
      allowsForward: oneway !== '-1' && !isDenied(tags['motor_vehicle:forward']),
      allowsBackward: !['yes', 'true', '1'].includes(oneway) && !isDenied(tags['motor_vehicle:backward']),
      speedKmh: limitKmh === null ? defaultSpeedKmh : limitKmh * SPEED_LIMIT_FRACTION,
      penaltyFactor: isLocalAccess ? LOCAL_ACCESS_PENALTY_FACTOR : 1,
    };
  },
  isBarrier(tags) {
    if (tags.barrier === undefined) return false;
    const access = getCarAccess(tags);
    return FIXED_BARRIERS.includes(tags.barrier) ? !isGranted(access) : isDenied(access);
  },
};
