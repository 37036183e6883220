import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Line, Polygon, Svg } from 'react-native-svg';

import type { ChartScale } from '@/models/chartScale';
import { useTheme } from '@/theme/ThemeProvider';

export const PLOT_HEIGHT = 132;
/** Keeps the first and last marker inside the plot. */
const HORIZONTAL_INSET = 8;
/** gifted-charts plots `maxValue` at `yAxisExtraHeight - 1` below its own top edge. */
const LIBRARY_TOP_PADDING = 10;
const MAX_MARKER_COUNT = 40;
const BAND_OPACITY = 0.2;

/** `time` is any linear measure, such as milliseconds or days of age. */
export interface ChartPoint {
  time: number;
  value: number;
}

export interface BandPoint {
  time: number;
  low: number;
  high: number;
}

interface LinePlotProps {
  points: readonly ChartPoint[];
  band: readonly BandPoint[];
  scale: ChartScale;
  startTime: number;
  endTime: number;
  width: number;
}

/** The grid, reference band and line of a `TimeSeriesChart`, without labels. */
export function LinePlot({ points, band, scale, startTime, endTime, width }: LinePlotProps): ReactElement {
  const { colors } = useTheme();

  function getX(time: number): number {
    if (endTime === startTime) return width / 2;
    return HORIZONTAL_INSET + ((time - startTime) / (endTime - startTime)) * (width - 2 * HORIZONTAL_INSET);
  }

  function getY(value: number): number {
    return 0.5 + ((scale.max - value) / (scale.max - scale.min)) * PLOT_HEIGHT;
  }

  // In gifted-charts, a point's spacing is the gap to the next point.
  const lineData = points.map(({ time, value }, index) => ({
    value: value - scale.min,
    spacing: getX(points[index + 1]?.time ?? time) - getX(time),
  }));
  const bandOutline = [
    ...band.map(({ time, high }) => `${getX(time)},${getY(high)}`),
    ...band.map(({ time, low }) => `${getX(time)},${getY(low)}`).reverse(),
  ];

  return (
    <View style={styles.plot}>
      <Svg width={width} height={PLOT_HEIGHT + 1} style={StyleSheet.absoluteFill}>
        {band.length > 0 && <Polygon points={bandOutline.join(' ')} fill={colors.primary} fillOpacity={BAND_OPACITY} />}
        {scale.ticks.map((tick) => (
          <Line key={tick} x1={0} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
        ))}
      </Svg>
      <View style={styles.line}>
        <LineChart
          data={lineData}
          width={width}
          height={PLOT_HEIGHT}
          maxValue={scale.max - scale.min}
          noOfSections={scale.ticks.length - 1}
          initialSpacing={getX(points[0]?.time ?? startTime)}
          endSpacing={HORIZONTAL_INSET}
          color={colors.primary}
          thickness={2.5}
          dataPointsColor={colors.primary}
          dataPointsRadius={4}
          hideDataPoints={points.length > MAX_MARKER_COUNT}
          yAxisExtraHeight={LIBRARY_TOP_PADDING + 1}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideAxesAndRules
          disableScroll
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 1, pointerEvents: 'none' },
  line: { position: 'absolute', top: -LIBRARY_TOP_PADDING, left: 0, right: 0 },
});
