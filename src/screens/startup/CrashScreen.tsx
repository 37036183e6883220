import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { SafeScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { useLocalization } from '@/i18n/LocalizationProvider';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLocalization();
  return (
    <SafeScreen>
      <ScrollContent>
        <EmptyState icon="alert-circle-outline" title={t('common:crash.title')} message={t('common:crash.message')}>
          <Button icon="refresh" label={t('common:actions.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </SafeScreen>
  );
}
