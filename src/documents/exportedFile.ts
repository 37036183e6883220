/** UTF-8 needs at most three bytes per UTF-16 unit, so a name stays below the 255-byte limit of file systems. */
const MAX_BASE_NAME_LENGTH = 80;
const FALLBACK_BASE_NAME = 'Foalio';

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Joins `parts` into a name such as "Finances-2025-Sample-Stud.xlsx". Only letters and digits are kept. */
export function createFileName(parts: readonly (string | number | null)[], extension: string): string {
  const text = parts.join(' ').normalize('NFC').replaceAll('\u00ad', '');
  const words = text.slice(0, MAX_BASE_NAME_LENGTH).match(/[\p{L}\p{N}]+/gu);
  return `${words?.join('-') ?? FALLBACK_BASE_NAME}.${extension}`;
}
