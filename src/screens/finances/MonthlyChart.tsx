import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/AppText';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatMoney } from '@/i18n/moneyLabels';
import { calculateChartScale } from '@/models/chartScale';
import { addCalendarMonths } from '@/models/dates';
import { convertToMajorUnits } from '@/models/finances/money';
import { listChartMonths } from '@/models/finances/previousYear';
import type { CurrencyTotals } from '@/models/finances/totals';
import { TRANSACTION_TYPES, type TransactionType } from '@/models/finances/transaction';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING, TEXT_VARIANTS } from '@/theme/tokens';

const PLOT_HEIGHT = 96;
/** gifted-charts draws `maxValue` this far below its own top edge. */
const LIBRARY_TOP_PADDING = 10;
/** The share of a month's width that each of its two bars takes. */
const BAR_WIDTH_RATIO = 0.36;
const BAR_GAP = 1;
/** Keeps a small amount visible beside a foal sale. */
const MIN_BAR_HEIGHT = 2;
const MIN_AXIS_SPAN = 10;
const COMPACT_MONTH_INDEXES = [0, 4, 8];
/** The alpha channel, in hexadecimal, of a bar of the previous year. */
const PREVIOUS_YEAR_ALPHA = '59';

export function getTypeColor(colors: Palette, type: TransactionType): string {
  return type === 'income' ? colors.primary : colors.ochre;
}

function formatMonth({ formatDateFields }: Localization, index: number, month: 'narrow' | 'short' | 'long'): string {
  return formatDateFields(addCalendarMonths('2000-01-01', index), { month });
}

function describeMonths(localization: Localization, { months, currency }: CurrencyTotals): string {
  const sentences = months.flatMap(({ income, expense }, index) => {
    if (income === 0 && expense === 0) return [];
    return localization.t('finances:totals.chartMonth', {
      month: formatMonth(localization, index, 'long'),
      income: formatMoney(localization, income, currency),
      expense: formatMoney(localization, expense, currency),
    });
  });
  return sentences.join(' ');
}

interface MonthlyChartProps {
  totals: CurrencyTotals;
  /** The previous year in the same currency. It fills the months that `totals` has not reached. */
  previousTotals?: CurrencyTotals;
}

/** Draws each month's income on the left and its expenses on the right. */
export function MonthlyChart({ totals, previousTotals }: MonthlyChartProps): ReactElement {
  const localization = useLocalization();
  const { colors, isCompact, textScale } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);

  const months = listChartMonths(totals, previousTotals, localization.today);
  const bars = months.flatMap((month) =>
    TRANSACTION_TYPES.map((type) => ({
      type,
      value: convertToMajorUnits(month[type], totals.currency),
      color: getTypeColor(colors, type) + (month.isPreviousYear ? PREVIOUS_YEAR_ALPHA : ''),
    })),
  );
  const scale = calculateChartScale([0, ...bars.map((bar) => bar.value)], MIN_AXIS_SPAN);
  const plotHeight = PLOT_HEIGHT * textScale;
  const labelHeight = TEXT_VARIANTS.caption.lineHeight * textScale;
  const monthWidth = plotWidth / months.length;
  const barWidth = monthWidth * BAR_WIDTH_RATIO;
  const monthGap = monthWidth - 2 * barWidth - BAR_GAP;
  const barData = bars.map(({ type, value, color }) => ({
    value: value === 0 ? 0 : Math.max(value, (scale.max * MIN_BAR_HEIGHT) / plotHeight),
    frontColor: color,
    spacing: type === 'income' ? BAR_GAP : monthGap,
  }));
  const labelledMonthIndexes = isCompact ? COMPACT_MONTH_INDEXES : [...months.keys()];

  return (
    <View accessible role="img" aria-label={describeMonths(localization, totals)} style={styles.chart}>
      <View style={[styles.ticks, styles.valueAxis, { height: plotHeight + labelHeight }]}>
        {scale.ticks.map((tick) => (
          <AppText key={tick} variant="caption" color="secondaryText">
            {localization.formatNumber(tick)}
          </AppText>
        ))}
      </View>
      <View style={styles.cell} onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
        <View style={[styles.ticks, { height: plotHeight + 1, marginTop: labelHeight / 2 }]}>
          {scale.ticks.map((tick) => (
            <View key={tick} style={[styles.gridLine, { backgroundColor: colors.divider }]} />
          ))}
          {plotWidth > 0 && (
            <View style={styles.bars}>
              <BarChart
                data={barData}
                width={plotWidth}
                height={plotHeight}
                maxValue={scale.max}
                noOfSections={scale.ticks.length - 1}
                barWidth={barWidth}
                barBorderTopLeftRadius={3}
                barBorderTopRightRadius={3}
                initialSpacing={monthGap / 2}
                endSpacing={0}
                yAxisExtraHeight={LIBRARY_TOP_PADDING}
                yAxisLabelWidth={0}
                yAxisThickness={0}
                xAxisThickness={0}
                hideAxesAndRules
                disablePress
                disableScroll
              />
            </View>
          )}
        </View>
        <View style={styles.monthAxis}>
          {labelledMonthIndexes.map((index) => (
            <AppText
              key={index}
              variant="caption"
              color="secondaryText"
              align={isCompact ? undefined : 'center'}
              style={styles.cell}
            >
              {formatMonth(localization, index, isCompact ? 'short' : 'narrow')}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  ticks: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  valueAxis: { alignItems: 'flex-end' },
  cell: { flex: 1, minWidth: 0 },
  gridLine: { height: 1 },
  bars: { position: 'absolute', top: -LIBRARY_TOP_PADDING, left: 0, right: 0, pointerEvents: 'none' },
  monthAxis: { flexDirection: 'row', marginTop: SPACING.xs },
});
