export * from './map-style';
