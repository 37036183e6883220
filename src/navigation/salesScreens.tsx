import { ContractListScreen } from '@/screens/sales/ContractListScreen';
import { ContractDetailScreen } from '@/screens/sales/detail/ContractDetailScreen';
import { ContractEditorScreen } from '@/screens/sales/editor/ContractEditorScreen';
import { WaitingEntryEditorScreen } from '@/screens/sales/WaitingEntryEditorScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const salesScreens = (
  <>
    <Stack.Screen name="ContractList" component={ContractListScreen} />
    <Stack.Screen name="ContractDetail" component={ContractDetailScreen} />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="ContractEditor" component={ContractEditorScreen} />
      <Stack.Screen name="WaitingEntryEditor" component={WaitingEntryEditorScreen} />
    </Stack.Group>
  </>
);
