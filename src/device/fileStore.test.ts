import { resetFileSystem } from '@test/mocks/expoFileSystem';

import { deviceFileStore as fileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('@test/mocks/expoFileSystem'));

beforeEach(resetFileSystem);

it.each([
  ['photos/1.jpg', 'file:///documents/photos/1.jpg'],
  ['temporary/1.jpg', 'file:///cache/temporary/1.jpg'],
  ['cache/id.json', 'file:///cache/cache/id.json'],
])('resolves %s to %s', (path, expectedUri) => {
  expect(fileStore.getUri(path)).toBe(expectedUri);
});

it('decodes base64 into a new directory', async () => {
  await fileStore.writeBase64('photos/1.jpg', 'YWJj');

  expect(await fileStore.getMd5('photos/1.jpg')).toBe('900150983cd24fb0d6963f7d28e17f72');
});

it('rejects the MD5 of a missing file', async () => {
  await expect(fileStore.getMd5('photos/1.jpg')).rejects.toThrow('photos/1.jpg');
});

it('replaces an existing file chunk by chunk', async () => {
  await fileStore.writeBytes('backups/1.json', Uint8Array.of(9, 9, 9, 9));

  const writer = await fileStore.openWriter('backups/1.json');
  await writer.writeChunk(Uint8Array.of(1));
  await writer.writeChunk(Uint8Array.of(2));

  expect(await fileStore.readBytes('backups/1.json')).toEqual(Uint8Array.of(1, 2));
});

it('reads chunks until an empty one', async () => {
  await fileStore.writeBytes('backups/1.json', Uint8Array.of(1, 2, 3));

  const { readChunk } = await fileStore.openReader('backups/1.json');

  expect([await readChunk(2), await readChunk(2), await readChunk(2)].map(String)).toEqual(['1,2', '3', '']);
});

it('moves a file into a new directory', async () => {
  await fileStore.writeBytes('temporary/1.jpg', Uint8Array.of(1));

  await fileStore.moveFile('temporary/1.jpg', 'photos/1.jpg');

  expect([await fileStore.listFiles('temporary'), await fileStore.listFiles('photos')]).toEqual([[], ['photos/1.jpg']]);
});

it('ignores the deletion of a missing file', async () => {
  await expect(fileStore.deleteFile('photos/1.jpg')).resolves.toBeUndefined();
});
