export type TravelDayProviders = object;
