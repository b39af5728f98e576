export const TRAVEL_DAY_SETTINGS = {};
