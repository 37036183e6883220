import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/controls/Button';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { BottomBar } from '@/components/layout/BottomBar';
import { useAction } from '@/components/overlays/useAction';
import { QueryView } from '@/components/states/QueryView';
import { type OpenedSheet, useImportCommands, useStoredIdentities } from '@/hooks/importer';
import type { Translate } from '@/i18n/createI18n';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { countOpenQuestions, type Encoding, hasNameColumn, type ImportPreview } from '@/models/importer/importPreview';
import type { ImportReceipt } from '@/models/importer/importReceipt';
import type { StoredIdentity } from '@/models/importer/importRow';

import { ColumnsSection } from './ColumnsSection';
import { FileCard } from './FileCard';
import { ImportBlocker } from './ImportBlocker';
import { QuestionsSection } from './QuestionsSection';
import type { ChoicesProps } from './reviewProps';
import { RowList } from './RowList';

interface ImportReviewProps extends ChoicesProps {
  sheet: OpenedSheet;
  isOpening: boolean;
  onChooseFile: () => void;
  onChooseEncoding: (encoding: Encoding) => void;
  onImported: (receipt: ImportReceipt) => void;
}

/** Returns why the import cannot start yet, or null when it can. */
function describeBlocker(t: Translate, preview: ImportPreview): string | null {
  const questionCount = countOpenQuestions(preview.questions);
  if (questionCount > 0) return t('importer:questions.remaining', { count: questionCount });
  if (!hasNameColumn(preview)) return t('importer:columns.nameRequired');
  return preview.horses.length === 0 ? t('importer:nothingToImport') : null;
}

function ReviewContent(props: ImportReviewProps & { storedHorses: StoredIdentity[] }): ReactElement {
  const { sheet, storedHorses, choices, isOpening, onChange, onChooseFile, onChooseEncoding, onImported } = props;
  const { t, today } = useLocalization();
  const { importHorses } = useImportCommands();
  const { runAction, isRunning } = useAction();
  const preview = useMemo(
    () => sheet.createPreview({ today, storedHorses, choices }),
    [sheet, today, storedHorses, choices],
  );
  useDiscardGuard(Object.keys(choices).length > 0);

  const { fileName } = sheet.file;
  const sectionProps = { preview, choices, onChange };
  const blocker = describeBlocker(t, preview);
  const isEncodingOpen = preview.questions.encoding?.answer === null;
  const columnsSection = !isEncodingOpen && <ColumnsSection {...sectionProps} />;
  return (
    <>
      <RowList {...sectionProps}>
        <FileCard {...sectionProps} fileName={fileName} isOpening={isOpening} onChooseFile={onChooseFile} />
        {/* Without a header the user starts with the columns, and the questions follow from them. */}
        {!preview.isHeaderRecognised && columnsSection}
        <QuestionsSection {...sectionProps} onChooseEncoding={onChooseEncoding} />
        {preview.isHeaderRecognised && columnsSection}
      </RowList>
      <BottomBar>
        {blocker === null ? (
          <Button
            isExpanded
            label={t('importer:confirm', { count: preview.horses.length })}
            isDisabled={isOpening}
            isBusy={isRunning}
            onPress={() => runAction(async () => onImported(await importHorses({ fileName, horses: preview.horses })))}
          />
        ) : (
          <ImportBlocker reason={blocker} />
        )}
      </BottomBar>
    </>
  );
}

export function ImportReview(props: ImportReviewProps): ReactElement {
  const query = useStoredIdentities();
  return (
    <QueryView query={query}>{(storedHorses) => <ReviewContent {...props} storedHorses={storedHorses} />}</QueryView>
  );
}
