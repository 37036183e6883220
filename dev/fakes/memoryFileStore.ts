import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { FileStore } from '@/services/FileStore';

import type { FaultInjector } from './faultInjector';

const URI_PREFIX = 'memory://';

export interface MemoryFileStore extends FileStore {
  files: Map<string, Uint8Array>;
}

interface MemoryFileStoreOptions {
  files?: Map<string, Uint8Array>;
  /** Called after each change. `bytes` is undefined for a deletion. */
  onChange?: (path: string, bytes: Uint8Array | undefined) => Promise<void>;
}

export function createMemoryFileStore(faults: FaultInjector, options: MemoryFileStoreOptions = {}): MemoryFileStore {
  const { files = new Map<string, Uint8Array>(), onChange } = options;

  async function readBytes(path: string): Promise<Uint8Array> {
    faults.checkOperation(`read ${path}`);
    const bytes = files.get(path);
    if (!bytes) throw new Error(`Expected a file at path "${path}", found none`);
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    faults.checkOperation(`write ${path}`);
    files.set(path, bytes);
    await onChange?.(path, bytes);
  }

  async function deleteFile(path: string): Promise<void> {
    faults.checkOperation(`deleteFile ${path}`);
    files.delete(path);
    await onChange?.(path, undefined);
  }

  async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await writeBytes(targetPath, await readBytes(sourcePath));
    files.delete(sourcePath);
    await onChange?.(sourcePath, undefined);
  }

  return {
    files,
    getUri: (path) => URI_PREFIX + path,
    hasFile: async (path) => files.has(path),
    getSize: async (path) => (await readBytes(path)).length,
    listFiles: async (directory) =>
      [...files.keys()].filter((path) => path.slice(0, path.lastIndexOf('/')) === directory),
    readBytes,
    readBase64: async (path) => toBase64(await readBytes(path)),
    writeBytes,
    writeBase64: (path, base64) => writeBytes(path, fromBase64(base64)),
    importFile: (sourceUri, path) => moveFile(sourceUri.replace(URI_PREFIX, ''), path),
    copyFile: async (sourcePath, targetPath) => writeBytes(targetPath, await readBytes(sourcePath)),
    moveFile,
    deleteFile,
  };
}
