import type { PlanItemInput } from './planItem';

export interface DueItemKey {
  source: 'healthRecord' | 'planItem';
  /** The id of the health record or plan item. */
  id: string;
}

/** For a health record, `dueDate` is its `nextDue`, and `title` its product unless any product of the kind will do. */
export type DueTask = DueItemKey & PlanItemInput;

/** An open next-due date or an open plan item. */
export type DueItem = DueTask & { horseName: string };
