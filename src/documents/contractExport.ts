import { createI18n } from '@/i18n/createI18n';
import { createLocalization } from '@/i18n/localization';
import { getContract } from '@/storage/repositories/sales/contractQueries';

import type { ContractContent } from './content/contractContent';
import type { DocumentContext } from './documentContext';
import { createFileName, createPdfExport, type ExportedFile, type PdfExport } from './exportedFile';

const DOCX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

// The renderers are imported on demand, so that startup evaluates neither them nor docx.

async function loadContent(context: DocumentContext, contractId: string): Promise<ContractContent> {
  const { createContractContent } = await import('./content/contractContent');
  const contract = await getContract(context.database, contractId);
  const contractLocalization = createLocalization(
    await createI18n(contract.language),
    context.services.appInfo.getDeviceLocale(),
    context.localization.today,
  );
  return createContractContent(contractLocalization, contract);
}

export async function createContractPdf(context: DocumentContext, contractId: string): Promise<PdfExport> {
  const { renderContract } = await import('./pdf/contract');
  const content = await loadContent(context, contractId);
  return createPdfExport(content.fileNameParts, renderContract(content));
}

export async function createContractDocx(context: DocumentContext, contractId: string): Promise<ExportedFile> {
  const { packContract } = await import('./word/contract');
  const content = await loadContent(context, contractId);
  const fileName = createFileName(content.fileNameParts, 'docx');
  return { fileName, mimeType: DOCX_MIME_TYPE, bytes: await packContract(content) };
}
