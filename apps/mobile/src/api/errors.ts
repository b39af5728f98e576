/** The backend itself refused the request. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No response came from the backend: the network failed, the request timed out, or a captive portal answered. */
export class UnreachableError extends Error {}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}
