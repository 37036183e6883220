import { type ReactElement, useState } from 'react';

import { useLocalization } from '@/i18n/LocalizationProvider';

import { OptionSheet } from '../overlays/OptionSheet';
import { Chip } from './Chip';
import type { ChoiceProps } from './option';

/** A chip that shows `label` while its filter is off (`value` is null) and the chosen option otherwise. */
export function FilterChip<Value>({ label, options, value, onChange }: ChoiceProps<Value | null>): ReactElement {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        hasMenu
        label={selectedOption?.label ?? label}
        isSelected={Boolean(selectedOption)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={[{ value: null, label: t('common:filters.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
