import type { Services } from '@/services/Services';

import { createFakeDialogService } from './fakeDialogService';
import { createFakeExternalBackupStore } from './fakeExternalBackupStore';
import { createFakePdfPrinter } from './fakePdfPrinter';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakeScheduler } from './fakeScheduler';
import { createFaultInjector } from './faultInjector';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemorySqlDriver } from './memorySqlDriver';
import {
  createFakeAppInfo,
  createFakeClock,
  createFakeDatePicker,
  createFakeHaptics,
  createFakeIdGenerator,
  createFakeLinkOpener,
  createFakeLogger,
  createFakeWakeLock,
} from './systemFakes';
import {
  createFakeClipboard,
  createFakeFilePicker,
  createFakeMailComposer,
  createFakeShareSheet,
} from './transferFakes';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns one fake phone, whose clock stands at `now` in local time. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- FakeServices is inferred from it.
export function createFakeServices(now = '2026-01-23T10:00') {
  const faults = createFaultInjector();
  const fileStore = createMemoryFileStore(faults);
  const services = {
    appInfo: createFakeAppInfo(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(now),
    datePicker: createFakeDatePicker(),
    dialogService: createFakeDialogService(),
    externalBackupStore: createFakeExternalBackupStore(fileStore, faults),
    filePicker: createFakeFilePicker(fileStore),
    fileStore,
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    linkOpener: createFakeLinkOpener(),
    logger: createFakeLogger(),
    mailComposer: createFakeMailComposer(),
    pdfPrinter: createFakePdfPrinter(fileStore),
    photoPicker: createFakePhotoPicker(fileStore),
    scheduler: createFakeScheduler(),
    shareSheet: createFakeShareSheet(fileStore),
    sqlDriver: createMemorySqlDriver(faults),
    wakeLock: createFakeWakeLock(),
  } satisfies Services;
  return { ...services, faults };
}
