import { createFakeLogger } from '@dev/fakes/systemFakes';
import { Directory, File, mockDirectories, mockFiles, resetFileSystem } from '@test/mocks/expoFileSystem';

import { createDirectoryBackupStore } from './directoryBackupStore';
import { deviceFileStore as fileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('@test/mocks/expoFileSystem'));

const DIRECTORY_URI = 'content://storage/tree/primary:Stable';
const store = createDirectoryBackupStore({ fileStore, logger: createFakeLogger() });

async function chooseDirectory(directory = new Directory(DIRECTORY_URI)) {
  directory.create();
  Directory.pickDirectoryAsync.mockResolvedValue(directory);
  await store.chooseDirectory?.();
}

async function saveFile(fileName: string) {
  await fileStore.writeBytes(`backups/${fileName}`, Uint8Array.of(1, 2, 3));
  await store.save(`backups/${fileName}`);
}

async function interruptSave(fileName: string) {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
    mockFiles.set(`${DIRECTORY_URI}/${fileName}`, Buffer.of(1));
    throw new Error('ENOSPC');
  });
  await expect(saveFile(fileName)).rejects.toThrow('ENOSPC');
}

beforeEach(resetFileSystem);

it('has no directory after a cancelled pick', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }));

  await store.chooseDirectory?.();

  expect((await store.getLocation()).status).toBe('notChosen');
});

it('remembers the chosen directory', async () => {
  await chooseDirectory();

  expect(await store.getLocation()).toEqual({ kind: 'directory', status: 'available', directoryName: 'Stable' });
});

it('is unavailable once the directory is gone', async () => {
  await chooseDirectory();

  mockDirectories.delete(DIRECTORY_URI);

  expect((await store.getLocation()).status).toBe('unavailable');
});

it('refuses a provider whose URIs hide file names', async () => {
  const directory = new Directory(DIRECTORY_URI);
  directory.createFile = () => new Directory(DIRECTORY_URI).createFile('doc=1234');

  await expect(chooseDirectory(directory)).rejects.toMatchObject({ code: 'backup:errors.directoryUnsupported' });
});

it('lists a file at the root of a memory card without the volume id', async () => {
  await chooseDirectory(new Directory('content://storage/tree/1A2B-3C4D:'));

  mockFiles.set('content://storage/tree/1A2B-3C4D:/1A2B-3C4D:1.json', Buffer.of(1));

  expect(await store.list()).toEqual([{ fileName: '1.json', sizeBytes: 1, uploadProblem: null }]);
});

it('downloads what it saved', async () => {
  await chooseDirectory();
  await saveFile('1.json');

  expect(await fileStore.readBytes(await store.download('1.json'))).toEqual(Uint8Array.of(1, 2, 3));
});

it('deletes only the named file', async () => {
  await chooseDirectory();
  await saveFile('1.json');
  await saveFile('2.json');

  await store.delete('1.json');

  expect(await store.list()).toEqual([{ fileName: '2.json', sizeBytes: 3, uploadProblem: null }]);
});

it('does not list an interrupted copy', async () => {
  await chooseDirectory();

  await interruptSave('1.json');

  expect(await store.list()).toEqual([]);
});

it('removes an interrupted copy at the next save', async () => {
  await chooseDirectory();
  await interruptSave('1.json');

  await saveFile('2.json');

  expect(mockFiles.has(`${DIRECTORY_URI}/1.json`)).toBe(false);
});
