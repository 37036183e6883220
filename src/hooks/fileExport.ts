import { useAction } from '@/components/overlays/useAction';
import type { FileExport } from '@/documents/exportedFile';
import { shareExport } from '@/documents/shareExport';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/Services';

interface FileExporter {
  /** Creates the file, writes it to the temporary directory and opens the share sheet. A failure shows a message. */
  exportFile: (createFile: () => Promise<FileExport>) => void;
  isExporting: boolean;
}

export function useFileExport(): FileExporter {
  const { t } = useLocalization();
  const services = useServices();
  const { runAction, isRunning } = useAction(t('documents:export.failedTitle'));
  return {
    exportFile: (createFile) => runAction(async () => shareExport(services, await createFile())),
    isExporting: isRunning,
  };
}
