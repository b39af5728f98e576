export { buildPlaceIndex } from './build-index';
export { geocodeLocation } from './geocode';
export { decodePlaceIndex, type PlaceIndex } from './index-format';
export { rankPlaces, searchPlaceIndex } from './search';
