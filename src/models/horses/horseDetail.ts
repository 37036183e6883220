import type { Horse } from './horse';
import type { HorseListItem } from './horseList';

/** A horse whose `sireName` and `damName` also hold the names of linked parents. */
export type HorseDetail = Horse & Pick<HorseListItem, 'mareState'> & { winCount: number };

/** The tables whose rows are deleted with their horse. A test keeps the list equal to the schema's cascades. */
export const OWN_RECORD_TABLES = [
  'heatCycles',
  'coverings',
  'healthRecords',
  'planItems',
  'measurements',
  'trainingRecords',
  'showResults',
  'handlingNotes',
  'geneticTests',
  'mareExams',
  'manualEvents',
  'attachments',
] as const;

/** One line of the list that the delete confirmation shows. */
export interface RecordCount {
  tableName: (typeof OWN_RECORD_TABLES)[number];
  rowCount: number;
}
