/** Files in this directory are deleted at the next launch, and the system may delete them earlier. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** The system may delete files in this directory, and does not transfer them to a new phone. */
export const CACHE_DIRECTORY = 'cache';

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export interface ChunkReader {
  /** Returns the next bytes, at most `maxByteCount` of them, and none at the end of the file. */
  readChunk: (maxByteCount: number) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

export interface ChunkWriter {
  writeChunk: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/**
 * The app's private files. A `path` is relative, such as `photos/1.jpg`, because the iOS container can move on an
 * update. Writing creates missing directories and replaces an existing file, but not atomically.
 */
export interface FileStore {
  /** Returns a URI that an image view or a native module can open. */
  getUri: (path: string) => string;
  hasFile: (path: string) => Promise<boolean>;
  getSize: (path: string) => Promise<number>;
  /** Returns the digest in lowercase hexadecimal. */
  getMd5: (path: string) => Promise<string>;
  getFreeBytes: () => Promise<number>;
  /** Returns the paths of the files directly inside `directory`; none when it does not exist. */
  listFiles: (directory: string) => Promise<string[]>;
  readBytes: (path: string) => Promise<Uint8Array>;
  readBase64: (path: string) => Promise<string>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  writeBase64: (path: string, base64: string) => Promise<void>;
  openReader: (path: string) => Promise<ChunkReader>;
  openWriter: (path: string) => Promise<ChunkWriter>;
  /** Moves a file that a native module left at `sourceUri` into the store. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
}
