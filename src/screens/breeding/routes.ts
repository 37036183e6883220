import type { ReadingKind } from '@/models/breeding/pregnancyReading';

export type OutcomeKind = 'confirmed' | 'notPregnant' | 'pregnancyLoss';

export type BreedingRoutes = {
  Pregnancy: { mareId: string };
  CoveringDetail: { coveringId: string };
  CoveringEditor: { mareId: string; coveringId?: string; stallionId?: string };
  OutcomeEditor: { coveringId: string; outcome: OutcomeKind };
  HeatEditor: { mareId: string; heatId?: string };
  ReadingList: { coveringId: string; kind: ReadingKind };
  ReadingEditor: { coveringId: string; kind: ReadingKind; readingId?: string };
  PregnancyNoteEditor: { coveringId: string; noteId?: string };
};
