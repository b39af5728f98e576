export * from './lines';
export * from './points';
export * from './polygons';
