import { range } from 'es-toolkit';
import type { Position } from 'geojson';
import { decodeBase93, encodeBase93 } from './base93';

const STEPS_PER_DEGREE = 10;
const STEP_OFFSET = 180 * STEPS_PER_DEGREE;
const VALUE_LENGTH = 2;

/** Rounds the coordinates to one decimal. */
export function packRing(ring: Position[]): string {
  return ring
    .flatMap((position) => position.slice(0, 2))
    .map((degrees) =>
      encodeBase93(Math.round(degrees * STEPS_PER_DEGREE) + STEP_OFFSET).padStart(VALUE_LENGTH, '0'),
    )
    .join('');
}

export function unpackRing(packedRing: string): Position[] {
  function readDegrees(offset: number): number {
    return (decodeBase93(packedRing.slice(offset, offset + VALUE_LENGTH)) - STEP_OFFSET) / STEPS_PER_DEGREE;
  }
  return range(0, packedRing.length, 2 * VALUE_LENGTH).map((offset) => [
    readDegrees(offset),
    readDegrees(offset + VALUE_LENGTH),
  ]);
}
