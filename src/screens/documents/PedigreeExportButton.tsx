import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { useDocumentExporter } from '@/hooks/documents';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { ExportIndicator } from './ExportIndicator';

/** The header button that shares the pedigree of a horse or of a planned mating. */
export function PedigreeExportButton(props: { horseId: string } | { sireId: string; damId: string }): ReactElement {
  const { t } = useLocalization();
  const { activeKind, exportHorseDocument, exportMating } = useDocumentExporter();

  function exportPedigree(): void {
    if ('horseId' in props) exportHorseDocument('pedigree', props.horseId);
    else exportMating(props.sireId, props.damId);
  }

  if (activeKind !== null) return <ExportIndicator />;
  return <IconButton icon="export-variant" label={t('documents:export.actions.pedigree')} onPress={exportPedigree} />;
}
