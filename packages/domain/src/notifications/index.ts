import * as v from 'valibot';
import { ALERT_SEVERITIES } from '../alerts';
import { IdSchema } from '../records';

/** The data of a push message or local notification. It decides which screen a tap opens. */
export const NotificationPayloadSchema = v.variant('type', [
  v.object({ type: v.literal('flight'), segmentId: IdSchema, title: v.string(), body: v.string() }),
  v.object({ type: v.literal('alert'), alertId: IdSchema, severity: v.picklist(ALERT_SEVERITIES) }),
  v.object({ type: v.literal('route'), path: v.pipe(v.string(), v.regex(/^\/[\w-][\w/?=&-]*$/)) }),
]);
export type NotificationPayload = v.InferOutput<typeof NotificationPayloadSchema>;

/** Android notification channels. */
export const NOTIFICATION_CHANNELS = ['flights', 'safety', 'general'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export const NotificationContentSchema = v.object({
  title: v.string(),
  body: v.string(),
  data: NotificationPayloadSchema,
  channelId: v.picklist(NOTIFICATION_CHANNELS),
  /** Selects the action buttons that the app registered under this id. */
  categoryId: v.optional(v.string()),
  /** A newer notification replaces an older one with the same id. */
  collapseId: v.optional(v.string()),
});
export type NotificationContent = v.InferOutput<typeof NotificationContentSchema>;

export const PushTokenRequestSchema = v.object({
  token: v.pipe(v.string(), v.regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/)),
});
