export type SafetyProviders = object;
