import { CoveringDetailScreen } from '@/screens/breeding/CoveringDetailScreen';
import { CoveringEditorScreen } from '@/screens/breeding/editors/CoveringEditorScreen';
import { HeatEditorScreen } from '@/screens/breeding/editors/HeatEditorScreen';
import { OutcomeEditorScreen } from '@/screens/breeding/editors/OutcomeEditorScreen';
import { PregnancyNoteEditorScreen } from '@/screens/breeding/editors/PregnancyNoteEditorScreen';
import { ReadingEditorScreen } from '@/screens/breeding/editors/ReadingEditorScreen';
import { PregnancyScreen } from '@/screens/breeding/PregnancyScreen';
import { ReadingListScreen } from '@/screens/breeding/ReadingListScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const breedingScreens = (
  <>
    <Stack.Screen name="Pregnancy" component={PregnancyScreen} />
    <Stack.Screen name="CoveringDetail" component={CoveringDetailScreen} />
    <Stack.Screen name="ReadingList" component={ReadingListScreen} />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="CoveringEditor" component={CoveringEditorScreen} />
      <Stack.Screen name="OutcomeEditor" component={OutcomeEditorScreen} />
      <Stack.Screen name="HeatEditor" component={HeatEditorScreen} />
      <Stack.Screen name="ReadingEditor" component={ReadingEditorScreen} />
      <Stack.Screen name="PregnancyNoteEditor" component={PregnancyNoteEditorScreen} />
    </Stack.Group>
  </>
);
