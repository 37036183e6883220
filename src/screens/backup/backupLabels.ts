import type { Localization } from '@/i18n/localization';
import { BYTES_PER_MEGABYTE } from '@/models/backup/backupFormat';

export const TARGET_ICONS = { device: 'cellphone', icloud: 'cloud-outline', directory: 'folder-outline' } as const;

export function formatByteSize({ t, formatNumber }: Localization, sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? t('backup:size.kilobytes', { size: formatNumber(Math.ceil(sizeBytes / 1000)) })
    : t('backup:size.megabytes', { size: formatNumber(sizeBytes / BYTES_PER_MEGABYTE) });
}
