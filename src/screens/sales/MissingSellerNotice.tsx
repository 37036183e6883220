import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useStackNavigation } from '@/screens/routes';

/** Renders nothing once the stable profile names the stable or its owner. */
export function MissingSellerNotice(): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { stableName, ownerName } = useSettings();
  if (stableName !== null || ownerName !== null) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      message={t('sales:detail.missingSeller')}
      action={{ label: t('sales:detail.addSeller'), onPress: () => navigation.navigate('StableProfileEditor') }}
    />
  );
}
