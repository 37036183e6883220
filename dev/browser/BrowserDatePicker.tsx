import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';

import { getLocalNoon } from '@/models/dates';
import type { InlineDatePickerProps } from '@/services/DatePicker';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING, TEXT_VARIANTS } from '@/theme/tokens';

export function BrowserDatePicker({ mode, value, maximumDate, onChange }: InlineDatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  return (
    <input
      data-testid="date-picker"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={lightFormat(value, pattern)}
      max={maximumDate && lightFormat(maximumDate, pattern)}
      onChange={({ target }) =>
        target.value && onChange(mode === 'date' ? getLocalNoon(target.value) : new Date(target.value))
      }
      style={{
        margin: SPACING.xl,
        padding: SPACING.lg,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: RADIUS.input,
        background: colors.raisedCard,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `20px ${TEXT_VARIANTS.body.fontFamily}`,
      }}
    />
  );
}
