export * from './entry-requirements';
export * from './visa-rule';
