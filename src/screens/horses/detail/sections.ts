import type { ComponentType } from 'react';

import type { HorseDetail } from '@/models/horses/horseDetail';
import { BreedingSection } from '@/screens/breeding/BreedingSection';

import type { HorseSection } from '../routes';
import { OffspringSection } from './OffspringSection';
import { ProfileSection } from './ProfileSection';

interface SectionDefinition {
  name: HorseSection;
  Content: ComponentType<{ horse: HorseDetail }>;
  appliesTo?: (horse: HorseDetail) => boolean;
}

const SECTIONS: readonly SectionDefinition[] = [
  { name: 'profile', Content: ProfileSection },
  { name: 'breeding', Content: BreedingSection, appliesTo: (horse) => horse.sex === 'mare' },
  { name: 'offspring', Content: OffspringSection },
];

export function listSections(horse: HorseDetail): SectionDefinition[] {
  return SECTIONS.filter(({ appliesTo }) => appliesTo?.(horse) ?? true);
}
