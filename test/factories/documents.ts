import { createSamplePdf } from '@dev/demo/samplePdf';
import { strFromU8, unzipSync } from 'fflate';

import { addAttachment, getAttachment } from '@/storage/repositories/documents/attachments';

import { createTestLocalization, type TestDevice } from '../testDevice';

export const PDF_BYTES = createSamplePdf('Passport');

const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

export async function createDocumentContext({ database, services }: TestDevice) {
  return { database, services, localization: await createTestLocalization() };
}

/** By default a PDF titled "Passport". */
export async function insertAttachment({ database, services }: TestDevice, horseId: string, bytes = PDF_BYTES) {
  const sourcePath = 'temporary/picked';
  await services.fileStore.writeBytes(sourcePath, bytes);
  return getAttachment(database, await addAttachment(database, services, { horseId, title: 'Passport', sourcePath }));
}

/** Returns the visible text of HTML or XML, with one space in place of each run of tags and white space. */
export function readMarkupText(markup: string) {
  return markup
    .replace(/<head>.*<\/head>/s, '')
    .replace(/(<[^>]*>|\s|&#160;)+/g, ' ')
    .replace(/&#?(\w+);/g, (_entity, name: string) => NAMED_ENTITIES[name] ?? String.fromCharCode(Number(name)))
    .trim();
}

/** Reads a file that the fake `PdfPrinter` wrote. */
export function readPrintedText(bytes: Uint8Array = new Uint8Array()) {
  return readMarkupText(strFromU8(bytes));
}

export function readDocxPart(bytes: Uint8Array, partName: string) {
  return strFromU8(unzipSync(bytes)[partName] ?? new Uint8Array());
}

export function readDocxText(bytes: Uint8Array = new Uint8Array()) {
  return readMarkupText(readDocxPart(bytes, 'word/document.xml'));
}
