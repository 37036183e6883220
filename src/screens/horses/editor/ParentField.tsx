import { type ReactElement, useCallback } from 'react';
import { type Control, useController } from 'react-hook-form';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { PARENT_SEXES, type ParentRole } from '@/models/horses/horse';
import type { HorseFormValues } from '@/models/horses/horseForm';

import { HorseField } from '../HorseField';
import type { CandidateSelector } from '../HorsePickerSheet';

interface ParentFieldProps {
  control: Control<HorseFormValues>;
  parentRole: ParentRole;
  horseId: string | undefined;
}

export function ParentField({ control, parentRole, horseId }: ParentFieldProps): ReactElement {
  const { t } = useLocalization();
  const { value, onChange } = useController({ control, name: `${parentRole}Name` }).field;
  const selectCandidates = useCallback<CandidateSelector>(
    (horses) => horses.filter((horse) => horse.id !== horseId && PARENT_SEXES[parentRole].includes(horse.sex)),
    [horseId, parentRole],
  );
  return (
    <HorseField
      control={control}
      name={`${parentRole}Id`}
      label={t(`horses:fields.${parentRole}`)}
      selectCandidates={selectCandidates}
      unlinkedName={{ value, onChange, getTypedLabel: (text) => t('horses:editor.useText', { text }) }}
    />
  );
}
