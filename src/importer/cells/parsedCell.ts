import type { ProblemKind } from '@/models/importer/importRow';

export interface ParsedCell<Value> {
  value: Value | null;
  problem?: ProblemKind;
}
