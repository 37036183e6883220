import { createBackupText, restoreBackupText } from '@test/factories/backup';
import { insertAttachment, PDF_BYTES } from '@test/factories/documents';
import { insertMare } from '@test/factories/horses';
import { createTestDevice, type TestDevice } from '@test/testDevice';

import { attachmentSchema } from '@/models/documents/attachment';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';

import { deleteAttachment, listAttachments, renameAttachment } from './attachments';

const EMPTY_STORAGE = { rows: [], paths: [] };

let device: TestDevice;
let horseId: string;

beforeEach(async () => {
  device = await createTestDevice();
  horseId = (await insertMare(device.database)).id;
});

async function readStorage() {
  return { rows: await listAttachments(device.database, horseId), paths: [...device.services.fileStore.files.keys()] };
}

function createPdfOfSize(sizeBytes: number) {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(PDF_BYTES);
  return bytes;
}

it.each([
  ['pdf', 'pdf', PDF_BYTES],
  ['pdf', 'pdf', Uint8Array.of(0xef, 0xbb, 0xbf, ...PDF_BYTES)],
  ['jpg', 'photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['png', 'photo', Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
])('stores %s content as kind %s under a generated name', async (extension, kind, bytes) => {
  const attachment = await insertAttachment(device, horseId, bytes);

  expect(attachment).toMatchObject({ kind, path: expect.stringMatching(`^attachments/[\\w-]+\\.${extension}$`) });
});

it('writes a row that passes the row schema', async () => {
  const attachment = await insertAttachment(device, horseId);

  expect(attachmentSchema.parse(attachment)).toEqual(attachment);
});

it('accepts exactly 20 MB', async () => {
  expect((await insertAttachment(device, horseId, createPdfOfSize(20_000_000))).sizeBytes).toBe(20_000_000);
});

it.each([
  ['a file over 20 MB', 'documents:errors.fileTooLarge', () => createPdfOfSize(20_000_001)],
  ['an empty file', 'documents:errors.unsupportedFile', () => new Uint8Array()],
  ['an HTML file', 'documents:errors.unsupportedFile', () => new TextEncoder().encode('<html></html>')],
])('refuses %s with %s', async (_description, code, createBytes) => {
  await expect(insertAttachment(device, horseId, createBytes())).rejects.toMatchObject({ code });

  expect(await readStorage()).toEqual(EMPTY_STORAGE);
});

it.each(['write attachments/', 'insert into "attachments"'])('keeps nothing when %s fails', async (prefix) => {
  device.services.faults.failWhen((operation) => operation.startsWith(prefix));

  await expect(insertAttachment(device, horseId)).rejects.toThrow();

  expect(await readStorage()).toEqual(EMPTY_STORAGE);
});

it('changes only the title on a rename', async () => {
  const attachment = await insertAttachment(device, horseId);

  await renameAttachment(device.database, attachment.id, { title: ' DNA test ' });

  expect(await readStorage()).toEqual({ rows: [{ ...attachment, title: 'DNA test' }], paths: [attachment.path] });
});

it('deletes the file with its row', async () => {
  const attachment = await insertAttachment(device, horseId);

  await deleteAttachment(device.database, device.services, attachment.id);

  expect(await readStorage()).toEqual(EMPTY_STORAGE);
});

it('keeps the file when deleting its row fails', async () => {
  const attachment = await insertAttachment(device, horseId);
  device.services.faults.failWhen((operation) => operation.startsWith('delete from'));

  await expect(deleteAttachment(device.database, device.services, attachment.id)).rejects.toThrow();

  expect(await readStorage()).toEqual({ rows: [attachment], paths: [attachment.path] });
});

it('deletes the files with their horse', async () => {
  await insertAttachment(device, horseId);

  await deleteHorse(device.database, device.services, horseId);

  expect(await readStorage()).toEqual(EMPTY_STORAGE);
});

it('restores the file from a backup on another device', async () => {
  const { path } = await insertAttachment(device, horseId);
  const targetDevice = await createTestDevice();

  await restoreBackupText(targetDevice, await createBackupText(device));

  expect(await targetDevice.services.fileStore.getMd5(path)).toBe(await device.services.fileStore.getMd5(path));
});
