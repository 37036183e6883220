export type ParentLinks = [horseId: string, sireId: string | null, damId: string | null];

/** Kahn's algorithm: repeatedly removes horses without remaining offspring. Only a cycle leaves any behind. */
export function hasAncestryCycle(links: readonly ParentLinks[]): boolean {
  const parentIdsByHorse = new Map(
    links.map(([id, ...parentIds]) => [id, parentIds.filter((value) => value !== null)]),
  );
  const offspringCounts = new Map<string, number>();
  for (const parentId of [...parentIdsByHorse.values()].flat()) {
    offspringCounts.set(parentId, (offspringCounts.get(parentId) ?? 0) + 1);
  }

  const removableIds = [...parentIdsByHorse.keys()].filter((id) => !offspringCounts.has(id));
  for (const horseId of removableIds) {
    for (const parentId of parentIdsByHorse.get(horseId) ?? []) {
      const offspringCount = (offspringCounts.get(parentId) ?? 0) - 1;
      offspringCounts.set(parentId, offspringCount);
      if (offspringCount === 0) removableIds.push(parentId);
    }
    parentIdsByHorse.delete(horseId);
  }
  return parentIdsByHorse.size > 0;
}
