import type { ReactElement } from 'react';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Icon } from '../Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ placeholder, value, onChange }: SearchInputProps): ReactElement {
  const { t } = useLocalization();
  const { colors, isCompact } = useTheme();
  const label = t('common:search.label');
  return (
    <TextBox
      role="searchbox"
      label={label}
      placeholder={isCompact ? label : placeholder}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color="secondaryText" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('common:search.clear')}
            onPress={() => onChange('')}
          />
        )
      }
      boxStyle={{
        backgroundColor: colors.card,
        borderColor: colors.card,
        borderRadius: RADIUS.pill,
        paddingRight: SPACING.xs,
      }}
    />
  );
}
