import type { FileStore } from '@/services/FileStore';
import type { ShareSheet } from '@/services/ShareSheet';

/** Downloads the file. */
export function createBrowserShareSheet(fileStore: FileStore): ShareSheet {
  return {
    async shareFile(path) {
      Object.assign(document.createElement('a'), {
        href: fileStore.getUri(path),
        download: path.split('/').at(-1),
      }).click();
    },
  };
}
