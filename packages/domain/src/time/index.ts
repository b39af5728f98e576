export * from './calendar-date';
export * from './duration';
export * from './schemas';
export * from './zoned-time';
