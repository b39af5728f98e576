import type { LngLat } from '@business-travel/domain/base-map';
import { interpolatePosition, measureDistanceM, projectOntoSegment } from './points';

export function measureLineM(line: LngLat[]): number {
  return line.reduce(
    (lengthM, position, index) => lengthM + measureDistanceM(line[index - 1] ?? position, position),
    0,
  );
}

export interface LineProjection {
  position: LngLat;
  /** The distance from the projected point to the line. */
  distanceM: number;
  /** `position` lies between this index of the line and the next. */
  segmentIndex: number;
}

export function projectOntoLine(point: LngLat, line: LngLat[]): LineProjection {
  let nearest: LineProjection = { position: point, distanceM: Infinity, segmentIndex: 0 };
  line.forEach((from, segmentIndex) => {
    const position = projectOntoSegment(point, from, line[segmentIndex + 1] ?? from);
    const distanceM = measureDistanceM(point, position);
    if (distanceM < nearest.distanceM) nearest = { position, distanceM, segmentIndex };
  });
  return nearest;
}

/** The distance along `line` from its start to `projection`. */
export function measureOffsetM(line: LngLat[], { position, segmentIndex }: LineProjection): number {
  return measureLineM([...line.slice(0, segmentIndex + 1), position]);
}

/** The Douglas–Peucker algorithm. */
export function simplifyLine(line: LngLat[], toleranceM: number): LngLat[] {
  const first = line[0];
  const last = line.at(-1);
  if (!first || !last) return line;
  const deviationsM = line.map((position) =>
    measureDistanceM(position, projectOntoSegment(position, first, last)),
  );
  const maxDeviationM = Math.max(...deviationsM);
  if (maxDeviationM <= toleranceM) return [first, last];
  const splitIndex = deviationsM.indexOf(maxDeviationM);
  return [
    ...simplifyLine(line.slice(0, splitIndex + 1), toleranceM),
    ...simplifyLine(line.slice(splitIndex), toleranceM).slice(1),
  ];
}

/** The positions of `line`, with more between them so that none are farther apart than `intervalM`. */
export function sampleLine(line: LngLat[], intervalM: number): LngLat[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1] ?? from;
    const length = Math.max(Math.ceil(measureDistanceM(from, to) / intervalM), 1);
    return Array.from({ length }, (_value, sample) => interpolatePosition(from, to, sample / length));
  });
}
