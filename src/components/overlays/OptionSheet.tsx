import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { ChoiceProps } from '../controls/option';
import { OptionRow } from '../lists/OptionRow';
import { Sheet } from './Sheet';

export function OptionSheet<Value>(props: ChoiceProps<Value> & { onClose: () => void }): ReactElement {
  const { label, options, value, onChange, onClose } = props;
  return (
    <Sheet title={label} onClose={onClose}>
      <ScrollView>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
