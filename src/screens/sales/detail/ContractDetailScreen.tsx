import type { ReactElement } from 'react';

import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { MenuButton } from '@/components/overlays/MenuButton';
import { QueryScreen } from '@/components/states/QueryView';
import { useContractDetail } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type ContractDetail, isActiveContract } from '@/models/sales/sale';
import { ContractExportBar } from '@/screens/documents/ContractExportBar';
import { type RouteProps, useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';

import { useContactItems } from '../useContactItems';
import { useSaleActions } from '../useSaleActions';
import { ContractFactSections } from './ContractFactSections';
import { ContractSummaryCard } from './ContractSummaryCard';
import { NextStepCard } from './NextStepCard';
import { PaymentsSection } from './PaymentsSection';
import { SnapshotNotice } from './SnapshotNotice';

function ContractMenu({ contract }: { contract: ContractDetail }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { requestCancellation } = useSaleActions();
  const contactItems = useContactItems(contract.buyerName, contract.buyerContact);
  return (
    <MenuButton
      title={t(`sales:titles.${contract.type}`)}
      items={[
        {
          icon: 'pencil-outline',
          label: t('sales:editor.editTitle'),
          onPress: () => navigation.navigate('ContractEditor', { contractId: contract.id }),
        },
        ...contactItems,
        isActiveContract(contract) && {
          icon: 'bookmark-off-outline',
          label: t(`sales:cancellation.confirm.${contract.type}`),
          isDestructive: true,
          onPress: () => requestCancellation(contract),
        },
      ]}
    />
  );
}

export function ContractDetailScreen({ route }: RouteProps<'ContractDetail'>): ReactElement {
  const { t } = useLocalization();
  const { isCompact } = useTheme();
  return (
    <QueryScreen query={useContractDetail(route.params.contractId)}>
      {(contract) => (
        <StackScreen
          title={isCompact ? t(`sales:types.${contract.type}`) : t(`sales:titles.${contract.type}`)}
          actions={<ContractMenu contract={contract} />}
        >
          <ScrollContent>
            <ContractSummaryCard contract={contract} />
            <NextStepCard contract={contract} />
            {isActiveContract(contract) && contract.horseId !== null && <SnapshotNotice contract={contract} />}
            <PaymentsSection contract={contract} />
            <ContractFactSections contract={contract} />
          </ScrollContent>
          <ContractExportBar contractId={contract.id} />
        </StackScreen>
      )}
    </QueryScreen>
  );
}
