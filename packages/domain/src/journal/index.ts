export * from './journal-entry';
export * from './nearby-city';
