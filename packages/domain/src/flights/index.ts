export * from './barcode';
export * from './check-in';
export * from './flight';
export * from './flight-changes';
export * from './flight-status';
export * from './polling';
