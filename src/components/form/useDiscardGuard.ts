import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useLocalization } from '@/i18n/LocalizationProvider';

import { useDialogs } from '../overlays/useDialogs';

/** Asks before the screen is left while `hasChanges`. Returns a function that turns the question off, after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabledRef.current) return navigation.dispatch(data.action);
    void requestConfirmation({
      title: t('common:form.discardTitle'),
      message: t('common:form.discardMessage'),
      confirmLabel: t('common:form.discard'),
      cancelLabel: t('common:form.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isDisabledRef.current = true;
  };
}
