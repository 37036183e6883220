import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import type { Services } from '@/services/Services';

import appConfig from '../../app.json';
import { deviceDatePicker } from './datePicker';
import { getDeviceLocale } from './deviceLocale';
import { deviceDialogService } from './dialogService';
import { createDirectoryBackupStore } from './directoryBackupStore';
import { createDeviceFilePicker } from './filePicker';
import { deviceFileStore } from './fileStore';
import { deviceHaptics } from './haptics';
import { createIcloudBackupStore } from './icloudBackupStore';
import { deviceLogger } from './logger';
import { deviceMailComposer } from './mailComposer';
import { createDevicePdfPrinter } from './pdfPrinter';
import { createDevicePhotoPicker } from './photoPicker';
import { deviceScheduler } from './scheduler';
import { createDeviceShareSheet } from './shareSheet';
import { createDeviceSqlDriver } from './sqlDriver';
import { deviceWakeLock } from './wakeLock';

/** `getVersion` is a parameter because react-native-device-info throws on import outside a native build. */
export function createDeviceServices(getVersion: () => string): Services {
  const idGenerator = { createId: randomUUID };
  return {
    appInfo: { getVersion, getSupportAddress: () => appConfig.expo.extra.supportAddress, getDeviceLocale },
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    clock: { getNow: () => new Date() },
    datePicker: deviceDatePicker,
    dialogService: deviceDialogService,
    externalBackupStore:
      Platform.OS === 'ios'
        ? createIcloudBackupStore(deviceFileStore)
        : createDirectoryBackupStore({ fileStore: deviceFileStore, logger: deviceLogger }),
    filePicker: createDeviceFilePicker(deviceFileStore, idGenerator),
    fileStore: deviceFileStore,
    haptics: deviceHaptics,
    idGenerator,
    linkOpener: { openUrl: (url) => Linking.openURL(url), openSystemSettings: () => Linking.openSettings() },
    logger: deviceLogger,
    mailComposer: deviceMailComposer,
    pdfPrinter: createDevicePdfPrinter(deviceFileStore),
    photoPicker: createDevicePhotoPicker(deviceFileStore, idGenerator),
    scheduler: deviceScheduler,
    shareSheet: createDeviceShareSheet(deviceFileStore),
    sqlDriver: createDeviceSqlDriver(deviceFileStore),
    wakeLock: deviceWakeLock,
  };
}
