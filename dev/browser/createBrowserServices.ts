import './preview.css';

import { createDeviceFilePicker } from '@/device/filePicker';
import { createDevicePhotoPicker } from '@/device/photoPicker';
import type { Services } from '@/services/Services';

import { createFakeExternalBackupStore, type FakeExternalBackupStore } from '../fakes/fakeExternalBackupStore';
import { createFaultInjector } from '../fakes/faultInjector';
import { createFakeWakeLock } from '../fakes/systemFakes';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDialogService } from './browserDialogService';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserPdfPrinter } from './browserPdfPrinter';
import { createBrowserScheduler } from './browserScheduler';
import { createBrowserShareSheet } from './browserShareSheet';
import { createBrowserSqlDriver } from './browserSqlDriver';

declare global {
  /** Set its `locationName` from the browser console or an end-to-end test to see the iCloud states. */
  var externalBackupStore: FakeExternalBackupStore;
}

/** Replaces the device services that do not exist in a browser. */
export async function createBrowserServices(deviceServices: Services): Promise<Services> {
  const fileStore = await createBrowserFileStore();
  globalThis.externalBackupStore = createFakeExternalBackupStore(fileStore, createFaultInjector());
  return {
    ...deviceServices,
    datePicker: { presentation: 'inline', InlinePicker: BrowserDatePicker },
    dialogService: browserDialogService,
    externalBackupStore,
    filePicker: createDeviceFilePicker(fileStore, deviceServices.idGenerator),
    fileStore,
    mailComposer: { openDraft: async () => 'unavailable' },
    pdfPrinter: createBrowserPdfPrinter(fileStore),
    photoPicker: createDevicePhotoPicker(fileStore, deviceServices.idGenerator),
    scheduler: createBrowserScheduler(),
    shareSheet: createBrowserShareSheet(fileStore),
    sqlDriver: createBrowserSqlDriver(),
    wakeLock: createFakeWakeLock(),
  };
}
