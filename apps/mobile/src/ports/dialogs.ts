export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}
