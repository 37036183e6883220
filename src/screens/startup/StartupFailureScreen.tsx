import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { SafeScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { translateError } from '@/i18n/errorMessages';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { DomainError } from '@/models/DomainError';
import { RestoreChooser } from '@/screens/backup/RestoreChooser';

export function StartupFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useLocalization();
  const [isRestoring, setIsRestoring] = useState(false);
  if (isRestoring) return <RestoreChooser onClose={() => setIsRestoring(false)} onRestored={onRetry} />;

  // A database of a newer release is intact, and an update opens it.
  const isIntact = error instanceof DomainError && error.code === 'common:errors.databaseTooNew';
  const message = error instanceof DomainError ? translateError(t, error) : t('common:startup.failedMessage');
  return (
    <SafeScreen>
      <ScrollContent>
        <EmptyState icon="database-alert-outline" title={t('common:startup.failedTitle')} message={message}>
          <Button icon="refresh" label={t('common:actions.retry')} onPress={onRetry} />
          {!isIntact && (
            <Button variant="text" label={t('backup:actions.restoreFromBackup')} onPress={() => setIsRestoring(true)} />
          )}
        </EmptyState>
      </ScrollContent>
    </SafeScreen>
  );
}
