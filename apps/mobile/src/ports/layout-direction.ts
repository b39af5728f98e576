export interface LayoutDirection {
  /** Restarts the app if the platform cannot change direction while it runs. */
  applyDirection(direction: 'ltr' | 'rtl'): Promise<void>;
}
