import type { Config } from '../config';
import type { ImportProviders } from '../ports/import-providers';

export const createImportProviders: (config: Config) => ImportProviders = () => ({});
