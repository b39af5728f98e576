import type { Config } from '../config';
import type { SafetyProviders } from '../ports/safety-providers';

export const createSafetyProviders: (config: Config) => SafetyProviders = () => ({});
