import { GeneticTestsEditorScreen } from '@/screens/pedigree/GeneticTestsEditorScreen';
import { MatingPlannerScreen } from '@/screens/pedigree/MatingPlannerScreen';
import { PedigreeScreen } from '@/screens/pedigree/PedigreeScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const pedigreeScreens = (
  <>
    <Stack.Screen name="Pedigree" component={PedigreeScreen} />
    <Stack.Screen name="MatingPlanner" component={MatingPlannerScreen} />
    <Stack.Screen name="GeneticTestsEditor" component={GeneticTestsEditorScreen} options={EDITOR_OPTIONS} />
  </>
);
