import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useSalesCommands } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ContractDetail } from '@/models/sales/sale';

import { MissingSellerNotice } from '../MissingSellerNotice';

/** Offers to complete or update the horse and seller details that the contract stores. */
export function SnapshotNotice({ contract }: { contract: ContractDetail }): ReactElement {
  const { t } = useLocalization();
  const showToast = useShowToast();
  const { requestConfirmation } = useDialogs();
  const { refreshContractSnapshot } = useSalesCommands();
  const { runAction } = useAction();
  const label = t('sales:detail.refreshSnapshot');

  async function confirmAndRefresh(): Promise<void> {
    const message = t('sales:detail.refreshSnapshotMessage');
    if (!(await requestConfirmation({ title: label, message, confirmLabel: t('common:actions.save') }))) return;
    await refreshContractSnapshot(contract.id);
    showToast(t('common:form.saved'));
  }

  if (!contract.isSnapshotOutdated) return <MissingSellerNotice />;
  return (
    <Notice
      icon="information-outline"
      tone="info"
      message={t('sales:detail.outdatedSnapshot')}
      action={{ label, onPress: () => runAction(confirmAndRefresh) }}
    />
  );
}
