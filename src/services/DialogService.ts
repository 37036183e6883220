export interface MessageRequest {
  title: string;
  message: string;
  closeLabel: string;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface MenuRequest {
  title?: string;
  message?: string;
  items: readonly { label: string; isDestructive?: boolean }[];
  cancelLabel: string;
}

export interface DialogService {
  showMessage: (request: MessageRequest) => Promise<void>;
  /** Resolves to false when the user cancels or dismisses the dialog. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  /**
   * Resolves to the index of the chosen item, or null when cancelled. The property is null on a platform without a
   * system action menu, where the app shows its own bottom sheet.
   */
  showSystemMenu: ((request: MenuRequest) => Promise<number | null>) | null;
}
