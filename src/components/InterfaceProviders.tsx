import { StatusBar } from 'expo-status-bar';
import type { i18n as I18n } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LocalizationProvider } from '@/i18n/LocalizationProvider';
import type { TextSize } from '@/models/settings/settings';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { DatePickerProvider } from './overlays/DatePickerProvider';
import { MenuProvider } from './overlays/MenuProvider';
import { ToastProvider } from './overlays/ToastProvider';

interface InterfaceProvidersProps {
  i18n: I18n;
  textSize: TextSize;
  children: ReactNode;
}

/** Everything that the design system needs. None of it depends on the database. */
export function InterfaceProviders({ i18n, textSize, children }: InterfaceProvidersProps): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <LocalizationProvider>
        <ThemeProvider textSize={textSize}>
          <StatusBar style="auto" />
          <ToastProvider>
            <MenuProvider>
              <DatePickerProvider>{children}</DatePickerProvider>
            </MenuProvider>
          </ToastProvider>
        </ThemeProvider>
      </LocalizationProvider>
    </I18nextProvider>
  );
}
