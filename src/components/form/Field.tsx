import { createContext, type ReactElement, type ReactNode, type Ref, useContext, useEffect, useRef } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Scrolls the enclosing editor to a field. */
export const ScrollToFieldContext = createContext<((fieldView: View) => void) | null>(null);

interface FieldTexts {
  label: string;
  isRequired?: boolean;
  hint?: string | null;
  /** Flags an unusual value that can still be saved. */
  warning?: string | null | false;
}

/** The props shared by every field. `name` must be a form value of type `Value`. */
export interface FieldProps<Values extends FieldValues, Value> extends FieldTexts {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

interface FieldFrameProps extends FieldTexts {
  error?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

function FieldMessage({ tone, message }: { tone: 'error' | 'warning'; message: string }): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.message}>
      <Icon name={tone === 'error' ? 'alert-circle' : 'alert-circle-outline'} size={20} color={tone} />
      <AppText variant="detail" color={tone}>
        {message}
      </AppText>
    </View>
  );
}

/** A label above a control, with its error, warning or hint below. Use it directly for a control outside a form. */
export function FieldFrame({ label, isRequired, hint, warning, error, ref, children }: FieldFrameProps): ReactElement {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <AppText variant="label">{isRequired ? `${label} *` : label}</AppText>
      {children}
      {error !== undefined && <FieldMessage tone="error" message={error} />}
      {error === undefined && typeof warning === 'string' && <FieldMessage tone="warning" message={warning} />}
      {error === undefined && Boolean(hint) && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

interface BoundFieldProps<Values extends FieldValues, Value> extends FieldProps<Values, Value> {
  /** Replaces the message of a zod issue by its code, where the field knows more, such as a limit's unit. */
  describeIssue?: (issueCode: string, value: Value) => string | undefined;
  children: (binding: { value: Value; onChange: (value: Value) => void; hasError: boolean }) => ReactNode;
}

/** Binds a control to a form value. Every field component is built on it. */
export function Field<Values extends FieldValues, Value>(props: BoundFieldProps<Values, Value>): ReactElement {
  const { control, name, describeIssue, children, ...texts } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref: registerTarget, onChange } = field;
  const value = field.value as Value;
  const scrollToField = useContext(ScrollToFieldContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    // react-hook-form calls focus() on the first invalid field.
    registerTarget({ focus: () => viewRef.current && scrollToField?.(viewRef.current) });
  }, [registerTarget, scrollToField]);

  const error = fieldState.error && (describeIssue?.(fieldState.error.type, value) ?? fieldState.error.message);
  return (
    <FieldFrame {...texts} ref={viewRef} error={error}>
      {children({ value, onChange, hasError: fieldState.invalid })}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  message: { flexDirection: 'row', gap: 6 },
});
