import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useImportCommands } from '@/hooks/importer';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ImportReceipt } from '@/models/importer/importReceipt';

export function UndoImportButton({
  receipt,
  onUndone,
}: {
  receipt: ImportReceipt;
  onUndone?: () => void;
}): ReactElement {
  const { t } = useLocalization();
  const { undoImport } = useImportCommands();
  const { requestConfirmation, showMessage } = useDialogs();
  const { runAction, isRunning } = useAction();
  const showToast = useShowToast();

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('importer:undo.title'),
      message: t('importer:undo.message'),
      confirmLabel: t('importer:undo.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { deletedCount, keptCount } = await undoImport(receipt);
    const summary = t('importer:undo.removed', { count: deletedCount });
    if (keptCount > 0) showMessage(summary, t('importer:undo.kept', { count: keptCount }));
    else showToast(summary);
    onUndone?.();
  }

  return (
    <Button
      variant="text"
      icon="undo"
      label={t('importer:undo.action')}
      isBusy={isRunning}
      onPress={() => runAction(confirmUndo)}
    />
  );
}
