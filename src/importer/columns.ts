import {
  type ColumnTarget,
  type ImportChoices,
  type ImportColumn,
  isExclusiveTarget,
} from '@/models/importer/importPreview';

import type { Table } from './readTables';
import type { SheetRow } from './sheet';

/** Returns the first non-empty value of each column. */
function collectSamples(rows: readonly SheetRow[]): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) cells.forEach((cell, index) => (samples[index] ||= cell));
  return samples;
}

/** Assigns a target to each non-empty column. One without a field of its own goes to the notes, so nothing is lost. */
export function mapColumns(table: Table, { targetByColumnIndex = {} }: ImportChoices): ImportColumn[] {
  const usedTargets = new Set<ColumnTarget>(Object.values(targetByColumnIndex));

  function claimDefaultTarget(index: number): ColumnTarget | null {
    const target = table.header?.targets[index];
    if (!target || (isExclusiveTarget(target) && usedTargets.has(target))) return null;
    usedTargets.add(target);
    return target;
  }

  return collectSamples(table.rows).flatMap((sample, index) => {
    if (sample === '') return [];
    const target = targetByColumnIndex[index] ?? claimDefaultTarget(index);
    const header = table.headerCells[index]?.replace(/\s+/g, ' ') ?? '';
    return { index, header, sample, target: target ?? 'notes', isUnmapped: target === null };
  });
}

/** Returns the distinct non-empty values of `columns`. */
export function listColumnValues(rows: readonly SheetRow[], columns: readonly ImportColumn[] = []): string[] {
  const values = columns.flatMap(({ index }) => rows.map(({ cells }) => cells[index] ?? ''));
  return [...new Set(values)].filter(Boolean);
}
