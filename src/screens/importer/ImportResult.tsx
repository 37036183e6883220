import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ImportReceipt } from '@/models/importer/importReceipt';
import { useStackNavigation } from '@/screens/routes';

import { UndoImportButton } from './UndoImportButton';

export function ImportResult({ receipt, onUndone }: { receipt: ImportReceipt; onUndone: () => void }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  return (
    <ScrollContent>
      <EmptyState
        title={t('importer:result.title', { count: receipt.horseIds.length })}
        message={t('importer:result.message')}
      >
        <Button
          label={t('importer:result.showHorses')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Horses' })}
        />
        <UndoImportButton receipt={receipt} onUndone={onUndone} />
      </EmptyState>
    </ScrollContent>
  );
}
