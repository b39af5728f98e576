import { sortBy } from 'es-toolkit';
import { getDistanceM, toDegrees, type Coordinates } from '../places';
import { getHeadingDifferenceDeg, type CameraPose } from './camera-pose';
import {
  getBearingDeg,
  getFocalLengthPx,
  projectBearing,
  type ScreenPoint,
  type Viewport,
} from './projection';

export const MAX_LABEL_DISTANCE_M = 2000;
export const LABEL_SIZE = { width: 176, height: 52 };
const LABEL_GAP = 8;
const MAX_TARGET_COUNT = 30;
/** In order of preference. Row 0 is on the horizon, and negative rows are above it. */
const ROW_OFFSETS = [0, -1, 1, -2, 2, -3];

export interface LabelTarget<TPlace> {
  place: TPlace;
  distanceM: number;
  bearingDeg: number;
  rowOffset: number;
}

export interface LabelFrame<TPlace> {
  /** `x` and `y` are the label's centre. */
  labels: (ScreenPoint & { target: LabelTarget<TPlace> })[];
  /** The targets outside the viewport, by the direction in which to turn the camera. The nearest is first. */
  hiddenTargets: Record<'left' | 'right' | 'up' | 'down', LabelTarget<TPlace>[]>;
}

/**
 * Selects the nearest places within 2 km, and gives different rows to those with similar bearings. The rows do
 * not depend on the pose, so labels keep them while the camera turns. A projected angle is narrowest at the
 * centre of the viewport, so labels that do not overlap there overlap nowhere.
 */
export function selectLabelTargets<TPlace extends Coordinates>(
  places: TPlace[],
  position: Coordinates,
  viewport: Viewport,
): LabelTarget<TPlace>[] {
  const minSeparationDeg =
    2 * toDegrees(Math.atan((LABEL_SIZE.width + LABEL_GAP) / 2 / getFocalLengthPx(viewport)));
  const candidates = places
    .map((place) => ({ place, distanceM: getDistanceM(position, place) }))
    .filter(({ distanceM }) => Math.round(distanceM) <= MAX_LABEL_DISTANCE_M);
  const targets: LabelTarget<TPlace>[] = [];
  for (const { place, distanceM } of sortBy(candidates, ['distanceM'])) {
    const bearingDeg = getBearingDeg(position, place);
    const neighbors = targets.filter(
      (target) => Math.abs(getHeadingDifferenceDeg(target.bearingDeg, bearingDeg)) < minSeparationDeg,
    );
    const rowOffset = ROW_OFFSETS.find((offset) =>
      neighbors.every((neighbor) => neighbor.rowOffset !== offset),
    );
    if (rowOffset !== undefined) targets.push({ place, distanceM, bearingDeg, rowOffset });
    if (targets.length === MAX_TARGET_COUNT) break;
  }
  return targets;
}

/** Runs for every frame. A label stays in `labels` for as long as a part of it is in the viewport. */
export function layOutLabels<TPlace>(
  targets: LabelTarget<TPlace>[],
  pose: CameraPose,
  viewport: Viewport,
): LabelFrame<TPlace> {
  const frame: LabelFrame<TPlace> = { labels: [], hiddenTargets: { left: [], right: [], up: [], down: [] } };
  for (const target of targets) {
    const point = projectBearing(target.bearingDeg, pose, viewport);
    if (!point || Math.abs(point.x - viewport.width / 2) > (viewport.width + LABEL_SIZE.width) / 2) {
      const side = getHeadingDifferenceDeg(pose.headingDeg, target.bearingDeg) < 0 ? 'left' : 'right';
      frame.hiddenTargets[side].push(target);
      continue;
    }
    const y = point.y + target.rowOffset * (LABEL_SIZE.height + LABEL_GAP);
    if (y < -LABEL_SIZE.height / 2) frame.hiddenTargets.up.push(target);
    else if (y > viewport.height + LABEL_SIZE.height / 2) frame.hiddenTargets.down.push(target);
    else frame.labels.push({ target, x: point.x, y });
  }
  return frame;
}
