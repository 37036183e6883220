import type { ReactElement } from 'react';

import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { QueryView } from '@/components/states/QueryView';
import { useMeasurements } from '@/hooks/care';
import { formatMeasurement } from '@/i18n/careLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { listMetricValues, type Measurement, METRICS } from '@/models/care/measurement';
import type { Horse } from '@/models/horses/horse';
import { useStackNavigation } from '@/screens/routes';

import { EmptyHistory, HistoryList } from '../HistoryList';
import { MetricChart } from './MetricChart';

function MeasurementsView({ horseId, measurements }: { horseId: string; measurements: Measurement[] }): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const navigation = useStackNavigation();
  const openEditor = (recordId?: string): void => navigation.navigate('MeasurementEditor', { horseId, recordId });
  const addAction = { label: t('care:measurements.add'), onPress: openEditor };

  if (measurements.length === 0) {
    return (
      <EmptyHistory
        icon="chart-line"
        title={t('care:measurements.emptyTitle')}
        message={t('care:measurements.emptyMessage')}
        addAction={addAction}
      />
    );
  }
  const recordedMetrics = METRICS.filter((metric) => measurements.some((measurement) => measurement[metric] !== null));
  return (
    <HistoryList
      summary={recordedMetrics.map((metric) => (
        <Card key={metric} isRaised>
          <MetricChart metric={metric} values={listMetricValues(measurements, metric)} />
        </Card>
      ))}
      items={measurements}
      addAction={addAction}
      renderRow={(measurement) => (
        <ListRow
          tile={{ icon: measurement.weightKg === null ? 'ruler' : 'weight', tone: 'success' }}
          title={formatMeasurement(localization, measurement)}
          subtitle={formatDate(measurement.date)}
          onPress={() => openEditor(measurement.id)}
        />
      )}
    />
  );
}

export function MeasurementsSection({ horse }: { horse: Horse }): ReactElement {
  return (
    <QueryView query={useMeasurements(horse.id)}>
      {(measurements) => <MeasurementsView horseId={horse.id} measurements={measurements} />}
    </QueryView>
  );
}
