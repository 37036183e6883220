import type { HorseDocumentKind } from '@/models/documents/horseDocuments';
import type { PrintJob } from '@/services/PdfPrinter';
import { listDueItems } from '@/storage/repositories/care/dueItems';
import { getFoalOverview } from '@/storage/repositories/care/foalOverview';
import { listHealthRecords } from '@/storage/repositories/care/healthRecords';
import { listMeasurements } from '@/storage/repositories/care/measurements';
import { getHorseDetail } from '@/storage/repositories/horses/horseDetail';
import { getHorsePedigree, getMatingPlan } from '@/storage/repositories/pedigree/pedigrees';
import { getSettings } from '@/storage/repositories/settings/settings';

import type { PrintedHorse } from './content/horseFields';
import type { DocumentContext } from './documentContext';
import { createPdfExport, type PdfExport } from './exportedFile';

// The renderers are imported on demand, so that startup does not evaluate them.

/** An unreadable photo is logged and left out, because the document is complete without it. */
async function loadHorse({ database, services }: DocumentContext, horseId: string): Promise<PrintedHorse> {
  const horse = await getHorseDetail(database, horseId);
  try {
    return { ...horse, photoBase64: horse.photoPath && (await services.fileStore.readBase64(horse.photoPath)) };
  } catch (error) {
    services.logger.logError(`Reading ${horse.photoPath}`, error);
    return { ...horse, photoBase64: null };
  }
}

async function createPedigreeJob({ database, localization }: DocumentContext, horse: PrintedHorse): Promise<PrintJob> {
  const { renderHorsePedigree } = await import('./pdf/pedigree');
  const { pedigree } = await getHorsePedigree(database, horse.id);
  return renderHorsePedigree(localization, { stable: await getSettings(database), horse, pedigree });
}

async function createFoalJob({ database, localization }: DocumentContext, horse: PrintedHorse): Promise<PrintJob> {
  const { renderFoalRecord } = await import('./pdf/foalRecord');
  return renderFoalRecord(localization, {
    horse,
    stable: await getSettings(database),
    parents: (await getHorsePedigree(database, horse.id)).pedigree.tree,
    overview: await getFoalOverview(database, horse.id),
    measurements: await listMeasurements(database, horse.id),
    treatments: await listHealthRecords(database, horse.id),
  });
}

async function createHealthJob({ database, localization }: DocumentContext, horse: PrintedHorse): Promise<PrintJob> {
  const { renderHealthRecord } = await import('./pdf/healthRecord');
  return renderHealthRecord(localization, {
    horse,
    stable: await getSettings(database),
    dueItems: await listDueItems(database, { horseId: horse.id }),
    treatments: await listHealthRecords(database, horse.id),
    measurements: await listMeasurements(database, horse.id),
  });
}

const JOB_FACTORIES = { pedigree: createPedigreeJob, foalRecord: createFoalJob, healthRecord: createHealthJob };

export async function createHorsePdf(
  context: DocumentContext,
  kind: HorseDocumentKind,
  horseId: string,
): Promise<PdfExport> {
  const horse = await loadHorse(context, horseId);
  const title = context.localization.t(`documents:titles.${kind}`);
  return createPdfExport([title, horse.name], await JOB_FACTORIES[kind](context, horse));
}

export async function createMatingPdf(context: DocumentContext, sireId: string, damId: string): Promise<PdfExport> {
  const { database, localization } = context;
  const { renderMatingPedigree } = await import('./pdf/pedigree');
  const { pedigree } = await getMatingPlan(database, sireId, damId);
  const sire = await loadHorse(context, sireId);
  const dam = await loadHorse(context, damId);
  return createPdfExport(
    [localization.t('documents:titles.mating'), sire.name, dam.name],
    renderMatingPedigree(localization, { stable: await getSettings(database), sire, dam, pedigree }),
  );
}
