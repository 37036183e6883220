import type { Attachment } from '@/models/documents/attachment';
import { PDF_MIME_TYPE } from '@/models/documents/attachmentFile';

import { createFileName, type StoredFileExport } from './exportedFile';

/** Offers an attached PDF under a descriptive name instead of its generated one. */
export function createAttachmentExport({ title, path }: Attachment, horseName: string): StoredFileExport {
  return { fileName: createFileName([title, horseName], 'pdf'), mimeType: PDF_MIME_TYPE, storedPath: path };
}
