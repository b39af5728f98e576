export * from './edge-grid';
export * from './graph-format';
