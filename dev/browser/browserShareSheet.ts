import { type FileStore, getBaseName } from '@/services/FileStore';
import type { ShareSheet } from '@/services/ShareSheet';

/** Downloads the file. */
export function createBrowserShareSheet(fileStore: FileStore): ShareSheet {
  return {
    async shareFile(path) {
      // The browser's PdfPrinter shows a preview instead of writing a file.
      if (!(await fileStore.hasFile(path))) return;
      Object.assign(document.createElement('a'), { href: fileStore.getUri(path), download: getBaseName(path) }).click();
    },
  };
}
