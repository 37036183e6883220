import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { useDocumentExporter } from '@/hooks/documents';
import { useLocalization } from '@/i18n/LocalizationProvider';

export function ContractExportBar({ contractId }: { contractId: string }): ReactElement {
  const { t } = useLocalization();
  const { activeKind, exportContractPdf, exportContractDocx } = useDocumentExporter();
  return (
    <BottomBar>
      <Button
        isExpanded
        variant="tonal"
        icon="export-variant"
        label={t('documents:export.formats.pdf')}
        accessibilityLabel={t('documents:export.pdf')}
        isBusy={activeKind === 'contractPdf'}
        onPress={() => exportContractPdf(contractId)}
      />
      <Button
        isExpanded
        variant="outline"
        icon="export-variant"
        label={t('documents:export.formats.word')}
        accessibilityLabel={t('documents:export.word')}
        isBusy={activeKind === 'contractDocx'}
        onPress={() => exportContractDocx(contractId)}
      />
    </BottomBar>
  );
}
