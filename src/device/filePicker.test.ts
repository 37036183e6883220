import { createFakeServices } from '@dev/fakes/createFakeServices';
import { getDocumentAsync } from 'expo-document-picker';

import { createDeviceFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('moves the cached copy to a generated name', async () => {
  const { fileStore } = createFakeServices();
  await fileStore.writeBytes('cache/copy', Uint8Array.of(1, 2, 3));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: fileStore.getUri('cache/copy'), name: '../herd.csv', lastModified: 0 }],
  });

  const file = await createDeviceFilePicker(fileStore, { createId: () => 'generated' }).pickFile();

  expect(file).toEqual({ path: 'temporary/generated', name: '../herd.csv', sizeBytes: 3 });
});

it('reports a cancelled pick', async () => {
  const { fileStore, idGenerator } = createFakeServices();
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceFilePicker(fileStore, idGenerator).pickFile()).toBeNull();
});
