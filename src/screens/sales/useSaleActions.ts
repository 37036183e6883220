import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useSalesCommands } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { FoalStatus } from '@/models/horses/horse';
import type { Contract } from '@/models/sales/contract';
import { hasBuyer } from '@/models/sales/sale';
import { useStackNavigation } from '@/screens/routes';

interface SaleActions {
  /** Asks before it cancels a contract, and opens the suggested income after `sold`. */
  changeFoalStatus: (horseId: string, foalStatus: FoalStatus) => void;
  requestCancellation: (contract: Contract) => void;
}

export function useSaleActions(): SaleActions {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { runAction } = useAction();
  const { requestConfirmation } = useDialogs();
  const { getHorseSale, setFoalStatus, cancelContract } = useSalesCommands();

  function confirmCancellation({ type, buyerName, horseName }: Contract): Promise<boolean> {
    return requestConfirmation({
      title: t(`sales:cancellation.title.${type}`),
      message: t('sales:cancellation.message', { buyer: buyerName, name: horseName }),
      confirmLabel: t(`sales:cancellation.confirm.${type}`),
      cancelLabel: t('sales:cancellation.keep'),
      isDestructive: true,
    });
  }

  return {
    changeFoalStatus: (horseId, foalStatus) =>
      runAction(async () => {
        const { activeContract } = await getHorseSale(horseId);
        const cancelsContract = activeContract !== null && !hasBuyer(foalStatus);
        if (cancelsContract && !(await confirmCancellation(activeContract))) return;
        const suggestion = await setFoalStatus(horseId, foalStatus, { canCancelContract: cancelsContract });
        if (suggestion) navigation.navigate('TransactionEditor', { suggestion });
      }),
    requestCancellation: (contract) =>
      runAction(async () => {
        if (!(await confirmCancellation(contract))) return;
        await cancelContract(contract.id);
        showToast(t('sales:status.cancelled'));
      }),
  };
}
