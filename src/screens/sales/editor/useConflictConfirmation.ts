import { useDialogs } from '@/components/overlays/useDialogs';
import { useSalesCommands } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ContractInput } from '@/models/sales/contract';
import { findContinuedReservation, hasBuyer } from '@/models/sales/sale';

/**
 * Returns a function that asks before a new contract is saved for a horse that is already reserved or sold. For
 * `sourceHorseId`, the horse whose screen opened the editor, a status without a contract is known and not asked about.
 */
export function useConflictConfirmation(sourceHorseId: string | null): (values: ContractInput) => Promise<boolean> {
  const { t } = useLocalization();
  const { requestConfirmation } = useDialogs();
  const { getHorseSale } = useSalesCommands();

  return async (values) => {
    if (values.horseId === null) return true;
    const sale = await getHorseSale(values.horseId);
    const { activeContract, foalStatus, horseName: name } = sale;
    if (findContinuedReservation(sale, values)) return true;

    const title = foalStatus === 'sold' ? t('sales:conflict.sold', { name }) : t('sales:conflict.reserved', { name });
    if (activeContract) {
      const message = t('sales:conflict.contractMessage', { buyer: activeContract.buyerName });
      return requestConfirmation({ title, message, confirmLabel: t('sales:conflict.replace'), isDestructive: true });
    }
    if (!hasBuyer(foalStatus) || values.horseId === sourceHorseId) return true;
    const message = t('sales:conflict.statusMessage', { buyer: values.buyerName });
    return requestConfirmation({ title, message, confirmLabel: t('sales:editor.save') });
  };
}
