export * from './forecast';
export * from './weather';
