import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { createAttachmentExport } from '@/documents/attachmentExport';
import { createContractDocx, createContractPdf } from '@/documents/contractExport';
import type { FileExport } from '@/documents/exportedFile';
import { createHorsePdf, createMatingPdf } from '@/documents/horseExports';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Attachment } from '@/models/documents/attachment';
import type { HorseDocumentKind } from '@/models/documents/horseDocuments';
import type { ContractWithPayments } from '@/models/sales/sale';
import { useServices } from '@/services/Services';
import { listAttachments } from '@/storage/repositories/documents/attachments';
import { listHorseContracts } from '@/storage/repositories/sales/contractQueries';

import { useDatabase, useDatabaseQuery } from './database';
import { useFileExport } from './fileExport';

export function useHorseDocuments(
  horseId: string,
): UseQueryResult<{ contracts: ContractWithPayments[]; attachments: Attachment[] }> {
  return useDatabaseQuery(['horseDocuments', horseId], async (database) => ({
    contracts: await listHorseContracts(database, horseId),
    attachments: await listAttachments(database, horseId),
  }));
}

type ExportKind = HorseDocumentKind | 'mating' | 'contractPdf' | 'contractDocx' | 'attachment';

/** Runs one export at a time, because overlapping shares throw on Android. A screen's controls share one exporter. */
export interface DocumentExporter {
  /** The export in progress, if any. */
  activeKind: ExportKind | null;
  exportHorseDocument: (kind: HorseDocumentKind, horseId: string) => void;
  exportMating: (sireId: string, damId: string) => void;
  exportContractPdf: (contractId: string) => void;
  exportContractDocx: (contractId: string) => void;
  exportAttachment: (attachment: Attachment, horseName: string) => void;
}

export function useDocumentExporter(): DocumentExporter {
  const context = { database: useDatabase(), services: useServices(), localization: useLocalization() };
  const { exportFile, isExporting } = useFileExport();
  const [latestKind, setLatestKind] = useState<ExportKind | null>(null);

  function startExport(kind: ExportKind, createFile: () => FileExport | Promise<FileExport>): void {
    exportFile(async () => {
      setLatestKind(kind);
      return createFile();
    });
  }

  return {
    activeKind: isExporting ? latestKind : null,
    exportHorseDocument: (kind, horseId) => startExport(kind, () => createHorsePdf(context, kind, horseId)),
    exportMating: (sireId, damId) => startExport('mating', () => createMatingPdf(context, sireId, damId)),
    exportContractPdf: (contractId) => startExport('contractPdf', () => createContractPdf(context, contractId)),
    exportContractDocx: (contractId) => startExport('contractDocx', () => createContractDocx(context, contractId)),
    exportAttachment: (attachment, horseName) =>
      startExport('attachment', () => createAttachmentExport(attachment, horseName)),
  };
}
