export interface Field {
  label: string;
  /** Null is printed as a line to fill in by hand. */
  value: string | null;
}

export interface FieldGroup {
  title: string;
  fields: Field[];
}

export function omitEmptyFields(fields: readonly Field[]): Field[] {
  return fields.filter(({ value }) => value);
}

/** Splits `fields` into a left and a right column. */
export function splitFields(fields: readonly Field[]): Field[][] {
  const rowCount = Math.ceil(fields.length / 2);
  return [fields.slice(0, rowCount), fields.slice(rowCount)];
}
