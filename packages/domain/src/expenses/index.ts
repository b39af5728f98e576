export * from './booking-offers';
export * from './csv';
export * from './duplicates';
export * from './expense';
export * from './totals';
