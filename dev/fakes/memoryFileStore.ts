import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { create as createMd5 } from 'node-forge/lib/md5';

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

function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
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
    getMd5: async (path) =>
      createMd5()
        .update(latin1toString(await readBytes(path)))
        .digest()
        .toHex(),
    getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
    listFiles: async (directory) =>
      [...files.keys()].filter((path) => path.slice(0, path.lastIndexOf('/')) === directory),
    readBytes,
    readBase64: async (path) => toBase64(await readBytes(path)),
    writeBytes,
    writeBase64: async (path, base64) => writeBytes(path, fromBase64(base64)),
    async openReader(path) {
      let offset = 0;
      return {
        async readChunk(maxByteCount) {
          const chunk = (await readBytes(path)).subarray(offset, offset + maxByteCount);
          offset += chunk.length;
          return chunk;
        },
        close: async () => faults.checkOperation(`close ${path}`),
      };
    },
    async openWriter(path) {
      const chunks: Uint8Array[] = [];
      await writeBytes(path, new Uint8Array());
      return {
        async writeChunk(bytes) {
          faults.checkOperation(`write ${path}`);
          chunks.push(bytes);
        },
        close: () => writeBytes(path, joinChunks(chunks)),
      };
    },
    importFile: (sourceUri, path) => moveFile(sourceUri.replace(URI_PREFIX, ''), path),
    copyFile: async (sourcePath, targetPath) => writeBytes(targetPath, await readBytes(sourcePath)),
    moveFile,
    deleteFile,
  };
}
