import type { Localization } from '@/i18n/localization';
import type { Services } from '@/services/Services';
import type { Database } from '@/storage/database';

export interface DocumentContext {
  database: Database;
  services: Pick<Services, 'appInfo' | 'fileStore' | 'logger'>;
  /** In the app's language. */
  localization: Localization;
}
