import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { SafeScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { translateError } from '@/i18n/errorMessages';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { DomainError } from '@/models/DomainError';

export function StartupFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useLocalization();
  const message = error instanceof DomainError ? translateError(t, error) : t('common:startup.failedMessage');
  return (
    <SafeScreen>
      <ScrollContent>
        <EmptyState icon="database-alert-outline" title={t('common:startup.failedTitle')} message={message}>
          <Button icon="refresh" label={t('common:actions.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </SafeScreen>
  );
}
