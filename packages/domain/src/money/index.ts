export * from './amounts';
export * from './parse-amount';
export * from './schemas';
