import { assessGeneticRisks } from '@/models/pedigree/geneticRisk';
import type { PedigreeHorse } from '@/models/pedigree/lineage';
import { type MatingPlan, type RankedStallion, rankStallions } from '@/models/pedigree/matingPlan';
import { buildPedigree, type Pedigree } from '@/models/pedigree/pedigree';
import type { Language } from '@/models/settings/settings';
import { sortByName } from '@/models/sorting';
import type { Database } from '@/storage/database';
import { queryRows } from '@/storage/rows';

import { loadGeneticProfiles } from './geneticTests';
import { loadLineage, requireHorse } from './lineage';

export interface HorsePedigree {
  horse: PedigreeHorse;
  pedigree: Pedigree;
}

export function getHorsePedigree(database: Database, horseId: string): Promise<HorsePedigree> {
  return database.read(async (session) => {
    const horsesById = await loadLineage(session, [horseId]);
    const horse = requireHorse(horsesById, horseId);
    return { horse, pedigree: buildPedigree(horsesById, horse) };
  });
}

export function getMatingPlan(database: Database, sireId: string, damId: string): Promise<MatingPlan> {
  return database.read(async (session) => {
    const horsesById = await loadLineage(session, [sireId, damId]);
    const getProfile = await loadGeneticProfiles(session, [sireId, damId]);
    return {
      sire: requireHorse(horsesById, sireId),
      dam: requireHorse(horsesById, damId),
      pedigree: buildPedigree(horsesById, { sireId, damId }),
      risks: assessGeneticRisks(getProfile(sireId), getProfile(damId)),
    };
  });
}

/** Ranks the grown stallions, own or external, that are neither archived nor pedigree-only. Ties are in name order. */
export function listRankedStallions(database: Database, mareId: string, language: Language): Promise<RankedStallion[]> {
  return database.read(async (session) => {
    const idRows = await queryRows<[id: string]>(
      session,
      "SELECT id FROM horses WHERE sex = 'stallion' AND archiveDate IS NULL AND NOT isPedigreeOnly AND NOT isFoal",
    );
    const stallionIds = idRows.flat();
    const horsesById = await loadLineage(session, [mareId, ...stallionIds]);
    const stallions = stallionIds.map((id) => requireHorse(horsesById, id));
    return rankStallions({
      horsesById,
      mareId: requireHorse(horsesById, mareId).id,
      stallions: sortByName(stallions, language),
      getProfile: await loadGeneticProfiles(session, [mareId, ...stallionIds]),
    });
  });
}
