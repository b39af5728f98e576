import { buildExtract, createOsmBuilders } from '@business-travel/dev-server/src/builders/osm';
import { listAirportPlaces } from '@business-travel/domain/maps';
import { describe, expect, it } from 'vitest';
import { createAirportRouter, findDefaultOrigin } from '.';
import { buildAirportMap, parseLevels } from '../airport-builder';
import { interpolatePosition, measurePolygonDistanceM } from '../geometry';

const { getCoordinates, buildPoint, buildWay } = createOsmBuilders({ lat: 50, lng: 8 });

/** Two piers, joined in the south, with an apron between them. */
const TERMINAL = buildWay('0,0 200,0 200,300 170,300 170,30 30,30 30,300 0,300 0,0', { aeroway: 'terminal' });
const SATELLITE = buildWay('0,500 200,500 200,530 0,530 0,500', { aeroway: 'terminal' });

function buildMap(elements) {
  return buildAirportMap(buildExtract(elements), [7, 49, 9, 51]);
}

function findWalk(walkways, from = '15,280', to = '185,280') {
  const findRoute = createAirportRouter(buildMap({ ways: [TERMINAL, SATELLITE, ...walkways] }));
  return findRoute({ ...getCoordinates(from), levels: [1] }, { ...getCoordinates(to), levels: [1] });
}

describe('createAirportRouter', () => {
  it('follows a mapped walkway', () => {
    const walkway = buildWay('15,290 15,15 185,15 185,290', { highway: 'corridor' });

    expect(findWalk([walkway])).toMatchObject({ isApproximate: false, distanceM: expect.closeTo(700, 0) });
  });

  it('prefers a walkway on the level of the gates', () => {
    const tunnel = buildWay('15,280 185,280', { highway: 'corridor', level: '-1' });
    const concourse = buildWay('15,290 15,15 185,15 185,290', { highway: 'corridor', level: '1' });

    expect(findWalk([tunnel, concourse]).distanceM).toBeCloseTo(700, 0);
  });

  it('labels the route approximate when the walkways do not connect', () => {
    const fragments = ['15,290 15,200', '185,290 185,200'].map((offsets) =>
      buildWay(offsets, { highway: 'corridor' }),
    );

    expect(findWalk(fragments).isApproximate).toBe(true);
  });

  it('keeps an approximate route inside the outline', () => {
    const { line } = findWalk([]);

    const midpoints = line.slice(1).map((position, index) => interpolatePosition(line[index], position, 0.5));
    expect(Math.max(...midpoints.map((point) => measurePolygonDistanceM(point, [TERMINAL.positions])))).toBe(
      0,
    );
  });

  it('ignores an open-air path across the apron', () => {
    expect(findWalk([buildWay('15,280 185,280', { highway: 'footway' })]).distanceM).toBeGreaterThan(600);
  });

  it('finds no walk to a separate building', () => {
    expect(findWalk([], '15,280', '15,515')).toBeNull();
  });

  it('walks to a separate building through a mapped tunnel', () => {
    const tunnel = buildWay('15,280 15,515', { highway: 'footway', tunnel: 'yes' });

    expect(findWalk([tunnel], '15,280', '15,515').distanceM).toBeCloseTo(235, 0);
  });
});

it("starts by default at a checkpoint in the gate's own building", () => {
  const points = [
    buildPoint('15,290', { aeroway: 'gate', ref: 'A1' }),
    buildPoint('15,505', { amenity: 'security_control', name: 'Satellite' }),
    buildPoint('185,10', { amenity: 'security_control', name: 'Main' }),
  ];
  const airportMap = buildMap({ ways: [TERMINAL, SATELLITE], points });
  const places = listAirportPlaces(airportMap);

  expect(findDefaultOrigin(airportMap, places, places[0]).name).toBe('Main');
});

describe('buildAirportMap', () => {
  it('assembles a terminal from the parts of a multipolygon', () => {
    const members = ['0,0 50,0 50,50', '0,0 0,50 50,50'].map((offsets) => ({
      role: 'outer',
      ...buildWay(offsets, {}),
    }));

    const { terminals } = buildMap({ multipolygons: [{ tags: { aeroway: 'terminal' }, members }] });

    expect(terminals[0].geometry.coordinates[0]).toHaveLength(5);
  });

  it('reads a gate that is mapped as a named way', () => {
    const { places } = buildMap({
      ways: [TERMINAL, buildWay('0,100 -20,100', { aeroway: 'gate', name: 'Gate 12' })],
    });

    expect(places[0].properties).toEqual({ kind: 'gate', name: '12', levels: [] });
  });

  it('omits a restaurant outside the terminals', () => {
    expect(
      buildMap({ ways: [TERMINAL], points: [buildPoint('900,0', { amenity: 'restaurant' })] }).places,
    ).toEqual([]);
  });

  it.each([
    ['0;1', [0, 1]],
    ['-1-1', [-1, 0, 1]],
    ['-1--2', [-2, -1]],
    ['ground', []],
  ])('parses level=%s', (level, expected) => {
    expect(parseLevels(level)).toEqual(expected);
  });
});
