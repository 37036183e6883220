import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';

import { SelectBox } from '@/components/controls/SelectBox';
import { Field } from '@/components/form/Field';
import { SearchSheet } from '@/components/overlays/SearchSheet';
import { formatBreed } from '@/i18n/horseLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { BreedCode } from '@/models/horses/breeds';
import type { HorseFormValues } from '@/models/horses/horseForm';

import { BreedList } from './BreedList';

export function BreedField({ control }: { control: Control<HorseFormValues> }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [isOpen, setIsOpen] = useState(false);
  const label = t('horses:fields.breed');
  return (
    <Field<HorseFormValues, BreedCode | null> control={control} name="breedCode" label={label}>
      {({ value, onChange }) => (
        <>
          <SelectBox
            label={label}
            icon="magnify"
            valueText={formatBreed(localization, { breedCode: value })}
            onPress={() => setIsOpen(true)}
            onClear={() => onChange(null)}
          />
          {isOpen && (
            <SearchSheet title={label} placeholder={t('horses:editor.searchBreeds')} onClose={() => setIsOpen(false)}>
              {(query) => (
                <BreedList
                  query={query}
                  onSelect={(breedCode) => {
                    setIsOpen(false);
                    onChange(breedCode);
                  }}
                />
              )}
            </SearchSheet>
          )}
        </>
      )}
    </Field>
  );
}
