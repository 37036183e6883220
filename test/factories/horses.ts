import { HORSE_INPUT_DEFAULTS, type HorseInput } from '@/models/horses/horse';
import type { Database } from '@/storage/database';
import { getHorse, saveHorse } from '@/storage/repositories/horses/horses';

export async function insertMare(database: Database, overrides: Partial<HorseInput> = {}) {
  return getHorse(
    database,
    await saveHorse(database, { ...HORSE_INPUT_DEFAULTS, name: 'Bella', sex: 'mare', ...overrides }),
  );
}

export function insertStallion(database: Database, overrides: Partial<HorseInput> = {}) {
  return insertMare(database, { name: 'Comet', sex: 'stallion', ...overrides });
}

export function insertFoal(database: Database, overrides: Partial<HorseInput> = {}) {
  return insertMare(database, { name: 'Cinnamon', isFoal: true, birthDate: '2025-05-18', ...overrides });
}
