import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { type Fact, FactList } from '@/components/lists/FactList';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { formatContactLines } from '@/documents/content/contactLines';
import { listIdentityFields } from '@/documents/content/horseFields';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Contract } from '@/models/sales/contract';
import { getSnapshotHorse } from '@/models/sales/contractSnapshot';
import { useStackNavigation } from '@/screens/routes';

import { useContactItems } from '../useContactItems';

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

function useBuyerFact({ buyerName, buyerAddress, buyerContact }: Contract): Fact {
  const { t } = useLocalization();
  const showMenu = useShowMenu();
  const items = useContactItems(buyerName, buyerContact);
  return {
    label: t('sales:groups.buyer'),
    // The zero-width space lets a mail address that is wider than its line wrap at its "@".
    value: joinLines(buyerName, buyerAddress, formatContactLines(buyerContact)).replaceAll('@', '\u200b@'),
    onPress: items.length === 0 ? undefined : () => showMenu({ title: buyerName, items }),
  };
}

function listSellerFacts({ t }: Localization, contract: Contract): Fact[] {
  const { sellerStableName, sellerOwnerName, sellerAddress, sellerContact } = contract;
  return [
    {
      label: t('sales:groups.seller'),
      value: joinLines(sellerStableName, sellerOwnerName, sellerAddress, formatContactLines(sellerContact)),
    },
    { label: t('sales:detail.taxNumber'), value: contract.sellerTaxNumber },
    { label: t('sales:detail.bankAccount'), value: contract.sellerBankAccount },
  ];
}

function listAgreementFacts({ t, formatDate }: Localization, contract: Contract): Fact[] {
  const dateFacts = (['signedDate', 'handoverDate', 'cancelledDate'] as const).map((column) => ({
    label: t(`sales:fields.${column}`),
    value: contract[column] && formatDate(contract[column]),
  }));
  return [
    ...dateFacts,
    { label: t('sales:fields.language'), value: LANGUAGE_NAMES[contract.language] },
    { label: t('sales:fields.terms'), value: contract.terms },
  ];
}

/** The parties, horse and terms, as stored in the contract. */
export function ContractFactSections({ contract }: { contract: Contract }): ReactElement {
  const { horseId } = contract;
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useStackNavigation();
  const buyerFact = useBuyerFact(contract);
  const nameFact: Fact = {
    label: t('horses:fields.name'),
    value: contract.horseName,
    onPress: horseId === null ? undefined : () => navigation.navigate('HorseDetail', { horseId }),
  };
  return (
    <>
      <Section title={t('sales:groups.parties')}>
        <FactList facts={[buyerFact, ...listSellerFacts(localization, contract)]} />
      </Section>
      <Section title={t('finances:fields.horse')}>
        <FactList facts={[nameFact, ...listIdentityFields(localization, getSnapshotHorse(contract))]} />
      </Section>
      <Section title={t('sales:groups.agreement')}>
        <FactList facts={listAgreementFacts(localization, contract)} />
      </Section>
    </>
  );
}
