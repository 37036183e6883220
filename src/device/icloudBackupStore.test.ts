import { createFakeServices } from '@dev/fakes/createFakeServices';

import { icloudBackupModule, type IcloudBackupModule } from '../../modules/icloud-backup';
import { createIcloudBackupStore } from './icloudBackupStore';

jest.mock('../../modules/icloud-backup', () => ({
  icloudBackupModule: { isAvailable: jest.fn(), saveFile: jest.fn(), listFiles: jest.fn(), downloadFile: jest.fn() },
}));

const nativeModule = jest.mocked(icloudBackupModule as IcloudBackupModule);
const store = createIcloudBackupStore(createFakeServices().fileStore);

it.each([
  [true, 'available'],
  [false, 'unavailable'],
])('maps isAvailable %s to the status %s', async (isAvailable, expectedStatus) => {
  nativeModule.isAvailable.mockResolvedValue(isAvailable);

  expect((await store.getLocation()).status).toBe(expectedStatus);
});

it('saves a file under its own name', async () => {
  await store.save('backups/1.json');

  expect(nativeModule.saveFile).toHaveBeenCalledWith('memory://backups/1.json', '1.json');
});

it('tells uploaded files from those that are only saved', async () => {
  nativeModule.listFiles.mockResolvedValue([
    { fileName: '1.json', uploadState: 'uploaded' },
    { fileName: '2.json', sizeBytes: 7, uploadState: 'failed' },
  ]);

  expect(await store.list()).toEqual([
    { fileName: '1.json', sizeBytes: null, uploadProblem: null },
    { fileName: '2.json', sizeBytes: 7, uploadProblem: 'failed' },
  ]);
});

it('downloads into the temporary directory', async () => {
  await store.download('1.json');

  expect(nativeModule.downloadFile).toHaveBeenCalledWith('1.json', 'memory://temporary/1.json');
});
