import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '@/theme/tokens';

import { CONTENT_PADDING } from '../layout/ScrollContent';
import { ScrollToFieldContext } from './Field';

/** Leaves room for the hint or error below the focused input. */
const INPUT_CLEARANCE = 44;

interface FormContentProps {
  /** The height of a bar that sits on top of the keyboard. */
  stickyBarHeight?: number;
  children: ReactNode;
}

/** A scrolling page that keeps the focused input and the first invalid field in view. */
export function FormContent({ stickyBarHeight = 0, children }: FormContentProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback((fieldView: View) => {
    if (!contentRef.current) return;
    fieldView.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xl) });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={stickyBarHeight + INPUT_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_PADDING, gap: 14 },
});
