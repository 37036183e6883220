import { createDeviceFilePicker } from '@/device/filePicker';
import { createDevicePhotoPicker } from '@/device/photoPicker';
import type { Services } from '@/services/Services';

import { createFakeWakeLock } from '../fakes/systemFakes';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDialogService } from './browserDialogService';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserShareSheet } from './browserShareSheet';

/** Replaces the device services that do not exist in a browser. */
export async function createBrowserServices(deviceServices: Services): Promise<Services> {
  const fileStore = await createBrowserFileStore();
  return {
    ...deviceServices,
    datePicker: { presentation: 'inline', InlinePicker: BrowserDatePicker },
    dialogService: browserDialogService,
    filePicker: createDeviceFilePicker(fileStore, deviceServices.idGenerator),
    fileStore,
    mailComposer: { openDraft: async () => 'unavailable' },
    photoPicker: createDevicePhotoPicker(fileStore, deviceServices.idGenerator),
    shareSheet: createBrowserShareSheet(fileStore),
    wakeLock: createFakeWakeLock(),
  };
}
