import type { Config } from '../config';
import type { TravelDayProviders } from '../ports/travel-day-providers';

export const createTravelDayProviders: (config: Config) => TravelDayProviders = () => ({});
