import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '@/theme/tokens';

import { CONTENT_PADDING } from '../layout/ScrollContent';
import { ScrollToFieldContext } from './Field';

/** Keeps the focused input above the save bar, which sits on top of the keyboard. */
const KEYBOARD_CLEARANCE = 120;

/** A scrolling page that keeps the focused input and the first invalid field in view. */
export function FormContent({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback((fieldView: View) => {
    if (!contentRef.current) return;
    fieldView.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xl) });
    });
  }, []);

  return (
    <KeyboardAwareScrollView ref={scrollViewRef} bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_PADDING, gap: 14 },
});
