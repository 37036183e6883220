import { ManualEventEditorScreen } from '@/screens/calendar/ManualEventEditorScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const calendarScreens = (
  <Stack.Screen name="ManualEventEditor" component={ManualEventEditorScreen} options={EDITOR_OPTIONS} />
);
