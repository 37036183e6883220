import type { PhotoFiles } from '@/models/horses/photo';
import { type FileStore, TEMPORARY_DIRECTORY } from '@/services/FileStore';
import type { PhotoPicker } from '@/services/PhotoPicker';

export interface FakePhotoPicker extends PhotoPicker {
  /** `interrupted` never answers, like a pick during which Android destroys the app, and leaves a pending photo. */
  behaviour: 'picked' | 'cancelled' | 'denied' | 'interrupted';
  /** Writes a new pair of temporary files, whose content differs from every earlier pair. */
  createPhoto: () => Promise<PhotoFiles>;
}

export function createFakePhotoPicker(fileStore: FileStore): FakePhotoPicker {
  let photoCount = 0;

  const picker: FakePhotoPicker = {
    behaviour: 'picked',
    async createPhoto() {
      const basePath = `${TEMPORARY_DIRECTORY}/picked-${++photoCount}`;
      const photo = { photoPath: `${basePath}.jpg`, thumbnailPath: `${basePath}-thumbnail.jpg` };
      await fileStore.writeBytes(photo.photoPath, Uint8Array.of(0xff, 0xd8, 0xff, photoCount, 1));
      await fileStore.writeBytes(photo.thumbnailPath, Uint8Array.of(0xff, 0xd8, 0xff, photoCount, 2));
      return photo;
    },
    async pickPhoto() {
      if (picker.behaviour === 'interrupted') return new Promise(() => undefined);
      return picker.behaviour === 'picked'
        ? { status: 'picked', photo: await picker.createPhoto() }
        : { status: picker.behaviour };
    },
    takePendingPhoto: async () => (picker.behaviour === 'interrupted' ? picker.createPhoto() : null),
  };
  return picker;
}
