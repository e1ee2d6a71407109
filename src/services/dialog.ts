export type ConfirmationRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
};

export interface Dialog {
  /** Asks before a destructive action. Resolves to false if dismissed. */
  confirm(request: ConfirmationRequest): Promise<boolean>;
}
