import type { Config } from '../config';
import type { GuideProviders } from '../ports/guide-providers';

export const createGuideProviders: (config: Config) => GuideProviders = () => ({});
