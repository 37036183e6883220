import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { EmptySection } from '@/components/states/EmptyState';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Horse } from '@/models/horses/horse';
import type { ContractWithPayments } from '@/models/sales/sale';
import { useStackNavigation } from '@/screens/routes';
import { ContractRow } from '@/screens/sales/ContractRow';

interface HorseContractSectionProps {
  horse: Horse;
  contracts: readonly ContractWithPayments[];
}

export function HorseContractSection({ horse, contracts }: HorseContractSectionProps): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const isOwnHorse = !horse.isExternal && !horse.isPedigreeOnly;
  if (!isOwnHorse && contracts.length === 0) return null;

  const addAction = {
    label: t('sales:list.add'),
    onPress: (): void => navigation.navigate('ContractEditor', { horseId: horse.id }),
  };
  return (
    <Section title={t('sales:list.title')} action={isOwnHorse ? addAction : undefined}>
      {contracts.length === 0 ? (
        <EmptySection message={t('documents:contracts.empty')} />
      ) : (
        <ListCard>
          {contracts.map((contract) => (
            <ContractRow key={contract.id} contract={contract} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
