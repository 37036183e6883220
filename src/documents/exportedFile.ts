import { PDF_MIME_TYPE } from '@/models/documents/attachmentFile';
import type { PrintJob } from '@/services/PdfPrinter';

/** UTF-8 needs at most three bytes per UTF-16 unit, so a name stays below the 255-byte limit of file systems. */
const MAX_BASE_NAME_LENGTH = 80;
const FALLBACK_BASE_NAME = 'Foalio';

interface FileMetadata {
  fileName: string;
  mimeType: string;
}

export interface ExportedFile extends FileMetadata {
  bytes: Uint8Array;
}

export interface PdfExport extends FileMetadata {
  printJob: PrintJob;
}

export interface StoredFileExport extends FileMetadata {
  /** A `FileStore` path. */
  storedPath: string;
}

export type FileExport = ExportedFile | PdfExport | StoredFileExport;

/** Joins `parts` into a name such as "Finances-2025-Sample-Stud.xlsx". Only letters and digits are kept. */
export function createFileName(parts: readonly (string | number | null)[], extension: string): string {
  const text = parts.join(' ').normalize('NFC').replaceAll('\u00ad', '');
  const words = text.slice(0, MAX_BASE_NAME_LENGTH).match(/[\p{L}\p{N}]+/gu);
  return `${words?.join('-') ?? FALLBACK_BASE_NAME}.${extension}`;
}

export function createPdfExport(fileNameParts: readonly string[], printJob: PrintJob): PdfExport {
  return { fileName: createFileName(fileNameParts, 'pdf'), mimeType: PDF_MIME_TYPE, printJob };
}
