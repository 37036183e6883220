/** Parses a number typed with a decimal comma or point and no grouping. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^-?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
