import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { type Attachment, type AttachmentInput, createAttachmentTitle } from '@/models/documents/attachment';
import { ATTACHMENT_MIME_TYPES } from '@/models/documents/attachmentFile';
import type { PhotoPickResult, PhotoSource } from '@/services/PhotoPicker';
import { useServices } from '@/services/Services';
import { deleteUnreferencedFiles } from '@/storage/photos/storedFiles';
import {
  addAttachment,
  deleteAttachment,
  getAttachment,
  renameAttachment,
} from '@/storage/repositories/documents/attachments';

import { useDatabase, useEditorQuery } from './database';

export type PickStatus = PhotoPickResult['status'];

interface AttachmentCommands {
  attachPhoto: (horseId: string, source: PhotoSource) => Promise<PickStatus>;
  attachFile: (horseId: string) => Promise<PickStatus>;
  renameAttachment: (attachmentId: string, input: AttachmentInput) => Promise<void>;
  deleteAttachment: (attachmentId: string) => Promise<void>;
}

export function useEditedAttachment(attachmentId: string): UseQueryResult<Attachment> {
  return useEditorQuery((database) => getAttachment(database, attachmentId));
}

export function useAttachmentCommands(): AttachmentCommands {
  const { t } = useLocalization();
  const database = useDatabase();
  const services = useServices();
  return {
    async attachPhoto(horseId, source) {
      const result = await services.photoPicker.pickPhoto(source);
      if (result.status !== 'picked') return result.status;
      await deleteUnreferencedFiles(services, [result.photo.thumbnailPath]);
      const title = t('documents:attachments.kinds.photo');
      await addAttachment(database, services, { horseId, title, sourcePath: result.photo.photoPath });
      return 'picked';
    },
    async attachFile(horseId) {
      const file = await services.filePicker.pickFile(ATTACHMENT_MIME_TYPES);
      if (file === null) return 'cancelled';
      const title = createAttachmentTitle(file.name) ?? t('documents:attachments.editorTitle');
      await addAttachment(database, services, { horseId, title, sourcePath: file.path });
      return 'picked';
    },
    renameAttachment: (attachmentId, input) => renameAttachment(database, attachmentId, input),
    deleteAttachment: (attachmentId) => deleteAttachment(database, services, attachmentId),
  };
}
