import { createTestDevice, type TestDevice } from '@test/testDevice';

import { HORSE_INPUT_DEFAULTS } from '@/models/horses/horse';
import { getPhotoFiles } from '@/models/horses/photo';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';
import { getHorse } from '@/storage/repositories/horses/horses';

import { saveHorseWithPhoto } from './saveHorseWithPhoto';

async function saveWithNewPhoto({ database, services }: TestDevice, horseId?: string) {
  const values = {
    ...HORSE_INPUT_DEFAULTS,
    name: 'Bella',
    sex: 'mare' as const,
    photo: await services.photoPicker.createPhoto(),
  };
  return getHorse(database, await saveHorseWithPhoto(database, services, values, horseId));
}

it('keeps only the new files when a photo is replaced', async () => {
  const device = await createTestDevice();
  const { id } = await saveWithNewPhoto(device);

  const horse = await saveWithNewPhoto(device, id);

  expect(await device.services.fileStore.listFiles('photos')).toEqual([horse.photoPath, horse.thumbnailPath]);
});

it.each([/^COMMIT/, /^write .*thumbnail/])('keeps only the old files when %s fails', async (failingOperation) => {
  const device = await createTestDevice();
  const horse = await saveWithNewPhoto(device);
  device.services.faults.failWhen((operation) => failingOperation.test(operation) && !operation.includes('temporary'));

  await expect(saveWithNewPhoto(device, horse.id)).rejects.toThrow('disk is full');

  expect(await device.services.fileStore.listFiles('photos')).toEqual([horse.photoPath, horse.thumbnailPath]);
});

it('leaves an unchanged photo in place', async () => {
  const device = await createTestDevice();
  const horse = await saveWithNewPhoto(device);

  await saveHorseWithPhoto(device.database, device.services, { ...horse, photo: getPhotoFiles(horse) }, horse.id);

  expect(await device.services.fileStore.listFiles('photos')).toEqual([horse.photoPath, horse.thumbnailPath]);
});

it('deletes the files of a removed photo', async () => {
  const device = await createTestDevice();
  const horse = await saveWithNewPhoto(device);

  await saveHorseWithPhoto(device.database, device.services, { ...horse, photo: null }, horse.id);

  expect(await device.services.fileStore.listFiles('photos')).toEqual([]);
});

it('deletes the files with the horse', async () => {
  const device = await createTestDevice();
  const horse = await saveWithNewPhoto(device);

  await deleteHorse(device.database, device.services, horse.id);

  expect(await device.services.fileStore.listFiles('photos')).toEqual([]);
});
