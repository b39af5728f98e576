export * from './changes';
export * from './date-order';
export * from './match-segments';
export * from './match-trip';
export * from './parsed-import';
export * from './proposals';
