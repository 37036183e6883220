import type { ComponentType } from 'react';

import type { HorseDetail } from '@/models/horses/horseDetail';
import { BreedingSection } from '@/screens/breeding/BreedingSection';
import { FoalSection } from '@/screens/care/foal/FoalSection';
import { HealthSection } from '@/screens/care/health/HealthSection';
import { MeasurementsSection } from '@/screens/care/measurements/MeasurementsSection';
import { ShowsSection } from '@/screens/care/shows/ShowsSection';
import { TrainingSection } from '@/screens/care/training/TrainingSection';
import { DocumentsSection } from '@/screens/documents/DocumentsSection';
import { StallionCoveringsSection } from '@/screens/season/StallionCoveringsSection';

import type { HorseSection } from '../routes';
import { OffspringSection } from './OffspringSection';
import { ProfileSection } from './ProfileSection';

interface SectionDefinition {
  name: HorseSection;
  Content: ComponentType<{ horse: HorseDetail }>;
  appliesTo?: (horse: HorseDetail, isFormerSire: boolean) => boolean;
}

const SECTIONS: readonly SectionDefinition[] = [
  { name: 'profile', Content: ProfileSection },
  // The status outlives the foal flag, so a grown foal keeps this section.
  { name: 'foal', Content: FoalSection, appliesTo: (horse) => horse.foalStatus !== null },
  { name: 'breeding', Content: BreedingSection, appliesTo: (horse) => horse.sex === 'mare' },
  {
    name: 'coverings',
    Content: StallionCoveringsSection,
    appliesTo: (horse, isFormerSire) => isFormerSire || (horse.sex === 'stallion' && !horse.isFoal),
  },
  { name: 'health', Content: HealthSection },
  { name: 'measurements', Content: MeasurementsSection },
  { name: 'training', Content: TrainingSection },
  { name: 'shows', Content: ShowsSection },
  { name: 'offspring', Content: OffspringSection },
  { name: 'documents', Content: DocumentsSection },
];

/** `isFormerSire` is true for a gelding with coverings. */
export function listSections(horse: HorseDetail, isFormerSire: boolean): SectionDefinition[] {
  return SECTIONS.filter(({ appliesTo }) => appliesTo?.(horse, isFormerSire) ?? true);
}
