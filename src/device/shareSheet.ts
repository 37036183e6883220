import { shareAsync } from 'expo-sharing';

import type { FileStore } from '@/services/FileStore';
import type { ShareSheet } from '@/services/ShareSheet';

export function createDeviceShareSheet(fileStore: FileStore): ShareSheet {
  return { shareFile: (path, mimeType) => shareAsync(fileStore.getUri(path), { mimeType }) };
}
