import * as v from 'valibot';

/** The body of every 4xx and 5xx response. `code` is for programs; `message` is for developers. */
export const ErrorResponseSchema = v.object({
  error: v.object({ code: v.string(), message: v.string() }),
});
export type ErrorResponse = v.InferOutput<typeof ErrorResponseSchema>;

/** Present on every response, so that a client can tell the backend from a captive portal or a proxy's error page. */
export const BACKEND_HEADER_NAME = 'Business-Travel-Api';

export const MAX_CRASH_FRAME_COUNT = 30;
const ShortTextSchema = v.pipe(v.string(), v.maxLength(60));

/** Each frame is a `line:column` position, which the source map of `appVersion` resolves. */
export const CrashReportSchema = v.object({
  appVersion: ShortTextSchema,
  platform: ShortTextSchema,
  errorName: ShortTextSchema,
  frames: v.pipe(v.array(ShortTextSchema), v.maxLength(MAX_CRASH_FRAME_COUNT)),
});
export type CrashReport = v.InferOutput<typeof CrashReportSchema>;

/** The only error code that ends a session on the phone. */
export const INVALID_SESSION_CODE = 'invalid_session';
