import { BackupScreen } from '@/screens/backup/BackupScreen';

import { Stack } from './stack';

export const backupScreens = <Stack.Screen name="Backup" component={BackupScreen} />;
