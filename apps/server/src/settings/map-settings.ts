import * as v from 'valibot';

export const MAP_SETTINGS = { TILE_ARCHIVE: v.optional(v.string()) };
