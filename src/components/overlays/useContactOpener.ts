import { useLocalization } from '@/i18n/LocalizationProvider';
import { findPhoneNumber } from '@/models/contact';
import { useServices } from '@/services/Services';

import { useDialogs } from './useDialogs';

interface ContactOpener {
  callPhone: (phoneText: string) => void;
  writeMail: (address: string) => void;
}

/** Opens the dialler or a mail draft. On a device without one, it shows the contact instead. */
export function useContactOpener(): ContactOpener {
  const { t } = useLocalization();
  const { linkOpener } = useServices();
  const { showMessage } = useDialogs();

  function openContact(url: string, contact: string): void {
    linkOpener.openUrl(url).catch(() => showMessage(t('common:errors.noAppForContact'), contact));
  }

  return {
    callPhone: (phoneText) =>
      openContact(`tel:${findPhoneNumber(phoneText) ?? encodeURIComponent(phoneText)}`, phoneText),
    writeMail: (address) => openContact(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`, address),
  };
}
