import type { HorseInput } from '@/models/horses/horse';
import { getPhotoFiles, type PhotoFiles } from '@/models/horses/photo';
import type { Database } from '@/storage/database';
import { getHorse, saveHorse, updateHorseColumns } from '@/storage/repositories/horses/horses';

import { deleteUnreferencedFiles, type FileServices, runWithStoredFilesLock } from './storedFiles';

export const PHOTO_DIRECTORY = 'photos';

type HorseWithPhoto = HorseInput & { photo: PhotoFiles | null };

function listPaths(photo: PhotoFiles | null): string[] {
  return photo ? [photo.photoPath, photo.thumbnailPath] : [];
}

async function saveRowAndFiles(
  database: Database,
  services: FileServices,
  { photo, ...input }: HorseWithPhoto,
  horseId?: string,
): Promise<string> {
  const oldPhoto = horseId === undefined ? null : getPhotoFiles(await getHorse(database, horseId));
  if (photo?.photoPath === oldPhoto?.photoPath) return saveHorse(database, input, horseId);

  const basePath = `${PHOTO_DIRECTORY}/${services.idGenerator.createId()}`;
  const newPhoto = { photoPath: `${basePath}.jpg`, thumbnailPath: `${basePath}-thumbnail.jpg` };
  try {
    if (photo) {
      // Copying leaves the picked files for a second attempt after a failed save.
      await services.fileStore.copyFile(photo.photoPath, newPhoto.photoPath);
      await services.fileStore.copyFile(photo.thumbnailPath, newPhoto.thumbnailPath);
    }
    const savedHorseId = await database.write(async (session) => {
      const id = await saveHorse(session, input, horseId);
      await updateHorseColumns(session, id, photo ? newPhoto : { photoPath: null, thumbnailPath: null });
      return id;
    });
    await deleteUnreferencedFiles(services, listPaths(oldPhoto));
    return savedHorseId;
  } catch (error) {
    await deleteUnreferencedFiles(services, listPaths(newPhoto));
    throw error;
  }
}

/**
 * Saves a horse with `photo`: its stored photo, a newly picked one, or null. New files are complete before the
 * commit and old ones are deleted after it, so a row never refers to a missing file. Returns the horse's id.
 */
export function saveHorseWithPhoto(
  database: Database,
  services: FileServices,
  input: HorseWithPhoto,
  horseId?: string,
): Promise<string> {
  return runWithStoredFilesLock(services.fileStore, () => saveRowAndFiles(database, services, input, horseId));
}
