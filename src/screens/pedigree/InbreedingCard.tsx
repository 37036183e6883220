import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/layout/Card';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { describeCompleteness, formatInbreeding } from '@/i18n/pedigreeLabels';
import { type InbreedingResult, isResultComplete } from '@/models/pedigree/pedigree';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

interface InbreedingCardProps {
  label: string;
  result: InbreedingResult;
  /** Portraits on either side of the figure. A compact layout stacks them above it. */
  leading: ReactNode;
  trailing?: ReactNode;
}

export function InbreedingCard({ label, result, leading, trailing }: InbreedingCardProps): ReactElement {
  const localization = useLocalization();
  const { isCompact } = useTheme();
  const value = formatInbreeding(localization, result);
  const figure = (
    <View accessible aria-label={`${label}: ${value}`} style={!isCompact && styles.figure}>
      <AppText variant={isResultComplete(result) ? 'hero' : 'heading'} align="center">
        {value}
      </AppText>
      <AppText variant="caption" color="secondaryText" align="center">
        {label}
      </AppText>
    </View>
  );
  return (
    <Card>
      <View style={isCompact ? styles.column : styles.row}>
        {leading}
        {!isCompact && figure}
        {trailing}
      </View>
      {isCompact && figure}
      <AppText variant="detail" color="secondaryText" align="center">
        {describeCompleteness(localization, result)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  column: { gap: SPACING.sm },
  figure: { flex: 1.4 },
});
