import { ArchiveEditorScreen } from '@/screens/horses/ArchiveEditorScreen';
import { HorseDetailScreen } from '@/screens/horses/detail/HorseDetailScreen';
import { HorseEditorScreen } from '@/screens/horses/editor/HorseEditorScreen';
import { ImageViewerScreen } from '@/screens/horses/ImageViewerScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const horsesScreens = (
  <>
    <Stack.Screen name="HorseDetail" component={HorseDetailScreen} />
    <Stack.Screen name="HorseEditor" component={HorseEditorScreen} options={EDITOR_OPTIONS} />
    <Stack.Screen name="ArchiveEditor" component={ArchiveEditorScreen} options={EDITOR_OPTIONS} />
    <Stack.Screen name="ImageViewer" component={ImageViewerScreen} options={{ animation: 'fade' }} />
  </>
);
