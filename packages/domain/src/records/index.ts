export * from './columns';
export * from './synced-table';
