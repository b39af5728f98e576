export const errorListeners = new Set<(error: unknown) => void>();

/** Receives every unexpected error that the app handles. */
export function reportError(error: unknown): void {
  console.error(error);
  for (const listener of errorListeners) listener(error);
}
