export { BaseMap, type MapOverlay } from './base-map';
