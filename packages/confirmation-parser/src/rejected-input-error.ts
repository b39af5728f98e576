import type { ImportFailureReason } from '@business-travel/domain/imports';

/** The input exceeds a limit, or is corrupt or encrypted. */
export class RejectedInputError extends Error {
  readonly reason: ImportFailureReason;

  constructor(reason: ImportFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'RejectedInputError';
    this.reason = reason;
  }
}

export function assertWithinLimit(
  reason: ImportFailureReason,
  name: string,
  value: number,
  limit: number,
): void {
  if (value > limit) throw new RejectedInputError(reason, `${name} (${value}) must be at most ${limit}`);
}
