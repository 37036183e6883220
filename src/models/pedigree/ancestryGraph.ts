export interface Parents {
  sireId: string | null;
  damId: string | null;
}

/** An id without an entry is a founder. */
export type ParentsById = ReadonlyMap<string, Parents>;

export interface AncestryNode {
  id: string;
  sire: AncestryNode | null;
  dam: AncestryNode | null;
}

/** Lists `rootIds` and their ancestors, each after its parents. The search is depth-first, without recursion. */
export function sortAncestry(parentsById: ParentsById, rootIds: readonly string[]): AncestryNode[] {
  const nodesById = new Map<string | null, AncestryNode>();
  const isPending = (id: string | null): id is string => id !== null && !nodesById.has(id);
  for (const rootId of rootIds) {
    const path = [rootId].filter(isPending);
    for (let id = path.pop(); id !== undefined; id = path.pop()) {
      const { sireId = null, damId = null } = parentsById.get(id) ?? {};
      if (isPending(sireId)) path.push(id, sireId);
      else if (isPending(damId)) path.push(id, damId);
      else nodesById.set(id, { id, sire: nodesById.get(sireId) ?? null, dam: nodesById.get(damId) ?? null });
      if (path.length > parentsById.size + 1) {
        throw new Error(`Expected parentsById without cycles, but horse ${id} is its own ancestor`);
      }
    }
  }
  return [...nodesById.values()];
}

/** Returns the share of genes that the horse `startId` inherits from each of its ancestors in `sortedNodes`. */
export function calculateGeneShares(sortedNodes: readonly AncestryNode[], startId: string): Map<string, number> {
  const geneShares = new Map([[startId, 1]]);
  for (const { id, sire, dam } of [...sortedNodes].reverse()) {
    const geneShare = geneShares.get(id);
    if (geneShare === undefined) continue;
    if (sire) geneShares.set(sire.id, (geneShares.get(sire.id) ?? 0) + geneShare / 2);
    if (dam) geneShares.set(dam.id, (geneShares.get(dam.id) ?? 0) + geneShare / 2);
  }
  return geneShares;
}

/** One horse's row of the additive relationship matrix. The matrix is symmetric, so `index` is also its column. */
interface MatrixRow {
  index: number;
  values: number[];
}

/**
 * Returns the inbreeding coefficient of each of `sortedNodes` by the tabular method. A horse's row is reused after its
 * last offspring, so the matrix is as wide as a few generations, not as the whole pedigree.
 */
export function calculateCoefficients(sortedNodes: readonly AncestryNode[]): Map<string, number> {
  const lastOffspring = new Map<AncestryNode | null, AncestryNode>();
  for (const node of sortedNodes) lastOffspring.set(node.sire, node).set(node.dam, node);

  const coefficients = new Map<string, number>();
  const rowsByNode = new Map<AncestryNode | null, MatrixRow>();
  const freeRows: MatrixRow[] = [];
  for (const node of sortedNodes) {
    const sireValues = rowsByNode.get(node.sire)?.values ?? [];
    const damRow = rowsByNode.get(node.dam);
    const damValues = damRow?.values ?? [];
    const row = freeRows.pop() ?? { index: rowsByNode.size, values: [] };
    for (const { index, values } of rowsByNode.values()) {
      const relationship = ((sireValues[index] ?? 0) + (damValues[index] ?? 0)) / 2;
      row.values[index] = relationship;
      values[row.index] = relationship;
    }
    const coefficient = damRow ? (sireValues[damRow.index] ?? 0) / 2 : 0;
    row.values[row.index] = 1 + coefficient;
    coefficients.set(node.id, coefficient);
    rowsByNode.set(node, row);

    for (const parent of [node.sire, node.dam]) {
      const parentRow = rowsByNode.get(parent);
      if (!parentRow || lastOffspring.get(parent) !== node) continue;
      rowsByNode.delete(parent);
      freeRows.push(parentRow);
    }
  }
  return coefficients;
}
