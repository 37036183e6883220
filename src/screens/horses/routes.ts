import type { HorseDraft } from '@/models/horses/horseForm';

export type HorseSection =
  | 'profile'
  | 'foal'
  | 'breeding'
  | 'coverings'
  | 'health'
  | 'measurements'
  | 'training'
  | 'shows'
  | 'offspring'
  | 'documents';

export type HorsesRoutes = {
  HorseDetail: { horseId: string; section?: HorseSection };
  HorseEditor: HorseDraft;
  ArchiveEditor: { horseId: string };
  ImageViewer: { path: string; title: string };
};
