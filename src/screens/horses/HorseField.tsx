import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SelectBox } from '@/components/controls/SelectBox';
import { Field, type FieldProps } from '@/components/form/Field';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useLinkedHorse } from '@/hooks/horses';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { MAX_NAME_LENGTH } from '@/models/validation';

import { type CandidateSelector, HorsePickerSheet } from './HorsePickerSheet';

/** The form value that holds a plain name while no horse is linked. */
interface UnlinkedName {
  value: string | null;
  onChange: (name: string | null) => void;
  /** Lets the user type a name, and labels the row that accepts it. */
  getTypedLabel?: (name: string) => string;
}

interface HorseSelectOptions {
  label: string;
  isRequired?: boolean;
  selectCandidates: CandidateSelector;
  unlinkedName?: UnlinkedName;
}

interface HorseSelectProps extends HorseSelectOptions {
  value: string | null;
  onChange: (horseId: string | null) => void;
  hasError?: boolean;
}

export function HorseSelect(props: HorseSelectProps): ReactElement {
  const { label, isRequired, selectCandidates, unlinkedName, value, onChange, hasError } = props;
  const { t } = useLocalization();
  const { showMessage } = useDialogs();
  const [isOpen, setIsOpen] = useState(false);
  const linkedHorse = useLinkedHorse(value);

  function setSelection(horseId: string | null, name: string | null): void {
    unlinkedName?.onChange(name);
    onChange(horseId);
  }

  function acceptTypedName(name: string): void {
    if (name.length > MAX_NAME_LENGTH)
      showMessage(label, t('common:errors.textTooLong', { maxLength: MAX_NAME_LENGTH }));
    else setSelection(null, name);
  }

  return (
    <>
      <SelectBox
        label={label}
        icon="magnify"
        valueText={linkedHorse?.name ?? unlinkedName?.value}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
        onClear={isRequired ? undefined : () => setSelection(null, null)}
      />
      {isOpen && (
        <HorsePickerSheet
          title={label}
          selectedId={value}
          selectCandidates={selectCandidates}
          typedName={unlinkedName?.getTypedLabel && { getLabel: unlinkedName.getTypedLabel, onSelect: acceptTypedName }}
          onSelect={(horse) => setSelection(horse.id, null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A form field whose value is a horse id. */
export function HorseField<Values extends FieldValues>(
  props: FieldProps<Values, string | null> & HorseSelectOptions,
): ReactElement {
  const { selectCandidates, unlinkedName, ...fieldProps } = props;
  const { label, isRequired } = fieldProps;
  return (
    <Field<Values, string | null> {...fieldProps}>
      {(binding) => <HorseSelect {...binding} {...{ label, isRequired, selectCandidates, unlinkedName }} />}
    </Field>
  );
}
