import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { Row } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { getFirstDate, type IsoMonth, listMonthsOfYear } from '@/models/calendar/month';
import { getYear } from '@/models/dates';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

interface MonthPickerSheetProps {
  value: IsoMonth;
  onChange: (month: IsoMonth) => void;
  onClose: () => void;
}

export function MonthPickerSheet({ value, onChange, onClose }: MonthPickerSheetProps): ReactElement {
  const { t, formatDateFields } = useLocalization();
  const { isCompact } = useTheme();
  const [year, setYear] = useState(getYear(value));
  return (
    <Sheet title={t('calendar:month.choose')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row justify="center" gap="xl">
          <IconButton
            isTonal
            icon="chevron-left"
            label={t('calendar:month.previousYear')}
            onPress={() => setYear(year - 1)}
          />
          <AppText variant="title">{year}</AppText>
          <IconButton
            isTonal
            icon="chevron-right"
            label={t('calendar:month.nextYear')}
            onPress={() => setYear(year + 1)}
          />
        </Row>
        <View style={styles.months}>
          {listMonthsOfYear(year).map((month) => (
            <View key={month} style={[styles.month, isCompact && styles.compactMonth]}>
              <Chip
                role="radio"
                label={formatDateFields(getFirstDate(month), { month: 'short' })}
                isSelected={month === value}
                onPress={() => {
                  onClose();
                  onChange(month);
                }}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '25%', padding: SPACING.xs },
  compactMonth: { width: '33.3%' },
});
