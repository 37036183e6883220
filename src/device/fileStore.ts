import { Directory, File, Paths } from 'expo-file-system';

import { type FileStore, TEMPORARY_DIRECTORY } from '@/services/FileStore';

function getRootDirectory(path: string): Directory {
  return path.split('/')[0] === TEMPORARY_DIRECTORY ? Paths.cache : Paths.document;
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
  async listFiles(directoryPath) {
    const directory = new Directory(getRootDirectory(directoryPath), directoryPath);
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => (entry instanceof File ? [`${directoryPath}/${entry.name}`] : []));
  },
  readBytes: (path) => getFile(path).bytes(),
  readBase64: (path) => getFile(path).base64(),
  writeBytes: async (path, bytes) => prepareTargetFile(path).write(bytes),
  writeBase64: async (path, base64) => prepareTargetFile(path).write(base64, { encoding: 'base64' }),
  importFile: async (sourceUri, path) => new File(sourceUri).move(prepareTargetFile(path), { overwrite: true }),
  copyFile: async (sourcePath, path) => getFile(sourcePath).copy(prepareTargetFile(path), { overwrite: true }),
  moveFile: async (sourcePath, path) => getFile(sourcePath).move(prepareTargetFile(path), { overwrite: true }),
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
