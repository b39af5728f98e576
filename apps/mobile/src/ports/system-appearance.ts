export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface SystemAppearance {
  /** Sets the colours of the views that the system draws for the app: dialogs, pickers and the keyboard. */
  applyAppearance(appearance: Appearance): void;
}
