import { DomainError } from '@/models/DomainError';
import { TEMPORARY_DIRECTORY } from '@/services/FileStore';
import type { Services } from '@/services/Services';

import type { FileExport } from './exportedFile';

type ExportServices = Pick<Services, 'fileStore' | 'pdfPrinter' | 'shareSheet'>;

async function writeExport({ fileStore, pdfPrinter }: ExportServices, file: FileExport, path: string): Promise<void> {
  if ('bytes' in file) return fileStore.writeBytes(path, file.bytes);
  if ('printJob' in file) return pdfPrinter.printToFile(file.printJob, path);
  if (!(await fileStore.hasFile(file.storedPath))) {
    throw new DomainError('documents:errors.fileMissing', `Expected a file at ${file.storedPath}, found none`);
  }
  return fileStore.copyFile(file.storedPath, path);
}

/** Writes `file` to the temporary directory under its `fileName` and opens the share sheet. */
export async function shareExport(services: ExportServices, file: FileExport): Promise<void> {
  const path = `${TEMPORARY_DIRECTORY}/${file.fileName}`;
  await writeExport(services, file, path);
  await services.shareSheet.shareFile(path, file.mimeType);
}
