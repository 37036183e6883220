export interface Option<Value> {
  value: Value;
  label: string;
}

export function createOptions<Value>(values: readonly Value[], getLabel: (value: Value) => string): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
