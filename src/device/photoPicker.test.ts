import { createFakeServices } from '@dev/fakes/createFakeServices';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createDevicePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/picked.heic' }] };

interface Size {
  width: number;
  height: number;
}

/** Like the native module, `resize` keeps the aspect ratio and also upscales. */
function createPicker(originalSize: Size = { width: 800, height: 600 }) {
  const { fileStore, idGenerator } = createFakeServices();
  const savedImages: string[] = [];
  const unreleasedObjects = new Set<object>();
  const trackObject = (nativeObject: object) => {
    unreleasedObjects.add(nativeObject);
    return { ...nativeObject, release: () => unreleasedObjects.delete(nativeObject) };
  };
  (ImageManipulator.manipulate as jest.Mock).mockImplementation((source: string | Size) => {
    let { width, height } = typeof source === 'string' ? originalSize : source;
    const saveAsync = async ({ format }: { format: string }) => {
      savedImages.push(`${width}x${height}.${format}`);
      await fileStore.writeBytes('cache/image', Uint8Array.of(1));
      return { uri: fileStore.getUri('cache/image') };
    };
    return trackObject({
      resize(size: Partial<Size>) {
        const scale = size.width ? size.width / width : (size.height ?? height) / height;
        [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      },
      renderAsync: async () => trackObject({ width, height, saveAsync }),
    });
  });
  return { picker: createDevicePhotoPicker(fileStore, idGenerator), fileStore, savedImages, unreleasedObjects };
}

beforeEach(() => {
  jest.clearAllMocks();
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue(PICKED);
});

it.each([
  [{ width: 4000, height: 3000 }, ['1600x1200.jpeg', '400x300.jpeg']],
  [{ width: 3000, height: 4000 }, ['1200x1600.jpeg', '300x400.jpeg']],
  [{ width: 800, height: 600 }, ['800x600.jpeg', '400x300.jpeg']],
])('saves a photo of %j as %j', async (size, expectedImages) => {
  const { picker, savedImages } = createPicker(size);

  await picker.pickPhoto('library');

  expect(savedImages).toEqual(expectedImages);
});

it('releases every native image', async () => {
  const { picker, unreleasedObjects } = createPicker();

  await picker.pickPhoto('library');

  expect(unreleasedObjects.size).toBe(0);
});

it('does not launch the camera without permission', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await createPicker().picker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a cancelled pick', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });

  expect(await createPicker().picker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it('stores a pick that was pending at launch', async () => {
  (getPendingResultAsync as jest.Mock).mockResolvedValue(PICKED);
  const { picker, fileStore } = createPicker();

  const photo = await picker.takePendingPhoto();

  expect(await fileStore.listFiles('temporary')).toEqual([photo?.photoPath, photo?.thumbnailPath]);
});
