import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { FLOATING_BUTTON_CLEARANCE } from '../controls/FloatingAddButton';

/** The content padding of every scrolling page and list. */
export const CONTENT_PADDING = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
  paddingBottom: FLOATING_BUTTON_CLEARANCE,
} as const;

export const SCROLL_CONTENT_STYLE: ViewStyle = { ...CONTENT_PADDING, flexGrow: 1, gap: SPACING.md };

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SCROLL_CONTENT_STYLE}>
      {children}
    </ScrollView>
  );
}
