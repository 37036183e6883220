import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createRequiredContext } from '@/services/createRequiredContext';
import { useServices } from '@/services/Services';
import { useCurrentDate } from '@/services/useClock';

import { createLocalization, type Localization } from './localization';

const [LocalizationContext, useLocalization] = createRequiredContext<Localization>('LocalizationContext');
export { useLocalization };

export function LocalizationProvider({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  const { appInfo } = useServices();
  const today = useCurrentDate();
  const localization = useMemo(
    () => createLocalization(i18n, appInfo.getDeviceLocale(), today),
    [appInfo, i18n, today],
  );
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
