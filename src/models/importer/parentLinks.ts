import { groupItems } from '../collections';
import { isBirthOrderPossible } from '../horses/birthDate';
import { PARENT_SEXES, type ParentRole } from '../horses/horse';
import { collectLineage, findCycleCandidates } from '../pedigree/ancestrySearch';
import { createSearchKey } from '../searchText';
import type { HorseIdentity, ImportedHorse, ImportRow, ProblemKind } from './importRow';

interface Link {
  parentId: string | null;
  problem?: ProblemKind;
}

function findLink(horse: HorseIdentity, role: ParentRole, candidates: readonly HorseIdentity[]): Link {
  const [parent] = candidates;
  if (candidates.length > 1) return { parentId: null, problem: 'parentAmbiguous' };
  if (!parent?.sex) return { parentId: null };
  if (parent.id === horse.id) return { parentId: null, problem: 'parentCycle' };
  if (!PARENT_SEXES[role].includes(parent.sex)) return { parentId: null, problem: 'parentSex' };
  if (!isBirthOrderPossible(parent.birthDate, horse.birthDate)) return { parentId: null, problem: 'parentNotOlder' };
  return { parentId: parent.id };
}

function applyLinks(
  rows: readonly ImportRow[],
  getLink: (horse: ImportedHorse, role: ParentRole, parentName: string) => Link,
): ImportRow[] {
  return rows.map((row) => {
    if (!row.isIncluded) return row;
    const horse = { ...row.horse };
    const problems = [...row.problems];
    for (const role of ['sire', 'dam'] as const) {
      const parentName = horse[`${role}Name`];
      if (parentName === null) continue;
      const { parentId, problem } = getLink(horse, role, parentName);
      horse[`${role}Id`] = parentId;
      if (problem) problems.push({ kind: problem, value: parentName });
    }
    return { ...row, horse, problems };
  });
}

/** Removes every link of a cycle, because the file does not tell which of them is wrong. */
function unlinkCycles(rows: ImportRow[]): ImportRow[] {
  const candidates = findCycleCandidates(new Map(rows.map(({ horse }) => [horse.id, horse])));
  if (candidates.size === 0) return rows;
  return applyLinks(rows, (horse, role) => {
    const parentId = horse[`${role}Id`];
    const isCyclic =
      parentId !== null && candidates.has(horse.id) && collectLineage(candidates, [parentId]).has(horse.id);
    return isCyclic ? { parentId: null, problem: 'parentCycle' } : { parentId };
  });
}

/** Links a parent when its name is unique among included rows and stored horses, and sex, age and ancestry allow it. */
export function linkParents(rows: readonly ImportRow[], storedHorses: readonly HorseIdentity[]): ImportRow[] {
  const includedHorses = rows.filter((row) => row.isIncluded).map((row) => row.horse);
  const horsesByName = groupItems([...storedHorses, ...includedHorses], (horse) => createSearchKey(horse.name));
  return unlinkCycles(
    applyLinks(rows, (horse, role, parentName) =>
      findLink(horse, role, horsesByName.get(createSearchKey(parentName)) ?? []),
    ),
  );
}
