export { deleteAirportPack, downloadAirportPack, readAirportMap } from './airport-packs';
export {
  cancelAreaDownload,
  deleteAreas,
  downloadArea,
  type AreaRequest,
  useDownloadedFraction,
} from './area-downloads';
export { type MapStorage, readMapStorage, type StoredAirportPack, useMapStorage } from './map-storage';
export {
  findOfflineRoute,
  findRegionRoutes,
  loadPlaceIndex,
  type RoutesByProfile,
  selectProfile,
} from './offline-routes';
export { getPackFilePath } from './pack-files';
export { fetchRegionStatus, getPollInterval } from './pack-status';
export { downloadTripAreas, freeTripMaps, getTripMaps, type TripMaps } from './trip-maps';
