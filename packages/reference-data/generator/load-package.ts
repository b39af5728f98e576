import { createRequire } from 'node:module';

/** Loads a JSON file or an untyped CommonJS module from an installed data package. */
export const loadPackage: <TData>(specifier: string) => TData = createRequire(import.meta.url);
