import { readFileSync } from 'node:fs';

import { utils, write } from 'xlsx';

import { openHorseSheet } from '@/importer/parseHorseSheet';
import type { PreviewOptions } from '@/models/importer/importPreview';
import type { StoredIdentity } from '@/models/importer/importRow';

export function encodeText(text: string) {
  return new Uint8Array(Buffer.from(text));
}

export function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(`${__dirname}/../fixtures/importer/${fileName}`));
}

export function createXlsx(rowsBySheetName: Record<string, unknown[][]>, { date1904 = false } = {}) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, rows] of Object.entries(rowsBySheetName))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return new Uint8Array(write(workbook, { type: 'array', compression: true }) as ArrayBuffer);
}

/** Previews a file, given as bytes or CSV text, on 23 January 2026. */
export async function previewFile(content: string | Uint8Array, options: Partial<PreviewOptions> = {}) {
  const bytes = typeof content === 'string' ? encodeText(content) : content;
  const createPreview = await openHorseSheet({ bytes, fileName: 'herd', language: 'en' });
  return createPreview({ today: '2026-01-23', storedHorses: [], choices: {}, ...options });
}

/** Previews the mare Bella with one further cell, and returns her row. */
export async function previewCell(header: string, text: string) {
  return (await previewFile(`Name;Sex;${header}\nBella;Mare;${text}`)).rows[0];
}

export function createStoredIdentity(overrides: Partial<StoredIdentity> = {}): StoredIdentity {
  return {
    id: 'stored-1',
    name: 'Bella',
    sex: 'mare',
    birthDate: null,
    microchip: null,
    registrationNo: null,
    sireName: null,
    damName: null,
    isPedigreeOnly: false,
    ...overrides,
  };
}
