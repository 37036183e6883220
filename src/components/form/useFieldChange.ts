import { useEffect, useEffectEvent, useRef } from 'react';
import { type Control, type FieldPath, type FieldPathValue, type FieldValues, useWatch } from 'react-hook-form';

/** Calls `onChange` after the form value `name` has changed, and never for its initial value. */
export function useFieldChange<Values extends FieldValues, Name extends FieldPath<Values>>(
  control: Control<Values>,
  name: Name,
  onChange: (value: FieldPathValue<Values, Name>, previousValue: FieldPathValue<Values, Name>) => void,
): void {
  const value = useWatch({ control, name });
  const previousValueRef = useRef(value);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (!Object.is(value, previousValueRef.current)) handleChange(value, previousValueRef.current);
    previousValueRef.current = value;
  }, [value]);
}
