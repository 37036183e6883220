import { DiaryEntryEditorScreen } from '@/screens/foaling/DiaryEntryEditorScreen';
import { FoalingScreen } from '@/screens/foaling/FoalingScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const foalingScreens = (
  <>
    <Stack.Screen name="Foaling" component={FoalingScreen} />
    <Stack.Screen name="DiaryEntryEditor" component={DiaryEntryEditorScreen} options={EDITOR_OPTIONS} />
  </>
);
