import { getLocalDate } from '@/models/dates';
import type { ImportPreview, PreviewBuilder } from '@/models/importer/importPreview';
import type { Language } from '@/models/settings/settings';

import { buildPreview } from './buildPreview';
import { createEncodingQuestion } from './encodingQuestion';
import { readTables, type SheetFile } from './readTables';

interface HorseSheetInput extends SheetFile {
  /** The app's language. It decides a colour word when the header fits several languages, but never a sex or a date. */
  language: Language;
}

/** Reads the file once, and returns a function that builds its preview for any choices of the user. */
export async function openHorseSheet({ language, ...file }: HorseSheetInput): Promise<PreviewBuilder> {
  const tables = await readTables(file);
  const encodingQuestion = createEncodingQuestion(file, tables);
  return (options) => buildPreview({ tables, language, encodingQuestion }, options);
}

/** Resolves to the default preview: an empty stable and no answers. A refused file rejects with a `DomainError`. */
export async function parseHorseSheet(input: HorseSheetInput): Promise<ImportPreview> {
  const createPreview = await openHorseSheet(input);
  return createPreview({ today: getLocalDate(new Date()), storedHorses: [], choices: {} });
}
