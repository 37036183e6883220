import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/FilePicker';
import { type FileStore, TEMPORARY_DIRECTORY } from '@/services/FileStore';
import type { IdGenerator } from '@/services/IdGenerator';

export function createDeviceFilePicker(fileStore: FileStore, idGenerator: IdGenerator): FilePicker {
  return {
    async pickFile(mimeTypes = ['*/*']) {
      const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const path = `${TEMPORARY_DIRECTORY}/${idGenerator.createId()}`;
      await fileStore.importFile(asset.uri, path);
      return { path, name: asset.name, sizeBytes: await fileStore.getSize(path) };
    },
  };
}
