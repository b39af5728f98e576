export * from './normalize';
export * from './schemas';
