import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerRequest, InlineDatePickerProps } from '@/services/DatePicker';

function openAndroidPicker(mode: 'date' | 'time', value: Date, maximumDate?: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, pickedValue) => resolve(pickedValue),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined mode, so `datetime` asks for the date and then for the time. */
async function openAndroidDialog({ mode, value, maximumDate }: DatePickerRequest): Promise<Date | null> {
  const pickedDate = await openAndroidPicker('date', value, maximumDate);
  return pickedDate && mode === 'datetime' ? openAndroidPicker('time', pickedDate) : pickedDate;
}

/** Only the spinner follows `locale` reliably. */
function IosDatePicker({ onChange, ...pickerProps }: InlineDatePickerProps): ReactElement {
  return <DateTimePicker {...pickerProps} display="spinner" onValueChange={(_event, value) => onChange(value)} />;
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', InlinePicker: IosDatePicker }
    : { presentation: 'dialog', openDialog: openAndroidDialog };
