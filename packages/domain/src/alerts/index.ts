export * from './alert';
export * from './area';
export * from './feed-status';
