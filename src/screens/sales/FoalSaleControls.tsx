import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { createOptions } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Column, Row } from '@/components/layout/Stack';
import { ListCard } from '@/components/lists/ListCard';
import { QueryView } from '@/components/states/QueryView';
import { useHorseContracts, useHorseSale } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { FOAL_STATUSES } from '@/models/horses/horse';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { type HorseSale, isActiveContract, suggestSaleIncome } from '@/models/sales/sale';
import { useStackNavigation } from '@/screens/routes';

import { ContractRow } from './ContractRow';
import { useSaleActions } from './useSaleActions';

function SaleButtons({ sale }: { sale: HorseSale }): ReactElement | null {
  const { horseId, foalStatus, activeContract } = sale;
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const suggestion = foalStatus === 'sold' ? suggestSaleIncome(sale) : null;
  const canAddContract = foalStatus !== 'staying' && activeContract?.type !== 'purchase';
  if (!suggestion && !canAddContract) return null;
  return (
    <Row>
      {suggestion && (
        <Button
          isExpanded
          variant="tonal"
          size="small"
          icon="cash-plus"
          label={t('sales:steps.recordIncome')}
          onPress={() => navigation.navigate('TransactionEditor', { suggestion })}
        />
      )}
      {canAddContract && (
        <Button
          isExpanded
          variant="outline"
          size="small"
          icon="file-sign"
          label={activeContract ? t('sales:steps.writePurchase') : t('sales:list.add')}
          onPress={() => navigation.navigate('ContractEditor', { horseId })}
        />
      )}
    </Row>
  );
}

/** The foal's sale status and its contracts, of which only the active or the newest one shows at first. */
export function FoalSaleControls({ horse }: { horse: HorseDetail }): ReactElement {
  const { t } = useLocalization();
  const { changeFoalStatus } = useSaleActions();
  const sale = useHorseSale(horse.id);
  const contractsQuery = useHorseContracts(horse.id);
  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('sales:foalStatus.label')}
        options={createOptions(FOAL_STATUSES, (status) => t(`sales:foalStatus.${status}`))}
        value={horse.foalStatus}
        onChange={(status) => changeFoalStatus(horse.id, status)}
      />
      {!contractsQuery.isPending && (
        <QueryView query={contractsQuery}>
          {(contracts) =>
            contracts.length > 0 && (
              <ListCard initialRowCount={1}>
                {[...contracts]
                  .sort((first, second) => Number(isActiveContract(second)) - Number(isActiveContract(first)))
                  .map((contract) => (
                    <ContractRow key={contract.id} contract={contract} />
                  ))}
              </ListCard>
            )
          }
        </QueryView>
      )}
      {sale && <SaleButtons sale={sale} />}
    </Column>
  );
}
