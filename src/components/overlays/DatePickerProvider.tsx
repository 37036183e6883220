import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { getLocalDate, getLocalNoon, type Instant, type IsoDate, truncateToMinute } from '@/models/dates';
import { createRequiredContext } from '@/services/createRequiredContext';
import type { DatePickerRequest } from '@/services/DatePicker';
import { useServices } from '@/services/Services';

import { Button } from '../controls/Button';
import { BottomBar } from '../layout/BottomBar';
import { Sheet } from './Sheet';

interface PickOptions<Value> {
  title: string;
  initialValue: Value;
  allowsFuture?: boolean;
}

/** Both functions resolve to null when the user cancels. */
interface DatePickers {
  pickDate: (options: PickOptions<IsoDate>) => Promise<IsoDate | null>;
  pickDateTime: (options: PickOptions<Instant>) => Promise<Instant | null>;
}

interface OpenPicker {
  title: string;
  request: DatePickerRequest;
  resolve: (value: Date | null) => void;
}

const [DatePickerContext, useDatePickers] = createRequiredContext<DatePickers>('DatePickerContext');
export { useDatePickers };

export function DatePickerProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, locale } = useLocalization();
  const { datePicker, clock } = useServices();
  const [openPicker, setOpenPicker] = useState<OpenPicker | null>(null);

  const datePickers = useMemo((): DatePickers => {
    function requestValue(title: string, { mode, value, maximumDate }: DatePickerRequest): Promise<Date | null> {
      const request = { mode, maximumDate, value: maximumDate && value > maximumDate ? maximumDate : value };
      if (datePicker.presentation === 'dialog') return datePicker.openDialog(request);
      return new Promise((resolve) => setOpenPicker({ title, request, resolve }));
    }

    return {
      async pickDate({ title, initialValue, allowsFuture }) {
        const maximumDate = allowsFuture ? undefined : getLocalNoon(getLocalDate(clock.getNow()));
        const value = await requestValue(title, { mode: 'date', value: getLocalNoon(initialValue), maximumDate });
        return value && getLocalDate(value);
      },
      async pickDateTime({ title, initialValue, allowsFuture }) {
        const maximumDate = allowsFuture ? undefined : clock.getNow();
        const value = await requestValue(title, { mode: 'datetime', value: new Date(initialValue), maximumDate });
        return value && truncateToMinute(value.toISOString());
      },
    };
  }, [clock, datePicker]);

  function closePicker(value: Date | null): void {
    openPicker?.resolve(value);
    setOpenPicker(null);
  }

  return (
    <DatePickerContext value={datePickers}>
      {children}
      {openPicker && datePicker.presentation === 'inline' && (
        <Sheet title={openPicker.title} onClose={() => closePicker(null)}>
          <View style={styles.picker}>
            <datePicker.InlinePicker
              {...openPicker.request}
              locale={locale}
              onChange={(value) => setOpenPicker({ ...openPicker, request: { ...openPicker.request, value } })}
            />
          </View>
          <BottomBar>
            <Button isExpanded label={t('common:actions.ok')} onPress={() => closePicker(openPicker.request.value)} />
          </BottomBar>
        </Sheet>
      )}
    </DatePickerContext>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
