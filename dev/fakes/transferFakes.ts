import type { Clipboard } from '@/services/Clipboard';
import type { FilePicker } from '@/services/FilePicker';
import { type FileStore, getBaseName, TEMPORARY_DIRECTORY } from '@/services/FileStore';
import type { MailComposer, MailDraft } from '@/services/MailComposer';
import type { ShareSheet } from '@/services/ShareSheet';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** Answers each pick with the next of `queuedFiles`, and cancels when there is none. */
export function createFakeFilePicker(fileStore: FileStore): FilePicker & { queuedFiles: NamedFile[] } {
  const queuedFiles: NamedFile[] = [];
  let pickCount = 0;
  return {
    queuedFiles,
    async pickFile() {
      const file = queuedFiles.shift();
      if (!file) return null;
      const path = `${TEMPORARY_DIRECTORY}/picked-file-${++pickCount}`;
      await fileStore.writeBytes(path, file.bytes);
      return { path, name: file.name, sizeBytes: file.bytes.length };
    },
  };
}

export function createFakeShareSheet(
  fileStore: FileStore,
): ShareSheet & { sharedFiles: (NamedFile & { mimeType: string })[] } {
  const sharedFiles: (NamedFile & { mimeType: string })[] = [];
  return {
    sharedFiles,
    async shareFile(path, mimeType) {
      sharedFiles.push({
        name: getBaseName(path),
        mimeType,
        bytes: await fileStore.readBytes(path),
      });
    },
  };
}

export function createFakeMailComposer(): MailComposer & { hasAccount: boolean; drafts: MailDraft[] } {
  const composer = {
    hasAccount: true,
    drafts: new Array<MailDraft>(),
    async openDraft(draft: MailDraft): ReturnType<MailComposer['openDraft']> {
      if (!composer.hasAccount) return 'unavailable';
      composer.drafts.push(draft);
      return 'opened';
    },
  };
  return composer;
}

export function createFakeClipboard(): Clipboard & { copiedTexts: string[] } {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: async (text) => void copiedTexts.push(text) };
}
