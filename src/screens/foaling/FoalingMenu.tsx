import type { ReactElement } from 'react';

import { useGoBack } from '@/components/layout/useGoBack';
import { MenuButton } from '@/components/overlays/MenuButton';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useFoalingCommands } from '@/hooks/foaling';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Foaling } from '@/models/foaling/foaling';
import { LARGE_TOUCH_SIZE } from '@/theme/tokens';

export function FoalingMenu({ foaling }: { foaling: Foaling }): ReactElement {
  const { t } = useLocalization();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAction();
  const { deleteFoaling } = useFoalingCommands();
  const label = foaling.isLive && !foaling.isFinished ? t('foaling:discard.falseAlarm') : t('foaling:discard.record');

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('foaling:discard.title'),
      message: t('foaling:discard.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFoaling(foaling.id);
    goBack();
    showToast(t('common:form.deleted'));
  }

  return (
    <MenuButton
      size={LARGE_TOUCH_SIZE}
      title={t('foaling:title.record', { name: foaling.mareName })}
      items={[{ icon: 'trash-can-outline', label, isDestructive: true, onPress: () => runAction(confirmAndDelete) }]}
    />
  );
}
