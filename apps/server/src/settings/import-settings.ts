export const IMPORT_SETTINGS = {};
