import { findAirport } from '@business-travel/reference-data/airports';
import { buildGlobeGeometry } from './globe-geometry';

describe('buildGlobeGeometry', () => {
  const viewport = { width: 390, height: 240, insets: { top: 40, bottom: 40, horizontal: 40 } };

  it('draws Sydney to Los Angeles as one arc', () => {
    const { routePaths } = buildGlobeGeometry(
      [{ from: findAirport('SYD'), to: findAirport('LAX') }],
      [],
      viewport,
    );

    expect(routePaths[0].match(/M/g)).toHaveLength(1);
  });

  it('centres a single marker', () => {
    const { markerPath } = buildGlobeGeometry([], [findAirport('HND')], viewport);

    expect(markerPath).toMatch(/^M195,120/);
  });
});
