import { expectStatuses, PUBLIC } from '../access-levels';

export default [
  {
    route: 'GET /map/tiles/:z/:x/:y',
    expected: expectStatuses(503, 503),
    buildRequest: () => ({ path: 'map/tiles/0/0/0' }),
  },
  {
    route: 'GET /map/glyphs/:fontName/:range',
    expected: PUBLIC,
    buildRequest: () => ({ path: 'map/glyphs/Noto Sans Regular/0-255' }),
  },
];
