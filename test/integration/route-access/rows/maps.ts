import { SIGNED_IN } from '../access-levels';

const SHA256 = 'a'.repeat(64);

export default [
  {
    route: 'GET /map/region',
    expected: SIGNED_IN,
    buildRequest: () => ({ path: 'map/region?lat=50&lng=8' }),
  },
  {
    route: 'GET /map/places',
    expected: SIGNED_IN,
    buildRequest: () => ({ path: 'map/places?q=co&lat=50&lng=8' }),
  },
  {
    route: 'GET /map/airports/:airport',
    expected: SIGNED_IN,
    buildRequest: () => ({ path: 'map/airports/FRA' }),
  },
  {
    route: 'GET /map/packs/:packId/:sha256',
    expected: SIGNED_IN,
    async buildRequest({ server }) {
      await server.adapters.blobStore.writeBlob(`map-packs/test/${SHA256}`, new Uint8Array(1));
      return { path: `map/packs/test/${SHA256}` };
    },
  },
];
