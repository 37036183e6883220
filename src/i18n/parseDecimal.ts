/** "1,050" can mean 1050 or 1.05, and both are within the limits of a weight. */
const AMBIGUOUS_THOUSANDS_PATTERN = /^[1-9]\.\d{3}$/;

/** Parses a number typed with a decimal comma or point and no grouping. Returns null for other or ambiguous text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  if (AMBIGUOUS_THOUSANDS_PATTERN.test(normalizedText)) return null;
  return /^-?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
