import type { MenuItem } from '@/components/overlays/MenuProvider';
import { useContactOpener } from '@/components/overlays/useContactOpener';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { findMailAddress, findPhoneNumber } from '@/models/contact';

/** Returns a call action and a mail action, each only if the free text `contact` holds what it needs. */
export function useContactItems(name: string, contact: string | null): MenuItem[] {
  const { t } = useLocalization();
  const { callPhone, writeMail } = useContactOpener();
  const phoneNumber = findPhoneNumber(contact ?? '');
  const mailAddress = findMailAddress(contact ?? '');
  const items: MenuItem[] = [];
  if (phoneNumber) {
    items.push({
      icon: 'phone-outline',
      label: t('sales:waitingList.call', { name }),
      onPress: () => callPhone(phoneNumber),
    });
  }
  if (mailAddress) {
    items.push({
      icon: 'email-outline',
      label: t('sales:waitingList.mail', { name }),
      onPress: () => writeMail(mailAddress),
    });
  }
  return items;
}
