import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalization } from '@/i18n/LocalizationProvider';
import type { GeneticProfile } from '@/models/pedigree/geneticTest';
import type { LinkSuggestion } from '@/models/pedigree/linkSuggestions';
import type { MatingPlan, RankedStallion } from '@/models/pedigree/matingPlan';
import type { Pedigree } from '@/models/pedigree/pedigree';
import type { Database } from '@/storage/database';
import { getGeneticProfile, saveGeneticProfile } from '@/storage/repositories/pedigree/geneticTests';
import { addAncestor, linkParent, listLinkSuggestions } from '@/storage/repositories/pedigree/parentLinks';
import {
  getHorsePedigree,
  getMatingPlan,
  type HorsePedigree,
  listRankedStallions,
} from '@/storage/repositories/pedigree/pedigrees';

import { type Commands, useCommands, useDatabaseQuery, useEditorQuery } from './database';

type WithSuggestions<Data> = Data & { suggestions: LinkSuggestion[] };

async function addSuggestions<Data extends { pedigree: Pedigree }>(
  database: Database,
  data: Data,
): Promise<WithSuggestions<Data>> {
  return { ...data, suggestions: await listLinkSuggestions(database, data.pedigree.nameOnlyParents) };
}

export function useHorsePedigree(horseId: string): UseQueryResult<WithSuggestions<HorsePedigree>> {
  return useDatabaseQuery(['horsePedigree', horseId], async (database) =>
    addSuggestions(database, await getHorsePedigree(database, horseId)),
  );
}

export function useMatingPlan(sireId: string, damId: string): UseQueryResult<WithSuggestions<MatingPlan>> {
  return useDatabaseQuery(['matingPlan', sireId, damId], async (database) =>
    addSuggestions(database, await getMatingPlan(database, sireId, damId)),
  );
}

export function useRankedStallions(mareId: string): UseQueryResult<RankedStallion[]> {
  const { language } = useLocalization();
  return useDatabaseQuery(['rankedStallions', mareId, language], (database) =>
    listRankedStallions(database, mareId, language),
  );
}

export function useGeneticProfile(horseId: string): UseQueryResult<GeneticProfile> {
  return useDatabaseQuery(['geneticProfile', horseId], (database) => getGeneticProfile(database, horseId));
}

export function useEditedGeneticProfile(horseId: string): UseQueryResult<GeneticProfile> {
  return useEditorQuery((database) => getGeneticProfile(database, horseId));
}

const PEDIGREE_COMMANDS = { addAncestor, linkParent, saveGeneticProfile };

export function usePedigreeCommands(): Commands<typeof PEDIGREE_COMMANDS> {
  return useCommands(PEDIGREE_COMMANDS);
}
