import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { getVersion } from 'react-native-device-info';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';

const services = createDeviceServices(getVersion);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
