import { del, entries, set } from 'idb-keyval';

import type { FileStore } from '@/services/FileStore';

import { createFaultInjector } from '../fakes/faultInjector';
import { createMemoryFileStore } from '../fakes/memoryFileStore';

/** The in-memory file store, mirrored to IndexedDB so that files survive a reload. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const files = new Map(await entries<string, Uint8Array>());
  const objectUrls = new WeakMap<Uint8Array, string>();
  const store = createMemoryFileStore(createFaultInjector(), {
    files,
    onChange: (path, bytes) => (bytes ? set(path, bytes) : del(path)),
  });

  return {
    ...store,
    getUri(path) {
      const bytes = files.get(path) ?? new Uint8Array();
      const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrls.set(bytes, url);
      return url;
    },
    async importFile(sourceUri, path) {
      // In a browser, Expo modules return their results as blob: or data: URLs.
      await store.writeBytes(path, await (await fetch(sourceUri)).bytes());
    },
  };
}
