import type { DueTask } from '@/models/care/dueItem';
import type { HealthKind } from '@/models/care/healthRecord';
import type { PlanOwner } from '@/models/care/planItem';

export type CareRoutes = {
  /** With `completedItem`, the editor is prefilled from that item and saving marks it done. */
  HealthEditor: { horseId: string; recordId?: string; completedItem?: DueTask; kind?: HealthKind | null };
  BatchTreatment: undefined;
  BatchTreatmentEditor: { horses: { id: string; name: string }[] };
  MeasurementEditor: { horseId: string; recordId?: string };
  TrainingEditor: { horseId: string; recordId?: string };
  ShowResultEditor: { horseId: string; recordId?: string };
  HandlingNoteEditor: { horseId: string; recordId?: string };
  PlanItemEditor: PlanOwner & { itemId?: string };
};
