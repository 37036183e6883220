import { Directory, File } from 'expo-file-system';
import { z } from 'zod';

import { DomainError } from '@/models/DomainError';
import type { ExternalBackupStore } from '@/services/BackupStore';
import { getBaseName, TEMPORARY_DIRECTORY } from '@/services/FileStore';
import { type JsonFileServices, readJsonFile, saveJsonFile } from '@/services/jsonFiles';

const DIRECTORY_URI_PATH = 'state/backup-directory.json';
// A file in a picked directory cannot be renamed, so this marker names the copy that is not yet complete.
const INCOMPLETE_MARKER_PATH = 'state/incomplete-copy.json';
const PROBE_FILE_STEM = 'Foalio-write-test';

/** `name` derives from the URI, so at the root of a volume it starts with the volume, as in "primary:Backups". */
function getEntryName({ name }: Directory | File): string {
  return name.replace(/^.*:/, '');
}

function listDirectoryFiles(directory: Directory): File[] {
  return directory.list().filter((entry) => entry instanceof File);
}

function findFile(directory: Directory, fileName: string | null): File | undefined {
  return listDirectoryFiles(directory).find((file) => getEntryName(file) === fileName);
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

/** Where a provider uses opaque URIs, backups could not be listed or pruned. */
function assertNamesAreVisible(directory: Directory): void {
  const probeFile = directory.createFile(`${PROBE_FILE_STEM}.txt`, 'text/plain');
  const name = getEntryName(probeFile);
  probeFile.delete();
  if (name.startsWith(PROBE_FILE_STEM)) return;
  throw new DomainError('backup:errors.directoryUnsupported', `Expected name ${PROBE_FILE_STEM}, received ${name}`);
}

/** Backups in a directory that the user grants through Android's Storage Access Framework. */
export function createDirectoryBackupStore(services: JsonFileServices): ExternalBackupStore {
  const { fileStore } = services;

  async function findDirectory(): Promise<Directory | null> {
    const uri = await readJsonFile(services, DIRECTORY_URI_PATH, z.string());
    return uri === null ? null : new Directory(uri);
  }

  async function requireDirectory(): Promise<Directory> {
    const directory = await findDirectory();
    if (!directory) throw new Error(`Expected a directory URI in ${DIRECTORY_URI_PATH}, found none`);
    return directory;
  }

  function readIncompleteFileName(): Promise<string | null> {
    return readJsonFile(services, INCOMPLETE_MARKER_PATH, z.string());
  }

  return {
    async getLocation() {
      const directory = await findDirectory();
      if (!directory) return { kind: 'directory', status: 'notChosen', directoryName: null };
      const directoryName = getEntryName(directory) || null;
      return { kind: 'directory', status: directory.exists ? 'available' : 'unavailable', directoryName };
    },
    async chooseDirectory() {
      const directory = await pickDirectory();
      if (!directory) return false;
      assertNamesAreVisible(directory);
      await saveJsonFile(services, DIRECTORY_URI_PATH, directory.uri);
      return true;
    },
    async save(path) {
      const directory = await requireDirectory();
      findFile(directory, await readIncompleteFileName())?.delete();
      await saveJsonFile(services, INCOMPLETE_MARKER_PATH, getBaseName(path));
      await new File(fileStore.getUri(path)).copy(directory, { overwrite: true });
      await fileStore.deleteFile(INCOMPLETE_MARKER_PATH);
    },
    async list() {
      const incompleteFileName = await readIncompleteFileName();
      return listDirectoryFiles(await requireDirectory())
        .filter((file) => file.name.endsWith('.json') && getEntryName(file) !== incompleteFileName)
        .map((file) => ({ fileName: getEntryName(file), sizeBytes: file.size, uploadProblem: null }));
    },
    async download(fileName) {
      const file = findFile(await requireDirectory(), fileName);
      if (!file) throw new Error(`Expected ${fileName} in the backup directory, found none`);
      const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
      // Writing an empty file creates the parent directory, which copy() requires.
      await fileStore.writeBytes(path, new Uint8Array());
      await file.copy(new File(fileStore.getUri(path)), { overwrite: true });
      return path;
    },
    delete: async (fileName) => findFile(await requireDirectory(), fileName)?.delete(),
  };
}
