import { useShowMenu } from '@/components/overlays/MenuProvider';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { type PickStatus, useAttachmentCommands } from '@/hooks/attachments';
import { useLocalization } from '@/i18n/LocalizationProvider';

export function useAttachMenu(horseId: string): { showAttachMenu: () => void; isAttaching: boolean } {
  const { t } = useLocalization();
  const showMenu = useShowMenu();
  const showToast = useShowToast();
  const { showMessage } = useDialogs();
  const { attachPhoto, attachFile } = useAttachmentCommands();
  const { runAction, isRunning } = useAction(t('documents:attachments.failedTitle'));

  function reportStatus(status: PickStatus): void {
    if (status === 'picked') showToast(t('common:form.saved'));
    if (status === 'denied') showMessage(t('horses:photo.deniedTitle'), t('documents:attachments.cameraDenied'));
  }

  function showAttachMenu(): void {
    showMenu({
      title: t('documents:attachments.add'),
      items: [
        {
          icon: 'camera-outline',
          label: t('horses:photo.camera'),
          onPress: () => runAction(() => attachPhoto(horseId, 'camera').then(reportStatus)),
        },
        {
          icon: 'image-outline',
          label: t('horses:photo.library'),
          onPress: () => runAction(() => attachPhoto(horseId, 'library').then(reportStatus)),
        },
        {
          icon: 'file-document-outline',
          label: t('documents:attachments.chooseFile'),
          onPress: () => runAction(() => attachFile(horseId).then(reportStatus)),
        },
      ],
    });
  }

  return { showAttachMenu, isAttaching: isRunning };
}
