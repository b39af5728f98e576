import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** An error that a route handler reports to the client. `code` is snake_case. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}
