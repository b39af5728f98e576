export const SAFETY_SETTINGS = {};
