import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { SelectBox } from '@/components/controls/SelectBox';
import { FieldFrame } from '@/components/form/Field';
import { HorseAvatar } from '@/components/HorseAvatar';
import { IconTile } from '@/components/IconTile';
import { OptionRow } from '@/components/lists/OptionRow';
import { SearchSheet } from '@/components/overlays/SearchSheet';
import { formatColour } from '@/i18n/horseLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { COAT_COLOURS } from '@/models/horses/coatColours';
import type { HorseFormValues } from '@/models/horses/horseForm';
import { createSearch } from '@/models/searchText';

export function ColourField({ control }: { control: Control<HorseFormValues> }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [isOpen, setIsOpen] = useState(false);
  const sex = useWatch({ control, name: 'sex' });
  const { field, fieldState } = useController({ control, name: 'colour' });
  const label = t('horses:fields.colour');
  const getColourName = (colour: string | null): string | null => formatColour(localization, { colour, sex });
  const searchColours = createSearch(COAT_COLOURS, (colour) => [getColourName(colour)]);

  function selectColour(colour: string | null): void {
    setIsOpen(false);
    field.onChange(colour);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <SelectBox
        label={label}
        valueText={getColourName(field.value)}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={() => selectColour(null)}
      />
      {isOpen && (
        <SearchSheet title={label} placeholder={t('horses:editor.searchColours')} onClose={() => setIsOpen(false)}>
          {(query) => (
            <ScrollView keyboardShouldPersistTaps="handled">
              {searchColours(query).map((colour) => (
                <OptionRow
                  key={colour}
                  label={getColourName(colour) ?? colour}
                  leading={<HorseAvatar horse={{ colour, thumbnailPath: null }} size={40} />}
                  isSelected={colour === field.value}
                  onPress={() => selectColour(colour)}
                />
              ))}
              {query !== '' && (
                <OptionRow
                  label={t('horses:editor.useText', { text: query })}
                  leading={<IconTile icon="plus" tone="success" />}
                  onPress={() => selectColour(query)}
                />
              )}
            </ScrollView>
          )}
        </SearchSheet>
      )}
    </FieldFrame>
  );
}
