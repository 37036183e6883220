/** Files in this directory are deleted at the next launch, and the system may delete them earlier. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * The app's private files. A `path` is relative, such as `photos/1.jpg`, because the iOS container can move on an
 * update. Writing creates missing directories and replaces an existing file, but not atomically.
 */
export interface FileStore {
  /** Returns a URI that an image view or a native module can open. */
  getUri: (path: string) => string;
  hasFile: (path: string) => Promise<boolean>;
  getSize: (path: string) => Promise<number>;
  /** Returns the paths of the files directly inside `directory`; none when it does not exist. */
  listFiles: (directory: string) => Promise<string[]>;
  readBytes: (path: string) => Promise<Uint8Array>;
  readBase64: (path: string) => Promise<string>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  writeBase64: (path: string, base64: string) => Promise<void>;
  /** Moves a file that a native module left at `sourceUri` into the store. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
}
