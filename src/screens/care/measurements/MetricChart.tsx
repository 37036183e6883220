import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { BandPoint } from '@/components/charts/LinePlot';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { Row } from '@/components/layout/Stack';
import { formatMetricValue } from '@/i18n/careLabels';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Metric, MetricValue } from '@/models/care/measurement';
import { addCalendarDays, countDaysBetween, type IsoDate } from '@/models/dates';

const MIN_AXIS_SPANS: Record<Metric, number> = { weightKg: 40, heightCm: 8 };

interface MetricChartProps {
  metric: Metric;
  /** Oldest first. Nothing is rendered without a value. */
  values: readonly MetricValue[];
  /** Shown beside the latest value. */
  accessory?: ReactNode;
  /** Replaces the date axis. Times, those of `band` included, are days since `originDate`. */
  timeAxis?: { originDate: IsoDate; formatLabel: (dayCount: number) => string };
  band?: readonly BandPoint[];
}

/** The latest value of a metric above its chart. */
export function MetricChart({ metric, values, accessory, timeAxis, band }: MetricChartProps): ReactElement | null {
  const localization = useLocalization();
  const { t, formatDate, formatShortDate } = localization;
  const [first] = values;
  const last = values.at(-1);
  if (!first || !last) return null;

  const originDate = timeAxis?.originDate ?? first.date;
  const formatDateLabel = (dayCount: number): string =>
    formatShortDate(addCalendarDays(originDate, Math.round(dayCount)));
  const lastValue = formatMetricValue(localization, metric, last.value);
  return (
    <>
      <Row justify="space-between">
        <View style={styles.headline}>
          <AppText variant="detail" color="secondaryText">
            {joinFacts(t(`care:measurements.metrics.${metric}`), formatShortDate(last.date))}
          </AppText>
          <AppText variant="title">{lastValue}</AppText>
        </View>
        {accessory}
      </Row>
      <TimeSeriesChart
        points={values.map(({ date, value }) => ({ time: countDaysBetween(originDate, date), value }))}
        band={band}
        unit={t(`care:measurements.units.${metric}`)}
        minSpan={MIN_AXIS_SPANS[metric]}
        formatTimeLabel={timeAxis?.formatLabel ?? formatDateLabel}
        summary={t('care:measurements.chartSummary', {
          count: values.length,
          firstValue: formatMetricValue(localization, metric, first.value),
          firstDate: formatDate(first.date),
          lastValue,
          lastDate: formatDate(last.date),
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { maxWidth: '100%' },
});
