import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme/ThemeProvider';

import { type ContentColor, getContentColor } from './AppText';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={getContentColor(colors, color)} />;
}
