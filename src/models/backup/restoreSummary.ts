import type { Instant } from '../dates';

/** The tables that the summary lists by name. It adds up all others as `otherRecords`. */
export const SUMMARY_TABLE_NAMES = ['horses', 'coverings', 'foalings', 'healthRecords', 'transactions'] as const;
export const SUMMARY_CATEGORIES = [...SUMMARY_TABLE_NAMES, 'otherRecords', 'files'] as const;
export type SummaryCounts = Record<(typeof SUMMARY_CATEGORIES)[number], number>;

/** What the user sees before confirming a restore. */
export interface RestoreSummary {
  createdAt: Instant;
  backupCounts: SummaryCounts;
  /** Null when the current database cannot be opened. */
  currentCounts: SummaryCounts | null;
  missingFileCount: number;
  hasSafetyBackup: boolean;
}

export type BackupPhase = 'saving' | 'downloading' | 'validating' | 'savingSafetyBackup' | 'replacing';
