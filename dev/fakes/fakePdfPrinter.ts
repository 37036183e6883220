import type { FileStore } from '@/services/FileStore';
import type { PdfPrinter } from '@/services/PdfPrinter';

/** Writes each job's HTML in place of a PDF, so that a test can read the shared file's text. */
export function createFakePdfPrinter(fileStore: FileStore): PdfPrinter {
  return { printToFile: ({ html }, path) => fileStore.writeBytes(path, new TextEncoder().encode(html)) };
}
