import { z } from 'zod';

export const PHOTO_LONG_EDGE_PIXELS = 1600;
export const THUMBNAIL_LONG_EDGE_PIXELS = 400;

export const photoFilesSchema = z.object({ photoPath: z.string(), thumbnailPath: z.string() });
export type PhotoFiles = z.infer<typeof photoFilesSchema>;

export function getPhotoFiles(horse: { photoPath: string | null; thumbnailPath: string | null }): PhotoFiles | null {
  const { photoPath, thumbnailPath } = horse;
  return photoPath && thumbnailPath ? { photoPath, thumbnailPath } : null;
}
