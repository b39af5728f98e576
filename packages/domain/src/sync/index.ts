export * from './protocol';
export * from './synced-tables';
