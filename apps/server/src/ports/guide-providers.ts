export type GuideProviders = object;
