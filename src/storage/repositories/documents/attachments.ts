import { type Attachment, type AttachmentInput, attachmentInputSchema } from '@/models/documents/attachment';
import {
  assertAttachmentSize,
  detectFileFormat,
  FILE_HEADER_BYTE_COUNT,
  type FileFormat,
} from '@/models/documents/attachmentFile';
import type { FileStore } from '@/services/FileStore';
import type { Database } from '@/storage/database';
import { deleteUnreferencedFiles, type FileServices, runWithStoredFilesLock } from '@/storage/photos/storedFiles';
import { listDatedRecords } from '@/storage/repositories/care/datedRecords';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { attachments, horses } from '@/storage/schema';

export const ATTACHMENT_DIRECTORY = 'attachments';

interface NewAttachment extends AttachmentInput {
  horseId: string;
  /** A temporary file, which is moved on success and deleted on failure. */
  sourcePath: string;
}

export function getAttachment(database: Database, attachmentId: string): Promise<Attachment> {
  return getRow(database, attachments, attachmentId);
}

/** Lists the horse's attachments, newest first. */
export function listAttachments(database: Database, horseId: string): Promise<Attachment[]> {
  return listDatedRecords(database, attachments, horseId);
}

async function readFileFormat(fileStore: FileStore, path: string): Promise<FileFormat> {
  const reader = await fileStore.openReader(path);
  try {
    return detectFileFormat(await reader.readChunk(FILE_HEADER_BYTE_COUNT));
  } finally {
    await reader.close();
  }
}

/** The file is stored before the commit, so a row never refers to a missing file. Returns the attachment's id. */
export function addAttachment(database: Database, services: FileServices, input: NewAttachment): Promise<string> {
  const { fileStore, idGenerator } = services;
  const { horseId, sourcePath } = input;
  return runWithStoredFilesLock(fileStore, async () => {
    const cleanupPaths = [sourcePath];
    try {
      const { title } = attachmentInputSchema.parse(input);
      const sizeBytes = await fileStore.getSize(sourcePath);
      assertAttachmentSize(sizeBytes);
      const { kind, extension } = await readFileFormat(fileStore, sourcePath);
      const path = `${ATTACHMENT_DIRECTORY}/${idGenerator.createId()}.${extension}`;
      cleanupPaths.push(path);
      await fileStore.moveFile(sourcePath, path);
      return await database.write(async (session) => {
        await getRow(session, horses, horseId);
        const values = { horseId, date: session.getToday(), title, kind, path, sizeBytes };
        return saveRow(session, attachments, undefined, values);
      });
    } catch (error) {
      await deleteUnreferencedFiles(services, cleanupPaths);
      throw error;
    }
  });
}

export function renameAttachment(database: Database, attachmentId: string, input: AttachmentInput): Promise<void> {
  return database.write(async (session) => {
    const { id, ...storedValues } = await getAttachment(session, attachmentId);
    await saveRow(session, attachments, id, { ...storedValues, ...attachmentInputSchema.parse(input) });
  });
}

export function deleteAttachment(database: Database, services: FileServices, attachmentId: string): Promise<void> {
  return runWithStoredFilesLock(services.fileStore, async () => {
    const { path } = await getAttachment(database, attachmentId);
    await deleteRow(database, attachments, attachmentId);
    await deleteUnreferencedFiles(services, [path]);
  });
}
