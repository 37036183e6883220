import { HorseImportScreen } from '@/screens/importer/HorseImportScreen';

import { Stack } from './stack';

export const importerScreens = <Stack.Screen name="HorseImport" component={HorseImportScreen} />;
