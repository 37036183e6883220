import { BatchTreatmentEditorScreen } from '@/screens/care/batch/BatchTreatmentEditorScreen';
import { BatchTreatmentScreen } from '@/screens/care/batch/BatchTreatmentScreen';
import { HandlingNoteEditorScreen } from '@/screens/care/foal/HandlingNoteEditorScreen';
import { HealthEditorScreen } from '@/screens/care/health/HealthEditorScreen';
import { MeasurementEditorScreen } from '@/screens/care/measurements/MeasurementEditorScreen';
import { PlanItemEditorScreen } from '@/screens/care/plan/PlanItemEditorScreen';
import { ShowResultEditorScreen } from '@/screens/care/shows/ShowResultEditorScreen';
import { TrainingEditorScreen } from '@/screens/care/training/TrainingEditorScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const careScreens = (
  <>
    <Stack.Screen name="BatchTreatment" component={BatchTreatmentScreen} />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="BatchTreatmentEditor" component={BatchTreatmentEditorScreen} />
      <Stack.Screen name="HealthEditor" component={HealthEditorScreen} />
      <Stack.Screen name="PlanItemEditor" component={PlanItemEditorScreen} />
      <Stack.Screen name="MeasurementEditor" component={MeasurementEditorScreen} />
      <Stack.Screen name="TrainingEditor" component={TrainingEditorScreen} />
      <Stack.Screen name="ShowResultEditor" component={ShowResultEditorScreen} />
      <Stack.Screen name="HandlingNoteEditor" component={HandlingNoteEditorScreen} />
    </Stack.Group>
  </>
);
