export * from './free-time';
export * from './guide';
export * from './itinerary';
export * from './schedule';
export * from './trip-guides';
