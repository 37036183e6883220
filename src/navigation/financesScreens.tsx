import { TransactionEditorScreen } from '@/screens/finances/TransactionEditorScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const financesScreens = (
  <Stack.Screen name="TransactionEditor" component={TransactionEditorScreen} options={EDITOR_OPTIONS} />
);
