import type { ComponentType } from 'react';

export interface DatePickerRequest {
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate?: Date;
}

export interface InlineDatePickerProps extends DatePickerRequest {
  locale: string;
  onChange: (value: Date) => void;
}

/** Android's picker is a system dialog. The iOS picker is a view, which the app presents in a bottom sheet. */
export type DatePicker =
  | { presentation: 'dialog'; openDialog: (request: DatePickerRequest) => Promise<Date | null> }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlineDatePickerProps> };
