import type { PhotoFiles } from '@/models/horses/photo';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult = { status: 'picked'; photo: PhotoFiles } | { status: 'cancelled' } | { status: 'denied' };

/** A picked photo arrives as two JPEG files in the temporary directory of the `FileStore`. */
export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  /** Returns, once, a photo whose pick completed after Android destroyed the app's activity. */
  takePendingPhoto: () => Promise<PhotoFiles | null>;
}
