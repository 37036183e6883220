import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useFormState } from 'react-hook-form';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translateError } from '@/i18n/errorMessages';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { DomainError } from '@/models/DomainError';

import { Button } from '../controls/Button';
import { BottomBar } from '../layout/BottomBar';
import { StackScreen } from '../layout/Screen';
import { useHideToast, useShowToast } from '../overlays/ToastProvider';
import { useAction } from '../overlays/useAction';
import { useDialogs } from '../overlays/useDialogs';
import { FormContent } from './FormContent';
import { useDiscardGuard } from './useDiscardGuard';

interface EditorScreenProps<Values extends FieldValues, Result> {
  title: string;
  form: UseFormReturn<Values>;
  /** Makes leaving ask first even while the form still holds its default values. */
  hasUnsavedDefaults?: boolean;
  saveLabel?: string;
  /** Asks the user about valid values. Resolving to false keeps the editor open without saving. */
  confirmSave?: (values: Values) => Promise<boolean>;
  onSave: (values: Values) => Promise<Result>;
  /** Must leave the editor. The default goes back. */
  onSaved?: (result: Result) => void;
  /** A second save button that leaves the editor in another way. */
  secondarySave?: { label: string; onSaved: (result: Result) => void } | null;
  /** Adds a delete button, which asks first. `deleteMessage` names what else the deletion removes. */
  onDelete?: (() => Promise<void>) | null;
  deleteMessage?: string;
  /** Must leave the editor. The default goes back. */
  onDeleted?: () => void;
  /** Keeps the previous screen's toast, which an editor otherwise hides when it opens. */
  keepsToast?: boolean;
  children: ReactNode;
}

/**
 * The frame of every editor. Save stays above the keyboard and fires once, leaving with changes asks first, and a
 * failed save keeps the input. A `DomainError` that names a field appears beside that field.
 */
export function EditorScreen<Values extends FieldValues, Result>(
  props: EditorScreenProps<Values, Result>,
): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const goBack = (): void => navigation.goBack();
  const { form, confirmSave, onSave, onSaved = goBack, secondarySave, onDelete, onDeleted = goBack } = props;
  const insets = useSafeAreaInsets();
  const showToast = useShowToast();
  const hideToast = useHideToast();
  const { requestConfirmation } = useDialogs();
  const { runAction, isRunning } = useAction();
  const { isDirty } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty || props.hasUnsavedDefaults === true);
  // The buttons stay on screen during the closing transition.
  const [isClosing, setIsClosing] = useState(false);
  const [saveBarHeight, setSaveBarHeight] = useState(0);

  useEffect(() => {
    if (!props.keepsToast) hideToast();
  }, [hideToast, props.keepsToast]);

  function closeEditor(toastMessage: string, leaveEditor: () => void): void {
    setIsClosing(true);
    disableDiscardGuard();
    showToast(toastMessage);
    // Android's back button can close the editor during the write; navigating then would close a second screen.
    if (navigation.isFocused()) leaveEditor();
  }

  async function saveValues(values: Values, leaveEditor: (result: Result) => void): Promise<void> {
    if (confirmSave && !(await confirmSave(values))) return;
    try {
      const result = await onSave(values);
      closeEditor(t('common:form.saved'), () => leaveEditor(result));
    } catch (error) {
      const field = error instanceof DomainError ? error.details.field : undefined;
      if (field === undefined || !(field in values)) throw error;
      form.setError(
        field as Path<Values>,
        { type: 'domain', message: translateError(t, error) },
        { shouldFocus: true },
      );
    }
  }

  function submitForm(leaveEditor: (result: Result) => void): void {
    runAction(form.handleSubmit((values) => saveValues(values, leaveEditor)));
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common:form.deleteTitle'),
      message: props.deleteMessage ?? t('common:form.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete?.();
    closeEditor(t('common:form.deleted'), onDeleted);
  }

  return (
    <StackScreen hasCloseButton title={props.title}>
      <FormContent stickyBarHeight={saveBarHeight}>
        {props.children}
        {onDelete && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={t('common:form.deleteRecord')}
            onPress={() => runAction(confirmAndDelete)}
          />
        )}
      </FormContent>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setSaveBarHeight(nativeEvent.layout.height)}
      >
        <BottomBar>
          {secondarySave && (
            <Button
              isExpanded
              variant="tonal"
              label={secondarySave.label}
              isDisabled={isRunning || isClosing}
              onPress={() => submitForm(secondarySave.onSaved)}
            />
          )}
          <Button
            isExpanded
            label={props.saveLabel ?? t('common:actions.save')}
            isBusy={isRunning}
            isDisabled={isClosing}
            onPress={() => submitForm(onSaved)}
          />
        </BottomBar>
      </KeyboardStickyView>
    </StackScreen>
  );
}
