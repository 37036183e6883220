import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { getVersion } from 'react-native-device-info';

import { App } from '@/App';
import { registerBackupTask } from '@/device/backupTask';
import { createDeviceServices } from '@/device/createDeviceServices';
import { runAutomaticBackup } from '@/storage/backup/automaticBackup';

const services = createDeviceServices(getVersion);

registerBackupTask(() => runAutomaticBackup(services), services.logger);
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
