export const GUIDE_SETTINGS = {};
