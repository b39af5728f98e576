import { buildExtract, createOsmBuilders } from '@business-travel/dev-server/src/builders/osm';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findRoute, getRouteProgress } from '.';
import { decodeGraph, encodeGraph } from '../graph';
import { buildGraph } from '../graph-builder';

const { getCoordinates, buildPoint, buildWay } = createOsmBuilders({ lat: 50, lng: 8 });

function buildStreet(offsets, tags = {}) {
  return buildWay(offsets, { highway: 'residential', ...tags });
}

function findTestRoute(elements, profile, from, to) {
  const graph = decodeGraph(encodeGraph(buildGraph(buildExtract(elements), profile)));
  return findRoute(graph, { profile, from: getCoordinates(from), to: getCoordinates(to) });
}

/** A block of 100 m. A route along its south side is 60 m long, and around the other sides 340 m. */
function measureAlongBlock(profile, southTags, { points = [], from = '20,0', to = '80,0' } = {}) {
  const ways = [buildStreet('0,0 50,0 100,0', southTags), buildStreet('100,0 100,100 0,100 0,0')];
  return Math.round(findTestRoute({ ways, points }, profile, from, to).distanceM);
}

describe('snapping', () => {
  it('starts at the nearest point of an edge', () => {
    expect(measureAlongBlock('foot', {}, { from: '20,-15' })).toBe(60);
  });

  it('skips a nearer path that is not connected', () => {
    const ways = [buildStreet('0,0 100,0'), buildStreet('100,0 200,0'), buildStreet('0,30 10,30')];

    expect(findTestRoute({ ways }, 'foot', '0,30', '200,0').distanceM).toBeCloseTo(200, 0);
  });

  it('finds no route from a point far from every street', () => {
    expect(findTestRoute({ ways: [buildStreet('0,0 100,0')] }, 'foot', '0,900', '100,0')).toBeNull();
  });

  it('finds no route in an empty graph', () => {
    expect(findTestRoute({}, 'car', '0,0', '100,0')).toBeNull();
  });

  it('finds no route between two islands', () => {
    const ways = [buildStreet('0,0 100,0'), buildStreet('0,900 100,900')];

    expect(findTestRoute({ ways }, 'foot', '0,0', '0,900')).toBeNull();
  });
});

describe('one-way streets', () => {
  const westward = { from: '80,0', to: '20,0' };

  it('drives along the permitted direction', () => {
    expect(measureAlongBlock('car', { oneway: 'yes' })).toBe(60);
  });

  it('drives around the block instead of against the direction', () => {
    expect(measureAlongBlock('car', { oneway: 'yes' }, westward)).toBe(340);
  });

  it('reverses the direction for oneway=-1', () => {
    expect(measureAlongBlock('car', { oneway: '-1' })).toBe(340);
  });

  it('treats a roundabout as one-way', () => {
    expect(measureAlongBlock('car', { junction: 'roundabout' }, westward)).toBe(340);
  });

  it('walks against the direction', () => {
    expect(measureAlongBlock('foot', { oneway: 'yes' }, westward)).toBe(60);
  });
});

describe('access rules', () => {
  it.each([
    ['car', { highway: 'footway' }, 300],
    ['car', { access: 'private' }, 300],
    ['car', { access: 'no', motor_vehicle: 'yes' }, 100],
    ['car', { maxspeed: '5' }, 300],
    ['foot', { highway: 'motorway' }, 300],
    ['foot', { foot: 'no' }, 300],
    ['foot', { access: 'private', foot: 'yes' }, 100],
  ])('routes %s past a street with %j in %i m', (profile, tags, expectedM) => {
    expect(measureAlongBlock(profile, tags, { from: '0,0', to: '100,0' })).toBe(expectedM);
  });

  it.each([
    ['car', 340],
    ['foot', 60],
  ])('routes %s past a bollard in %i m', (profile, expectedM) => {
    expect(measureAlongBlock(profile, {}, { points: [buildPoint('50,0', { barrier: 'bollard' })] })).toBe(
      expectedM,
    );
  });
});

