import * as v from 'valibot';
import { HttpUrlSettingSchema } from '../config-schemas';

export const MAP_SETTINGS = {
  TILE_ARCHIVE: v.optional(v.string()),
  OVERPASS_URL: v.optional(HttpUrlSettingSchema),
};
