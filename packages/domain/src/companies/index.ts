export * from './membership';
export * from './pagination';
export * from './single-sign-on';
