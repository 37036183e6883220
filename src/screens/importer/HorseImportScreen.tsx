import { type ReactElement, useState } from 'react';

import { StackScreen } from '@/components/layout/Screen';
import { useAction } from '@/components/overlays/useAction';
import { type OpenedSheet, useImportCommands } from '@/hooks/importer';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ImportChoices } from '@/models/importer/importPreview';
import type { ImportReceipt } from '@/models/importer/importReceipt';

import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';

type Step =
  | { name: 'start' }
  | { name: 'review'; sheet: OpenedSheet; choices: ImportChoices }
  | { name: 'result'; receipt: ImportReceipt };

export function HorseImportScreen(): ReactElement {
  const { t } = useLocalization();
  const { pickSheet, openSheet } = useImportCommands();
  const { runAction, isRunning } = useAction(t('importer:start.openFailedTitle'));
  const [step, setStep] = useState<Step>({ name: 'start' });

  function startReview(loadSheet: () => Promise<OpenedSheet | null>): void {
    runAction(async () => {
      const sheet = await loadSheet();
      if (sheet) setStep({ name: 'review', sheet, choices: {} });
    });
  }

  return (
    <StackScreen title={t('importer:screenTitle')}>
      {step.name === 'start' && <ImportStart isOpening={isRunning} onChooseFile={() => startReview(pickSheet)} />}
      {step.name === 'review' && (
        <ImportReview
          key={step.sheet.file.fileName}
          sheet={step.sheet}
          choices={step.choices}
          isOpening={isRunning}
          onChange={(choices) => setStep({ ...step, choices })}
          onChooseFile={() => startReview(pickSheet)}
          onChooseEncoding={(encoding) => startReview(() => openSheet({ ...step.sheet.file, encoding }))}
          onImported={(receipt) => setStep({ name: 'result', receipt })}
        />
      )}
      {step.name === 'result' && <ImportResult receipt={step.receipt} onUndone={() => setStep({ name: 'start' })} />}
    </StackScreen>
  );
}
