const MICROCHIP_DIGIT_COUNT = 15;

export type MicrochipWarning = { kind: 'notNumeric' } | { kind: 'digitCount'; digitCount: number };

/** Returns why `microchip` is not an ISO 11784 number, or null when it is one or is blank. Spaces are ignored. */
export function getMicrochipWarning(microchip: string): MicrochipWarning | null {
  const characters = microchip.replace(/\s/g, '');
  if (/\D/.test(characters)) return { kind: 'notNumeric' };
  if (characters.length === 0 || characters.length === MICROCHIP_DIGIT_COUNT) return null;
  return { kind: 'digitCount', digitCount: characters.length };
}
