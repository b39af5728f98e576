import type { ServerFeature } from '../../feature';
import { buildAirportJob } from './airport-packs';
import { prepareTripMapsJob, tripMapListeners } from './prepare-trip-maps';
import { buildRegionJob } from './region-packs';
import { packRetentionJob } from './retention';
import { mapRoutes } from './routes';

export { importAdditions } from './import-additions';
export { importAirport, importRegion } from './import-packs';
export { parseOsmDocument } from './osm/parse-document';
export { saveListedPlaces } from './place-search';

export const mapsFeature: ServerFeature = {
  routes: mapRoutes,
  jobs: [buildRegionJob, buildAirportJob, prepareTripMapsJob, packRetentionJob],
  pushListeners: tripMapListeners,
};
