import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { EmptySection } from '@/components/states/EmptyState';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type Covering, isCoveringOpen } from '@/models/breeding/covering';
import { getGestationStartDate, isNearTerm } from '@/models/breeding/gestation';
import {
  convertReading,
  type PregnancyReading,
  READING_KINDS,
  type ReadingKind,
} from '@/models/breeding/pregnancyReading';
import { getTemperatureHint } from '@/models/breeding/temperatureHint';
import { getLocalDate } from '@/models/dates';
import { useStackNavigation } from '@/screens/routes';

const MIN_AXIS_SPANS: Record<ReadingKind, number> = { temperature: 0.9, progesterone: 4 };

export function formatReading({ t, formatNumber }: Localization, { value, unit }: PregnancyReading): string {
  const minimumFractionDigits = unit === 'celsius' ? 1 : 0;
  return `${formatNumber(value, { minimumFractionDigits, maximumFractionDigits: 2 })} ${t(`breeding:readings.units.${unit}`)}`;
}

export function ReadingsCard({
  covering,
  readings,
}: {
  covering: Covering;
  readings: PregnancyReading[];
}): ReactElement {
  const localization = useLocalization();
  const { t, today, formatNumber, formatShortDate, formatDateTime } = localization;
  const navigation = useStackNavigation();
  const [kind, setKind] = useState(
    isNearTerm(covering, today) ? 'temperature' : (readings.at(-1)?.kind ?? 'progesterone'),
  );
  const shownReadings = readings.filter((reading) => reading.kind === kind);
  const latest = shownReadings.at(-1);
  const hint =
    kind === 'temperature' &&
    isCoveringOpen(covering) &&
    getTemperatureHint(shownReadings, getGestationStartDate(covering), today);
  const routeParams = { coveringId: covering.id, kind };

  return (
    <Card isRaised>
      <Row>
        {READING_KINDS.map((option) => (
          <Chip
            key={option}
            role="tab"
            label={t(`breeding:readings.kinds.${option}`)}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
        <View style={styles.addButton}>
          <IconButton
            isTonal
            icon="plus"
            label={t(`breeding:readings.add.${kind}`)}
            onPress={() => navigation.navigate('ReadingEditor', routeParams)}
          />
        </View>
      </Row>
      {latest ? (
        <TimeSeriesChart
          points={shownReadings.map((reading) => ({
            time: Date.parse(reading.measuredAt),
            value: convertReading(reading, latest.unit),
          }))}
          unit={t(`breeding:readings.units.${latest.unit}`)}
          minSpan={MIN_AXIS_SPANS[kind]}
          formatTimeLabel={(time) => formatShortDate(getLocalDate(new Date(time)))}
          summary={t('breeding:readings.chartSummary', {
            count: shownReadings.length,
            value: formatReading(localization, latest),
            time: formatDateTime(latest.measuredAt),
          })}
        />
      ) : (
        <EmptySection message={t(`breeding:readings.empty.${kind}`)} />
      )}
      {hint && (
        <Notice
          icon="thermometer-chevron-down"
          tone="warning"
          title={t(`breeding:readings.hint.${hint.halfOfDay}`, { drop: formatNumber(hint.dropCelsius) })}
          message={t('breeding:readings.hint.meaning')}
        />
      )}
      {latest && (
        <Button
          variant="text"
          size="small"
          label={t('breeding:readings.showAll', { value: formatReading(localization, latest) })}
          onPress={() => navigation.navigate('ReadingList', routeParams)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { flexGrow: 1, alignItems: 'flex-end' },
});
