import type { ParentsById } from './ancestryGraph';

function listParentIds(parentsById: ParentsById, id: string): string[] {
  const parents = parentsById.get(id);
  return parents ? [parents.sireId, parents.damId].filter((parentId) => parentId !== null) : [];
}

/** Returns `horseIds` and the ids of all their ancestors. */
export function collectLineage(parentsById: ParentsById, horseIds: Iterable<string>): Set<string> {
  const lineage = new Set(horseIds);
  // Iterating a Set also visits the entries added meanwhile.
  for (const id of lineage) for (const parentId of listParentIds(parentsById, id)) lineage.add(parentId);
  return lineage;
}

/** Repeatedly removes horses without offspring (Kahn's algorithm). Only cycles and their ancestors remain. */
export function findCycleCandidates(parentsById: ParentsById): ParentsById {
  const horseIds = [...parentsById.keys()];
  const offspringCounts = new Map<string, number>();
  for (const parentId of horseIds.flatMap((id) => listParentIds(parentsById, id))) {
    offspringCounts.set(parentId, (offspringCounts.get(parentId) ?? 0) + 1);
  }

  const candidates = new Map(parentsById);
  const queue = horseIds.filter((id) => !offspringCounts.has(id));
  for (const id of queue) {
    candidates.delete(id);
    for (const parentId of listParentIds(parentsById, id)) {
      const offspringCount = (offspringCounts.get(parentId) ?? 0) - 1;
      offspringCounts.set(parentId, offspringCount);
      if (offspringCount === 0) queue.push(parentId);
    }
  }
  return candidates;
}
