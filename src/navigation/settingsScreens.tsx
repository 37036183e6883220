import { StableProfileEditorScreen } from '@/screens/settings/StableProfileEditorScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const settingsScreens = (
  <Stack.Screen name="StableProfileEditor" component={StableProfileEditorScreen} options={EDITOR_OPTIONS} />
);
