export interface BackgroundScheduler {
  /** Call once while the bundle loads, because the system can start the task without a React tree. */
  scheduleRefresh(refresh: () => Promise<void>): void;
}
