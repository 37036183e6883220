import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type BreedingRates, type Rate, RATE_NAMES } from '@/models/season/statistics';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

function RateFigure({ label, rate }: { label: string; rate: Rate }): ReactElement {
  const { successCount, decidedCount, pendingCount } = rate;
  const { t } = useLocalization();
  const { colors, isCompact } = useTheme();
  const hasResult = decidedCount > 0;
  // Twins can take the live foals above the number of mares.
  const percent = hasResult ? Math.min(100, (100 * successCount) / decidedCount) : 0;
  return (
    <View accessible style={[styles.figure, isCompact && styles.stackedFigure]}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="heading" color={hasResult ? 'text' : 'secondaryText'}>
        {hasResult ? t('season:statistics.rate', { successCount, decidedCount }) : t('season:statistics.noResult')}
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
      {pendingCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t('season:statistics.pending', { count: pendingCount })}
        </AppText>
      )}
    </View>
  );
}

interface RatesCardProps {
  title: string;
  caption?: string;
  rates: BreedingRates;
  isRaised?: boolean;
  onPress?: () => void;
}

export function RatesCard({ title, caption, rates, ...cardProps }: RatesCardProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Card {...cardProps}>
      <Row justify="space-between" gap="xs">
        <AppText variant="subheading">{title}</AppText>
        <View style={styles.caption}>
          <AppText variant="label" color="secondaryText">
            {caption}
          </AppText>
          {cardProps.onPress && <Icon name="chevron-right" size={20} color="secondaryText" />}
        </View>
      </Row>
      <Row gap="lg">
        {RATE_NAMES.map((name) => (
          <RateFigure key={name} label={t(`season:statistics.${name}`)} rate={rates[name]} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: '40%', alignSelf: 'flex-start', gap: 3 },
  stackedFigure: { flexBasis: '100%' },
  bar: { height: 6, borderRadius: RADIUS.pill },
  caption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
