import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { calculateChartScale } from '@/models/chartScale';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING, TEXT_VARIANTS } from '@/theme/tokens';

import { AppText } from '../AppText';
import { type BandPoint, type ChartPoint, LinePlot, PLOT_HEIGHT } from './LinePlot';

interface TimeSeriesChartProps {
  /** At least one point, in ascending `time`. Show an `EmptySection` when there are none. */
  points: readonly ChartPoint[];
  /** A reference range drawn behind the line, in ascending `time`. */
  band?: readonly BandPoint[];
  unit: string;
  /** The smallest span of the value axis. */
  minSpan: number;
  formatTimeLabel: (time: number) => string;
  /** Describes the data for screen readers. */
  summary: string;
}

export function TimeSeriesChart(props: TimeSeriesChartProps): ReactElement {
  const { points, band = [], unit, minSpan, formatTimeLabel, summary } = props;
  const { formatNumber } = useLocalization();
  const { textScale, isCompact } = useTheme();
  const [plotWidth, setPlotWidth] = useState(useWindowDimensions().width / 2);

  const values = [...points.map((point) => point.value), ...band.flatMap(({ low, high }) => [low, high])];
  const scale = calculateChartScale(values, minSpan);
  const startTime = Math.min(points[0]?.time ?? Infinity, band[0]?.time ?? Infinity);
  const endTime = Math.max(points.at(-1)?.time ?? -Infinity, band.at(-1)?.time ?? -Infinity);
  const labelTimes = isCompact ? [startTime, endTime] : [startTime, (startTime + endTime) / 2, endTime];
  const timeLabels = [...new Set(labelTimes.map(formatTimeLabel))];
  const tickFormat = { minimumFractionDigits: scale.fractionDigits, maximumFractionDigits: scale.fractionDigits };
  const labelHeight = TEXT_VARIANTS.caption.lineHeight * textScale;

  return (
    <View accessible role="img" aria-label={summary}>
      <AppText variant="caption" color="secondaryText">
        {unit}
      </AppText>
      <View style={styles.chart}>
        <View style={[styles.valueAxis, { height: PLOT_HEIGHT + labelHeight }]}>
          {scale.ticks.map((tick) => (
            <AppText key={tick} variant="caption" color="secondaryText">
              {formatNumber(tick, tickFormat)}
            </AppText>
          ))}
        </View>
        <View
          style={[styles.plot, { paddingTop: labelHeight / 2 }]}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          {plotWidth > 0 && <LinePlot {...{ points, band, scale, startTime, endTime }} width={plotWidth} />}
          <View style={[styles.timeAxis, timeLabels.length === 1 && styles.centered]}>
            {timeLabels.map((label, index) => (
              <AppText
                key={label}
                variant="caption"
                color="secondaryText"
                align={index === timeLabels.length - 1 ? 'right' : undefined}
              >
                {label}
              </AppText>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm, marginTop: 2 },
  valueAxis: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  plot: { flex: 1, minWidth: 0, gap: SPACING.sm },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  centered: { justifyContent: 'center' },
});
