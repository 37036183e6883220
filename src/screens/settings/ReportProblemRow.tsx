import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ListRow } from '@/components/lists/ListRow';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/Services';

export function ReportProblemRow(): ReactElement {
  const { t, locale } = useLocalization();
  const { appInfo, mailComposer, clipboard } = useServices();
  const { requestConfirmation } = useDialogs();
  const showToast = useShowToast();
  const { runAction } = useAction(t('settings:report.title'));

  async function reportProblem(): Promise<void> {
    const address = appInfo.getSupportAddress();
    const version = appInfo.getVersion();
    const environment = `Foalio ${version}, ${Platform.OS} ${Platform.Version}, ${locale}`;
    const result = await mailComposer.openDraft({
      recipient: address,
      subject: t('settings:report.subject', { version }),
      body: `${t('settings:report.prompt')}\n\n\n${environment}`,
    });
    if (result === 'opened') return;

    const shouldCopy = await requestConfirmation({
      title: t('settings:report.noMailTitle'),
      message: t('settings:report.noMailMessage', { address, version }),
      confirmLabel: t('settings:report.copy'),
    });
    if (!shouldCopy) return;
    await clipboard.copyText(address);
    showToast(t('settings:report.copied'));
  }

  return (
    <ListRow
      tile={{ icon: 'email-outline', tone: 'info' }}
      title={t('settings:report.title')}
      subtitle={t('settings:report.hint')}
      onPress={() => runAction(reportProblem)}
    />
  );
}
