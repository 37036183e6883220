import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import type { Action } from './Button';
import { IconButton } from './IconButton';
import { getInputBoxStyle } from './TextBox';
import { Touchable } from './Touchable';

interface SelectBoxProps extends Action {
  valueText: string | null | undefined;
  icon?: IconName;
  hasError?: boolean;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like an input and opens a picker. Its accessible name is "label: value". */
export function SelectBox(props: SelectBoxProps): ReactElement {
  const { label, valueText, icon = 'chevron-down', hasError = false, onPress, onClear } = props;
  const { t } = useLocalization();
  const { colors } = useTheme();
  const text = valueText ?? t('common:form.choose');
  const isClearable = Boolean(valueText) && onClear !== undefined;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={[getInputBoxStyle(colors, hasError), styles.box]}>
      <Touchable aria-label={`${label}: ${text}`} onPress={openPicker} style={styles.button}>
        <AppText color={valueText ? 'text' : 'secondaryText'} style={styles.text}>
          {text}
        </AppText>
        {!isClearable && (
          <View style={styles.icon}>
            <Icon name={icon} color="secondaryText" />
          </View>
        )}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common:form.clearField', { label })}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  text: { flex: 1, paddingVertical: SPACING.sm },
  icon: { paddingHorizontal: SPACING.md },
});
