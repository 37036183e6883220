import { type ReactElement, useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { NumberField } from '@/components/form/NumberField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useCareCommands } from '@/hooks/care';
import { type EditedMeasurement, useEditedMeasurement } from '@/hooks/careEditors';
import { formatMetricValue } from '@/i18n/careLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import {
  findImplausibleJump,
  listMetricValues,
  type MeasurementInput,
  measurementInputSchema,
  type Metric,
  METRIC_LIMITS,
  METRICS,
} from '@/models/care/measurement';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import type { RouteProps } from '@/screens/routes';

interface MetricFieldProps extends EditedMeasurement {
  control: Control<MeasurementInput>;
  metric: Metric;
}

function MetricField({ control, metric, horse, otherMeasurements }: MetricFieldProps): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const [date, value] = useWatch({ control, name: ['date', metric] });
  const otherValues = useMemo(() => listMetricValues(otherMeasurements, metric), [metric, otherMeasurements]);
  const limits = METRIC_LIMITS[metric];
  const isWithinLimits = value !== null && value >= limits.min && value <= limits.max;
  const neighbour = isWithinLimits ? findImplausibleJump(metric, { date, value }, otherValues, horse) : null;
  return (
    <NumberField
      control={control}
      name={metric}
      label={t(`care:measurements.metrics.${metric}`)}
      unit={t(`care:measurements.units.${metric}`)}
      limits={limits}
      warning={
        neighbour &&
        t('care:measurements.jump', {
          value: formatMetricValue(localization, metric, neighbour.value),
          date: formatDate(neighbour.date),
        })
      }
    />
  );
}

function MeasurementForm(edited: EditedMeasurement): ReactElement {
  const { horse, measurement } = edited;
  const { t, today } = useLocalization();
  const { saveMeasurement, deleteMeasurement } = useCareCommands();
  const form = useEditorForm(
    measurementInputSchema,
    measurement ?? { horseId: horse.id, date: today, weightKg: null, heightCm: null },
  );
  return (
    <EditorScreen
      title={t('care:measurements.title')}
      form={form}
      onSave={(values) => saveMeasurement(values, measurement?.id)}
      onDelete={measurement && (() => deleteMeasurement(measurement.id))}
    >
      <HorseCaption horseId={horse.id} />
      <DateField control={form.control} name="date" label={t('common:fields.date')} />
      {METRICS.map((metric) => (
        <MetricField key={metric} {...edited} control={form.control} metric={metric} />
      ))}
    </EditorScreen>
  );
}

export function MeasurementEditorScreen({ route }: RouteProps<'MeasurementEditor'>): ReactElement {
  const { horseId, recordId } = route.params;
  return (
    <QueryScreen query={useEditedMeasurement(horseId, recordId)}>
      {(edited) => <MeasurementForm {...edited} />}
    </QueryScreen>
  );
}
