import { PUBLIC } from '../access-levels';

export default [
  { route: 'GET /map/tiles/:z/:x/:y', expected: PUBLIC, buildRequest: () => ({ path: 'map/tiles/0/0/0' }) },
  {
    route: 'GET /map/glyphs/:fontName/:range',
    expected: PUBLIC,
    buildRequest: () => ({ path: 'map/glyphs/Noto Sans Regular/0-255' }),
  },
];
