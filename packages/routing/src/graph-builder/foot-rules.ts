import { isDenied, isGranted, type AccessRules } from './access-rules';

const WALKING_SPEED_KMH = 4.8;
const STAIRS_SPEED_KMH = 2.4;

/** The kinds of `highway` that are walkable by default. Busy roads cost more than their pavements. */
const PENALTY_FACTORS = new Map([
  ['footway', 1],
  ['pedestrian', 1],
  ['path', 1],
  ['steps', 1],
  ['corridor', 1],
  ['elevator', 1],
  ['platform', 1],
  ['living_street', 1],
  ['residential', 1],
  ['unclassified', 1],
  ['road', 1],
  ['service', 1.05],
  ['track', 1.05],
  ['cycleway', 1.1],
  ['tertiary', 1.05],
  ['secondary', 1.05],
  ['primary', 1.05],
  ['trunk', 1.2],
]);

export const FOOT_RULES: AccessRules = {
  getWayAccess({ highway, foot, access, motorroad }) {
    if (!highway || isDenied(foot ?? access) || ['construction', 'proposed'].includes(highway)) return null;
    const penaltyFactor = motorroad === 'yes' ? undefined : PENALTY_FACTORS.get(highway.replace('_link', ''));
    if (penaltyFactor === undefined && !isGranted(foot)) return null;
    return {
      allowsForward: true,
      allowsBackward: true,
      speedKmh: highway === 'steps' ? STAIRS_SPEED_KMH : WALKING_SPEED_KMH,
      penaltyFactor: penaltyFactor ?? 1,
    };
  },
  isBarrier: ({ barrier, foot, access }) => barrier !== undefined && isDenied(foot ?? access),
};
