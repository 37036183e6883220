import type { ReactElement } from 'react';
import { type Control, useController, type UseFormReturn, useWatch } from 'react-hook-form';

import { Chip } from '@/components/controls/Chip';
import { SwitchField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { useFieldChange } from '@/components/form/useFieldChange';
import { Column, Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ActiveCovering } from '@/models/breeding/mareState';
import { addCalendarDays, countDaysBetween } from '@/models/dates';
import {
  EMBRYO_COUNT_LIMITS,
  FOLLICLE_LIMITS_MM,
  type MareExamInput,
  SCORE_LIMITS,
  suggestExamOutcome,
} from '@/models/season/mareExam';

import { ScaleField } from './ScaleField';

const NEXT_CHECK_INTERVALS_DAYS = [1, 2, 7, 14];
const FOLLICLE_FIELD_NAMES = ['leftFollicleMm', 'rightFollicleMm'] as const;

interface FieldsProps {
  control: Control<MareExamInput>;
}

function FindingChip({
  control,
  name,
}: FieldsProps & { name: 'hasFluid' | 'hasOvulated' | 'hasHeartbeat' }): ReactElement {
  const { t } = useLocalization();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Chip
      role="checkbox"
      icon={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      label={t(`season:exam.${name}`)}
      isSelected={value}
      onPress={() => onChange(!value)}
    />
  );
}

export function CycleFields({ control }: FieldsProps): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <ScaleField control={control} name="teasingScore" label={t('season:exam.teasing')} limits={SCORE_LIMITS} />
      <FieldRow>
        {FOLLICLE_FIELD_NAMES.map((name) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            label={t(`season:exam.${name}`)}
            limits={FOLLICLE_LIMITS_MM}
            unit={t('season:exam.millimetres')}
          />
        ))}
      </FieldRow>
      <ScaleField control={control} name="oedemaScore" label={t('season:exam.oedema')} limits={SCORE_LIMITS} />
      <Row>
        <FindingChip control={control} name="hasFluid" />
        <FindingChip control={control} name="hasOvulated" />
        <FindingChip control={control} name="hasHeartbeat" />
      </Row>
    </>
  );
}

interface EmbryoFieldsProps {
  form: UseFormReturn<MareExamInput>;
  covering: ActiveCovering | null;
}

export function EmbryoFields({ form: { control, setValue }, covering }: EmbryoFieldsProps): ReactElement {
  const { t } = useLocalization();
  const [date, embryoCount] = useWatch({ control, name: ['date', 'embryoCount'] });
  const outcome = suggestExamOutcome({ date, embryoCount }, covering);
  const day = covering ? countDaysBetween(covering.gestationStartDate, date) : null;
  const isTooEarly = embryoCount === 0 && outcome === null && day !== null && day >= 0;

  // Ending a confirmed pregnancy is never preselected.
  useFieldChange(control, 'embryoCount', () => setValue('recordsOutcome', covering?.isConfirmed === false));

  return (
    <>
      <ScaleField
        control={control}
        name="embryoCount"
        label={t('season:exam.embryos')}
        limits={EMBRYO_COUNT_LIMITS}
        hint={isTooEarly ? t('season:exam.tooEarly', { day }) : null}
      />
      {outcome && (
        <SwitchField
          control={control}
          name="recordsOutcome"
          label={t(`season:exam.outcomes.${outcome}`)}
          hint={t('season:exam.outcomeHint', { day })}
        />
      )}
      {embryoCount !== null && embryoCount > 1 && (
        <Notice icon="alert" tone="error" title={t('season:exam.twinsTitle')} message={t('season:exam.twinsMessage')} />
      )}
    </>
  );
}

export function NextCheckField({ control }: FieldsProps): ReactElement {
  const { t } = useLocalization();
  const date = useWatch({ control, name: 'date' });
  const { value, onChange } = useController({ control, name: 'nextCheckDate' }).field;
  return (
    <Column gap="sm">
      <DateField control={control} name="nextCheckDate" label={t('season:exam.nextCheck')} allowsFuture isClearable />
      <Row gap="xs">
        {NEXT_CHECK_INTERVALS_DAYS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={t('season:exam.interval', { count })}
            isSelected={value === addCalendarDays(date, count)}
            onPress={() => onChange(addCalendarDays(date, count))}
          />
        ))}
      </Row>
    </Column>
  );
}
