import { AttachmentEditorScreen } from '@/screens/documents/AttachmentEditorScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const documentsScreens = (
  <Stack.Screen name="AttachmentEditor" component={AttachmentEditorScreen} options={EDITOR_OPTIONS} />
);
