export * from './bounds';
export * from './map-assets';
export * from './map-style';
export * from './palettes';
export * from './place-kinds';
