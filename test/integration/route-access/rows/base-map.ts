import { PUBLIC } from '../access-levels';

export default [
  ['GET /map/styles/:scheme', 'map/styles/dark'],
  ['GET /map/tiles/:z/:x/:y', 'map/tiles/0/0/0'],
  ['GET /map/status', 'map/status'],
  ['GET /map/glyphs/:fontName/:fileName', 'map/glyphs/noto-sans/0-255.pbf'],
  ['GET /map/sprites/:fileName', 'map/sprites/icons.json'],
  ['GET /map/assets', 'map/assets'],
  ['GET /map/assets/archive', 'map/assets/archive'],
].map(([route, path]) => ({ route, expected: PUBLIC, buildRequest: () => ({ path }) }));
