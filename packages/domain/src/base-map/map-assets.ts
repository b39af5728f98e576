import * as v from 'valibot';
import { Sha256Schema } from '../attachments';

/** The only font stack. Its name has no space, because it is part of `file://` URLs. */
export const MAP_FONT_NAME = 'noto-sans';

/** Increase it when the glyphs or sprites change, so that phones download them again. */
export const MAP_ASSETS_VERSION = 1;

export const MapFileSchema = v.object({
  sha256: Sha256Schema,
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(0)),
});
export type MapFile = v.InferOutput<typeof MapFileSchema>;

/** The style's `glyphs` and `sprite`. The backend and a phone's directory have the same layout under `assetsUrl`. */
export function getAssetUrls(assetsUrl: string): { glyphs: string; sprite: string } {
  return { glyphs: `${assetsUrl}/glyphs/{fontstack}/{range}.pbf`, sprite: `${assetsUrl}/sprites/icons` };
}
