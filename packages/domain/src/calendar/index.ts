import * as v from 'valibot';

export { buildCalendar, getSegmentSummary } from './calendar';

export const CalendarFeedTokenSchema = v.pipe(v.string(), v.regex(/^[\w-]{43}$/));

/** `path` is relative to the backend's address, and null while the feed is off. */
export const CalendarFeedSchema = v.object({ path: v.nullable(v.string()) });
export type CalendarFeed = v.InferOutput<typeof CalendarFeedSchema>;
