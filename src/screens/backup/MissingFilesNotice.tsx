import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useLocalization } from '@/i18n/LocalizationProvider';

export function MissingFilesNotice({ count }: { count: number }): ReactElement | null {
  const { t } = useLocalization();
  if (count === 0) return null;
  return <Notice icon="image-off-outline" tone="warning" message={t('backup:results.missingFiles', { count })} />;
}
