import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  computeCameraPose,
  LABEL_SIZE,
  layOutLabels,
  projectBearing,
  selectLabelTargets,
  smoothPose,
} from '.';
import { EARTH_RADIUS_M, toDegrees, toRadians } from '../places';

const ORIGIN = { lat: 0, lng: 0 };
/** Its focal length is 400 px. */
const VIEWPORT = { width: 400, height: 800, verticalFieldOfViewDeg: 90 };

function buildPlace(bearingDeg, distanceM) {
  const arcDeg = toDegrees(distanceM / EARTH_RADIUS_M);
  return { lat: arcDeg * Math.cos(toRadians(bearingDeg)), lng: arcDeg * Math.sin(toRadians(bearingDeg)) };
}

function layOutPlaces(places, pose) {
  return layOutLabels(selectLabelTargets(places, ORIGIN, VIEWPORT), pose, VIEWPORT);
}

describe('projectBearing', () => {
  it.each([
    [0, 359, 206.98],
    [359, 0, 193.02],
    [1, 359, 213.97],
    [135, 90, 600],
  ])('projects bearing %d° at heading %d° to x = %d', (bearingDeg, headingDeg, expectedX) => {
    expect(projectBearing(bearingDeg, { headingDeg, pitchDeg: 0 }, VIEWPORT).x).toBeCloseTo(expectedX);
  });

  it('moves the horizon to the bottom edge at a pitch of half the field of view', () => {
    expect(projectBearing(0, { headingDeg: 0, pitchDeg: 45 }, VIEWPORT).y).toBeCloseTo(800);
  });

  it('returns null behind the camera', () => {
    expect(projectBearing(180, { headingDeg: 0, pitchDeg: 0 }, VIEWPORT)).toBeNull();
  });
});

describe('selectLabelTargets', () => {
  it('includes a place at 2,000 m', () => {
    expect(selectLabelTargets([buildPlace(0, 2000)], ORIGIN, VIEWPORT)).toHaveLength(1);
  });

  it('excludes a place at 2,001 m', () => {
    expect(selectLabelTargets([buildPlace(0, 2001)], ORIGIN, VIEWPORT)).toEqual([]);
  });
});

describe('layOutLabels', () => {
  it.each([
    ['left', 280, 0],
    ['right', 100, 0],
    ['up', 0, -70],
    ['down', 0, 70],
  ])('points %s to bearing %d° at pitch %d°', (direction, bearingDeg, pitchDeg) => {
    const { hiddenTargets } = layOutPlaces([buildPlace(bearingDeg, 500)], { headingDeg: 359, pitchDeg });

    expect(hiddenTargets[direction]).toHaveLength(1);
  });

  it('never overlaps two labels', () => {
    const heading = fc.integer({ min: 0, max: 359 });
    const place = fc.tuple(heading, fc.integer({ min: 1, max: 2000 })).map((values) => buildPlace(...values));
    const pose = fc.record({ headingDeg: heading, pitchDeg: fc.integer({ min: -45, max: 45 }) });
    const isOverlapping = (first, second) =>
      first !== second &&
      Math.abs(first.x - second.x) < LABEL_SIZE.width &&
      Math.abs(first.y - second.y) < LABEL_SIZE.height;

    fc.assert(
      fc.property(fc.array(place, { minLength: 40, maxLength: 60 }), pose, (places, cameraPose) => {
        const { labels } = layOutPlaces(places, cameraPose);
        expect(labels.filter((first) => labels.some((second) => isOverlapping(first, second)))).toEqual([]);
      }),
      { seed: 8 },
    );
  });
});

describe('smoothPose', () => {
  it('takes the short way from 359° to 3°', () => {
    expect(
      smoothPose({ headingDeg: 359, pitchDeg: 0 }, { headingDeg: 3, pitchDeg: 0 }, 104).headingDeg,
    ).toBeCloseTo(1);
  });
});

describe('computeCameraPose', () => {
  it.each([
    [{ alpha: -90, beta: 90, gamma: 0 }, 90, 0],
    [{ alpha: -30, beta: 90, gamma: -60 }, 90, 0],
    [{ alpha: 90, beta: 60, gamma: 0 }, 270, -30],
    [{ alpha: 90, beta: 70, gamma: 180 }, 90, 20],
  ])('converts %o to heading %d° at pitch %d°', ({ alpha, beta, gamma }, headingDeg, pitchDeg) => {
    const pose = computeCameraPose(
      { alpha: toRadians(alpha), beta: toRadians(beta), gamma: toRadians(gamma) },
      0,
    );

    expect(pose).toEqual({ headingDeg: expect.closeTo(headingDeg), pitchDeg: expect.closeTo(pitchDeg) });
  });

  it('applies a western declination across north', () => {
    expect(computeCameraPose({ alpha: 0, beta: Math.PI / 2, gamma: 0 }, -11).headingDeg).toBeCloseTo(349);
  });
});
