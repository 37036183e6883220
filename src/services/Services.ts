import type { AppInfo } from './AppInfo';
import type { ExternalBackupStore } from './BackupStore';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import { createRequiredContext } from './createRequiredContext';
import type { DatePicker } from './DatePicker';
import type { DialogService } from './DialogService';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { IdGenerator } from './IdGenerator';
import type { LinkOpener } from './LinkOpener';
import type { Logger } from './Logger';
import type { MailComposer } from './MailComposer';
import type { PdfPrinter } from './PdfPrinter';
import type { PhotoPicker } from './PhotoPicker';
import type { Scheduler } from './Scheduler';
import type { ShareSheet } from './ShareSheet';
import type { SqlDriver } from './SqlDriver';
import type { WakeLock } from './WakeLock';

/** Every device capability that the app uses. An entry file chooses the implementations. */
export interface Services {
  appInfo: AppInfo;
  clipboard: Clipboard;
  clock: Clock;
  datePicker: DatePicker;
  dialogService: DialogService;
  externalBackupStore: ExternalBackupStore;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  idGenerator: IdGenerator;
  linkOpener: LinkOpener;
  logger: Logger;
  mailComposer: MailComposer;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  scheduler: Scheduler;
  shareSheet: ShareSheet;
  sqlDriver: SqlDriver;
  wakeLock: WakeLock;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
