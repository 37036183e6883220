import { useMemo } from 'react';

import { translateError } from '@/i18n/errorMessages';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { DomainError } from '@/models/DomainError';
import type { ConfirmationRequest } from '@/services/DialogService';
import { useServices } from '@/services/Services';

interface Dialogs {
  showMessage: (title: string, message: string) => void;
  /** Shows the translated message of `error` under `title`, which defaults to "Nothing was saved". */
  showError: (error: unknown, title?: string) => void;
  requestConfirmation: (
    request: Omit<ConfirmationRequest, 'cancelLabel'> & { cancelLabel?: string },
  ) => Promise<boolean>;
}

export function useDialogs(): Dialogs {
  const { t } = useLocalization();
  const { dialogService, logger } = useServices();

  return useMemo((): Dialogs => {
    function showMessage(title: string, message: string): void {
      void dialogService.showMessage({ title, message, closeLabel: t('common:actions.ok') });
    }

    return {
      showMessage,
      showError(error, title = t('common:errors.notSavedTitle')) {
        if (!(error instanceof DomainError)) logger.logError('User action', error);
        showMessage(title, translateError(t, error));
      },
      requestConfirmation: (request) =>
        dialogService.requestConfirmation({ cancelLabel: t('common:actions.cancel'), ...request }),
    };
  }, [dialogService, logger, t]);
}