describe('turn restrictions', () => {
  const west = buildStreet('-100,0 0,0', { name: 'West' });
  const south = buildStreet('0,-100 0,0', { name: 'South' });
  const north = buildStreet('0,0 0,100', { name: 'North' });
  const loop = buildStreet('0,0 100,0 100,100 0,100', { name: 'Loop' });
  const exit = buildStreet('0,100 -100,100', { name: 'Exit' });

  function listStreetNames(tags, restrictedWays, { profile = 'car', from = '-50,0', to = '-50,100' } = {}) {
    const viaPosition = restrictedWays.length === 2 ? north.positions[0] : null;
    const restrictions = [{ tags, wayIds: restrictedWays.map(({ id }) => id), viaPosition }];
    const route = findTestRoute({ ways: [west, south, north, loop, exit], restrictions }, profile, from, to);
    return route.steps.flatMap(({ streetName }) => streetName ?? []).join(' ');
  }

  it('avoids a forbidden turn', () => {
    expect(listStreetNames({ restriction: 'no_left_turn' }, [west, north])).toBe('West Loop Exit');
  });

  it('takes the only permitted turn', () => {
    expect(listStreetNames({ restriction: 'only_straight_on' }, [west, loop])).toBe('West Loop Exit');
  });

  it('avoids a forbidden sequence through a via way', () => {
    expect(listStreetNames({ restriction: 'no_u_turn' }, [west, north, exit])).toBe('West Loop Exit');
  });

  it('uses the via way when arriving from another street', () => {
    expect(listStreetNames({ restriction: 'no_u_turn' }, [west, north, exit], { from: '0,-50' })).toBe(
      'South North Exit',
    );
  });

  it('obeys the restriction on the last edge of the route', () => {
    expect(listStreetNames({ restriction: 'no_left_turn' }, [west, north], { to: '0,50' })).toBe(
      'West Loop North',
    );
  });

  it('ignores a restriction that excepts cars', () => {
    expect(listStreetNames({ restriction: 'no_left_turn', except: 'motorcar' }, [west, north])).toBe(
      'West North Exit',
    );
  });

  it('ignores restrictions on foot', () => {
    expect(listStreetNames({ restriction: 'no_left_turn' }, [west, north], { profile: 'foot' })).toBe(
      'West North Exit',
    );
  });
});

describe('steps', () => {
  const ways = [
    buildStreet('0,0 100,0', { name: 'Kaiserstraße' }),
    buildStreet('100,0 100,-200', { name: '銀座通り' }),
  ];
  const route = findTestRoute({ ways }, 'foot', '0,0', '100,-200');

  it('describes a turn with its street', () => {
    expect(route.steps[1]).toMatchObject({
      maneuver: 'right',
      streetName: '銀座通り',
      offsetM: expect.closeTo(100, 0),
    });
  });

  it('counts the exits of a roundabout', () => {
    const ring = buildStreet('0,-20 20,0 0,20 -20,0 0,-20', { junction: 'roundabout' });
    const arms = ['0,-100 0,-20', '20,0 100,0', '0,20 0,100'].map((offsets) => buildStreet(offsets));

    const { steps } = findTestRoute({ ways: [ring, ...arms] }, 'car', '0,-90', '0,90');

    expect(steps[1]).toMatchObject({ maneuver: 'roundabout', exitNumber: 2 });
  });

  it('drops the steps that the traveller has passed', () => {
    const { remainingSteps } = getRouteProgress(route, getCoordinates('100,-50'));

    expect(remainingSteps).toMatchObject([{ maneuver: 'arrive', offsetM: expect.closeTo(150, 0) }]);
  });
});

it('finds the city-block distance between any two junctions of a grid', () => {
  const offsets = range(0, 1200, 100);
  const ways = offsets.flatMap((fixed) => [
    buildStreet(offsets.map((offset) => `${fixed},${offset}`).join(' ')),
    buildStreet(offsets.map((offset) => `${offset},${fixed}`).join(' ')),
  ]);
  const graph = buildGraph(buildExtract({ ways }), 'foot');
  const junction = fc.tuple(fc.constantFrom(...offsets), fc.constantFrom(...offsets));

  fc.assert(
    fc.property(junction, junction, (from, to) => {
      const route = findRoute(graph, {
        profile: 'foot',
        from: getCoordinates(from.join()),
        to: getCoordinates(to.join()),
      });
      expect(route.distanceM).toBeCloseTo(Math.abs(from[0] - to[0]) + Math.abs(from[1] - to[1]), 0);
    }),
    { seed: 7 },
  );
});

it('refuses a file of another format', () => {
  expect(() => decodeGraph(new TextEncoder().encode('<html>'))).toThrow(/formatId/);
});
