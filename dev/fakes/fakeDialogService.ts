import type { DialogService } from '@/services/DialogService';

export interface OpenDialog {
  title: string;
  message: string;
  /** The handler of each button, by label. */
  buttons: Record<string, () => void>;
}

export interface FakeDialogService extends DialogService {
  openDialog: OpenDialog | null;
}

export function createFakeDialogService(): FakeDialogService {
  function showDialog(title: string, message: string, labels: string[]): Promise<string> {
    return new Promise((resolve) => {
      const createHandler = (label: string) => (): void => {
        service.openDialog = null;
        resolve(label);
      };
      service.openDialog = {
        title,
        message,
        buttons: Object.fromEntries(labels.map((label) => [label, createHandler(label)])),
      };
    });
  }

  const service: FakeDialogService = {
    openDialog: null,
    showMessage: async ({ title, message, closeLabel }) => void (await showDialog(title, message, [closeLabel])),
    requestConfirmation: async ({ title, message, confirmLabel, cancelLabel }) =>
      (await showDialog(title, message, [cancelLabel, confirmLabel])) === confirmLabel,
    showSystemMenu: null,
  };
  return service;
}
