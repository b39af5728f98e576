import * as v from 'valibot';
import { InstantSchema } from '../time';

export const FEED_NAMES = ['gdacs', 'fcdo', 'cdc', 'nws', 'meteoalarm'] as const;
export type FeedName = (typeof FEED_NAMES)[number];

export const FeedStatusSchema = v.object({
  name: v.picklist(FEED_NAMES),
  state: v.picklist(['working', 'failing', 'unconfigured']),
  lastSuccessAt: v.nullable(InstantSchema),
});
export type FeedStatus = v.InferOutput<typeof FeedStatusSchema>;
