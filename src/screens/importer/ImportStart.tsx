import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { useFormatFacts } from '@/components/lists/useFormatFacts';
import { EmptyState } from '@/components/states/EmptyState';
import { useLastImport } from '@/hooks/importer';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { ExampleSheet } from './ExampleSheet';
import { UndoImportButton } from './UndoImportButton';

export function ImportStart({
  isOpening,
  onChooseFile,
}: {
  isOpening: boolean;
  onChooseFile: () => void;
}): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const formatFacts = useFormatFacts();
  const { data: receipt } = useLastImport();
  return (
    <>
      <ScrollContent>
        {receipt && (
          <Section title={t('importer:undo.lastImport')}>
            <ListCard>
              <ListRow
                tile={{ icon: 'history', tone: 'success' }}
                title={t('importer:result.title', { count: receipt.horseIds.length })}
                subtitle={formatFacts(receipt.fileName, formatDateTime(receipt.importedAt))}
              />
              <UndoImportButton receipt={receipt} />
            </ListCard>
          </Section>
        )}
        <EmptyState icon="file-table-outline" title={t('importer:start.title')} message={t('importer:start.message')} />
        <ExampleSheet />
      </ScrollContent>
      <BottomBar>
        <Button
          isExpanded
          icon="folder-open-outline"
          label={t('importer:start.chooseFile')}
          isBusy={isOpening}
          onPress={onChooseFile}
        />
      </BottomBar>
    </>
  );
}
