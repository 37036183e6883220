import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import type { ContentColor } from '../AppText';
import { Icon, type IconName } from '../Icon';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ContentColor;
  size?: number;
  isTonal?: boolean;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, color, size = MIN_TOUCH_SIZE, isTonal = false } = props;
  const { colors } = useTheme();
  const backgroundColor = isTonal ? colors.tones.success.background : undefined;
  return (
    <Touchable
      aria-label={label}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={26} color={isTonal ? 'success' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
