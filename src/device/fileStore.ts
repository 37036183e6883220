import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CACHE_DIRECTORY, type FileStore, TEMPORARY_DIRECTORY } from '@/services/FileStore';

function getRootDirectory(path: string): Directory {
  const [topDirectory] = path.split('/');
  return topDirectory === TEMPORARY_DIRECTORY || topDirectory === CACHE_DIRECTORY ? Paths.cache : Paths.document;
}

function getFile(path: string): File {
  return new File(getRootDirectory(path), path);
}

function prepareTargetFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: async (path) => getFile(path).exists,
  getSize: async (path) => getFile(path).size,
  async getMd5(path) {
    const { md5 } = getFile(path);
    if (md5 === null) throw new Error(`Expected a readable file at path "${path}", received no md5`);
    return md5;
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  async listFiles(directoryPath) {
    const directory = new Directory(getRootDirectory(directoryPath), directoryPath);
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => (entry instanceof File ? [`${directoryPath}/${entry.name}`] : []));
  },
  readBytes: (path) => getFile(path).bytes(),
  readBase64: (path) => getFile(path).base64(),
  writeBytes: async (path, bytes) => prepareTargetFile(path).write(bytes),
  writeBase64: async (path, base64) => prepareTargetFile(path).write(base64, { encoding: 'base64' }),
  async openReader(path) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    return { readChunk: async (maxByteCount) => handle.readBytes(maxByteCount), close: async () => handle.close() };
  },
  async openWriter(path) {
    const file = prepareTargetFile(path);
    // On iOS, open() needs an existing file.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { writeChunk: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  importFile: async (sourceUri, path) => new File(sourceUri).move(prepareTargetFile(path), { overwrite: true }),
  copyFile: async (sourcePath, path) => getFile(sourcePath).copy(prepareTargetFile(path), { overwrite: true }),
  moveFile: async (sourcePath, path) => getFile(sourcePath).move(prepareTargetFile(path), { overwrite: true }),
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
