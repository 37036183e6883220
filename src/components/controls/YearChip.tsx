import { type ReactElement, useState } from 'react';

import { OptionSheet } from '../overlays/OptionSheet';
import { Chip } from './Chip';
import { createOptions } from './option';

interface YearChipProps {
  label: string;
  years: readonly number[];
  value: number;
  onChange: (year: number) => void;
}

/** Shows the chosen year, and opens a sheet with `years`. */
export function YearChip({ years, ...sheetProps }: YearChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip hasMenu label={String(sheetProps.value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet {...sheetProps} options={createOptions(years, String)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
