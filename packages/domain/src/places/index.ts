export * from './distance';
export * from './schemas';
