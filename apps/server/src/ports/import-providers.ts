export type ImportProviders = object;
