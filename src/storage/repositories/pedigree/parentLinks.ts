import { HORSE_INPUT_DEFAULTS } from '@/models/horses/horse';
import type { NameOnlyParent } from '@/models/pedigree/lineage';
import { type LinkSuggestion, type ParentTarget, suggestLinks } from '@/models/pedigree/linkSuggestions';
import { createSearchKey } from '@/models/searchText';
import type { Database } from '@/storage/database';
import { getHorse, saveHorse } from '@/storage/repositories/horses/horses';
import { queryRows } from '@/storage/rows';

import { loadLineage } from './lineage';

export function listLinkSuggestions(database: Database, parents: readonly NameOnlyParent[]): Promise<LinkSuggestion[]> {
  return database.read(async (session) => {
    if (parents.length === 0) return [];
    // SQLite cannot compare without accents, so the names are matched here.
    const nameKeys = new Set(parents.map(({ name }) => createSearchKey(name)));
    const rows = await queryRows<[id: string, name: string]>(session, 'SELECT id, name FROM horses');
    const matchingIds = rows.filter((row) => nameKeys.has(createSearchKey(row[1]))).map((row) => row[0]);
    return suggestLinks(await loadLineage(session, matchingIds), parents);
  });
}

/** Makes `parentId` the parent of every offspring in `target`, or of none if `saveHorse` refuses one of the links. */
export function linkParent(database: Database, target: ParentTarget, parentId: string): Promise<void> {
  return database.write(async (session) => {
    for (const { id } of target.offspring) {
      await saveHorse(session, { ...(await getHorse(session, id)), [`${target.role}Id`]: parentId }, id);
    }
  });
}

/** Creates a pedigree-only horse as the parent of every offspring in `target`. Returns its id. */
export function addAncestor(database: Database, target: ParentTarget, name: string): Promise<string> {
  return database.write(async (session) => {
    const sex = target.role === 'sire' ? 'stallion' : 'mare';
    const ancestorId = await saveHorse(session, { ...HORSE_INPUT_DEFAULTS, name, sex, isPedigreeOnly: true });
    await linkParent(session, target, ancestorId);
    return ancestorId;
  });
}
