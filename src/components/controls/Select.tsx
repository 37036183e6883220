import { type ReactElement, useState } from 'react';

import { OptionSheet } from '../overlays/OptionSheet';
import type { ChoiceProps } from './option';
import { SelectBox } from './SelectBox';

interface SelectProps<Value> extends ChoiceProps<Value> {
  hasError?: boolean;
  onClear?: () => void;
}

export function Select<Value>({ hasError, onClear, ...choiceProps }: SelectProps<Value>): ReactElement {
  const { label, options, value } = choiceProps;
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <>
      <SelectBox
        label={label}
        valueText={valueText}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      {isOpen && <OptionSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
