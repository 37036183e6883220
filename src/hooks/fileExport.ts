import { useAction } from '@/components/overlays/useAction';
import type { ExportedFile } from '@/documents/exportedFile';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { TEMPORARY_DIRECTORY } from '@/services/FileStore';
import { useServices } from '@/services/Services';

interface FileExporter {
  /** Creates the file, writes it to the temporary directory and opens the share sheet. A failure shows a message. */
  exportFile: (createFile: () => Promise<ExportedFile>) => void;
  isExporting: boolean;
}

export function useFileExport(): FileExporter {
  const { t } = useLocalization();
  const { fileStore, shareSheet } = useServices();
  const { runAction, isRunning } = useAction(t('finances:export.failedTitle'));

  async function shareFile({ fileName, mimeType, bytes }: ExportedFile): Promise<void> {
    const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
    await fileStore.writeBytes(path, bytes);
    await shareSheet.shareFile(path, mimeType);
  }

  return {
    exportFile: (createFile) => runAction(async () => shareFile(await createFile())),
    isExporting: isRunning,
  };
}
