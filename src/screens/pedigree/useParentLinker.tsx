import { type ReactElement, useState } from 'react';

import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { usePedigreeCommands } from '@/hooks/pedigree';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { describeParentTarget } from '@/i18n/pedigreeLabels';
import { type HorseSummary, PARENT_SEXES } from '@/models/horses/horse';
import type { ParentTarget } from '@/models/pedigree/linkSuggestions';
import { MAX_NAME_LENGTH } from '@/models/validation';
import { HorsePickerSheet } from '@/screens/horses/HorsePickerSheet';

/** `candidates` limits the picker to those horses. */
type PickerTarget = ParentTarget & { candidates?: readonly { id: string }[] };

interface ParentLinker {
  linkParent: (target: ParentTarget, parentId: string) => void;
  addAncestor: (target: ParentTarget, name: string) => void;
  openPicker: (target: PickerTarget) => void;
  /** The caller renders it. Null while it is closed. */
  pickerSheet: ReactElement | null;
}

function isCandidate(horse: HorseSummary, { role, offspring, candidates }: PickerTarget): boolean {
  if (candidates) return candidates.some(({ id }) => id === horse.id);
  return PARENT_SEXES[role].includes(horse.sex) && offspring.every(({ id }) => id !== horse.id);
}

/** Fills parent positions, and shows the confirmation or the reason for a refusal. */
export function useParentLinker(): ParentLinker {
  const localization = useLocalization();
  const { t } = localization;
  const commands = usePedigreeCommands();
  const showToast = useShowToast();
  const { showMessage } = useDialogs();
  const { runAction } = useAction();
  const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);
  const showConfirmation = (): void => showToast(t('pedigree:links.saved'));

  function linkParent(target: ParentTarget, parentId: string): void {
    runAction(() => commands.linkParent(target, parentId).then(showConfirmation));
  }

  function addAncestor(target: ParentTarget, name: string): void {
    if (name.length <= MAX_NAME_LENGTH) runAction(() => commands.addAncestor(target, name).then(showConfirmation));
    else showMessage(t('common:errors.notSavedTitle'), t('common:errors.textTooLong', { maxLength: MAX_NAME_LENGTH }));
  }

  const pickerSheet = pickerTarget && (
    <HorsePickerSheet
      title={describeParentTarget(localization, pickerTarget)}
      selectedId={null}
      selectCandidates={(horses) => horses.filter((horse) => isCandidate(horse, pickerTarget))}
      typedName={{
        getLabel: (name) => t('pedigree:links.addAncestor', { name }),
        onSelect: (name) => addAncestor(pickerTarget, name),
      }}
      onSelect={(horse) => linkParent(pickerTarget, horse.id)}
      onClose={() => setPickerTarget(null)}
    />
  );
  return { linkParent, addAncestor, openPicker: setPickerTarget, pickerSheet };
}
