import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { PHOTO_LONG_EDGE_PIXELS, type PhotoFiles, THUMBNAIL_LONG_EDGE_PIXELS } from '@/models/horses/photo';
import { type FileStore, TEMPORARY_DIRECTORY } from '@/services/FileStore';
import type { IdGenerator } from '@/services/IdGenerator';
import type { PhotoPicker } from '@/services/PhotoPicker';

const JPEG_QUALITY = 0.82;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

async function renderImage(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Always re-encodes, which converts HEIC and drops EXIF data such as the GPS position. Returns the JPEG's URI. */
async function saveAsJpeg(original: ImageRef, maxLongEdge: number): Promise<string> {
  const longEdge = Math.min(maxLongEdge, Math.max(original.width, original.height));
  const image = await renderImage(
    original,
    original.width >= original.height ? { width: longEdge } : { height: longEdge },
  );
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    image.release();
  }
}

export function createDevicePhotoPicker(fileStore: FileStore, idGenerator: IdGenerator): PhotoPicker {
  async function storePhoto(sourceUri: string): Promise<PhotoFiles> {
    const basePath = `${TEMPORARY_DIRECTORY}/${idGenerator.createId()}`;
    const photo = { photoPath: `${basePath}.jpg`, thumbnailPath: `${basePath}-thumbnail.jpg` };
    // The decoded image has its orientation applied; the picker's own width and height may be swapped or 0.
    const original = await renderImage(sourceUri);
    try {
      await fileStore.importFile(await saveAsJpeg(original, PHOTO_LONG_EDGE_PIXELS), photo.photoPath);
      await fileStore.importFile(await saveAsJpeg(original, THUMBNAIL_LONG_EDGE_PIXELS), photo.thumbnailPath);
    } finally {
      original.release();
    }
    return photo;
  }

  return {
    async pickPhoto(source) {
      // The system library picker needs no permission.
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
      return asset ? { status: 'picked', photo: await storePhoto(asset.uri) } : { status: 'cancelled' };
    },
    async takePendingPhoto() {
      const result = await ImagePicker.getPendingResultAsync();
      const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
      return asset ? storePhoto(asset.uri) : null;
    },
  };
}
