/** Receives every unexpected error that the app handles. */
export function reportError(error: unknown): void {
  console.error(error);
}
