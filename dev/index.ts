import { registerRootComponent } from 'expo';
import { createElement, type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';
import type { Services } from '@/services/Services';

import packageJson from '../package.json';
import { createBrowserServices } from './browser/createBrowserServices';
import { takeLaunchOptions } from './launchOptions';
import { addFaultControls } from './faultControls';
import { prepareScenario } from './scenarios';

async function createDevServices(): Promise<Services> {
  const deviceServices = createDeviceServices(() => packageJson.version);
  const services = Platform.OS === 'web' ? await createBrowserServices(deviceServices) : deviceServices;
  const options = await takeLaunchOptions();
  await prepareScenario(services, options);
  return { ...services, sqlDriver: addFaultControls(services.sqlDriver, options.fault ?? null) };
}

const servicesPromise = createDevServices();

function DevApp(): ReactElement {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
