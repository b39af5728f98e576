export * from './airport-map';
export * from './country-locales';
export * from './gates';
export * from './map-pack';
export * from './offline-area';
export * from './place';
export * from './trip-locations';
