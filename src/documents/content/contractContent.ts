import { joinFacts } from '@/i18n/formatters';
import type { Localization } from '@/i18n/localization';
import { formatMoney } from '@/i18n/moneyLabels';
import type { Contract } from '@/models/sales/contract';
import { getSnapshotHorse } from '@/models/sales/contractSnapshot';

import { formatContactLines } from './contactLines';
import { type FieldGroup, omitEmptyFields } from './fields';
import { listIdentityFields } from './horseFields';
import { createLetterhead, type Letterhead } from './letterhead';
import { listTermParagraphs, type TermParagraph } from './termParagraphs';

/** Every text of a contract. The PDF and Word renderers add only layout. */
export interface ContractContent {
  fileNameParts: string[];
  letterhead: Letterhead;
  /** Identifies the contract on a page without the letterhead. */
  reference: string;
  cancellationNotice: string | null;
  parties: FieldGroup[];
  horse: FieldGroup;
  amounts: FieldGroup;
  terms: FieldGroup & { paragraphs: TermParagraph[] };
  signatures: { title: string; placeAndDateLabel: string; signers: string[] };
}

function listParties({ t }: Localization, contract: Contract): FieldGroup[] {
  const sellerFields = [
    ...omitEmptyFields([{ label: t('documents:contract.stable'), value: contract.sellerStableName }]),
    { label: t('documents:contract.name'), value: contract.sellerOwnerName },
    { label: t('documents:contract.address'), value: contract.sellerAddress },
    { label: t('documents:contract.contact'), value: formatContactLines(contract.sellerContact) },
    ...omitEmptyFields([{ label: t('sales:detail.taxNumber'), value: contract.sellerTaxNumber }]),
    { label: t('sales:detail.bankAccount'), value: contract.sellerBankAccount },
  ];
  const buyerFields = [
    { label: t('documents:contract.name'), value: contract.buyerName },
    { label: t('documents:contract.address'), value: contract.buyerAddress },
    { label: t('documents:contract.contact'), value: formatContactLines(contract.buyerContact) },
  ];
  return [
    { title: t('sales:groups.seller'), fields: sellerFields },
    { title: t('sales:groups.buyer'), fields: buyerFields },
  ];
}

function createAmountGroup(localization: Localization, { price, deposit, currency }: Contract): FieldGroup {
  const { t } = localization;
  const agreedDeposit = deposit ?? 0;
  return {
    // Several currencies share a symbol, so the title names the code.
    title: t('documents:contract.amounts', { currency }),
    fields: [
      { label: t('sales:fields.price'), value: formatMoney(localization, price, currency) },
      { label: t('documents:contract.deposit'), value: formatMoney(localization, agreedDeposit, currency) },
      { label: t('documents:contract.balance'), value: formatMoney(localization, price - agreedDeposit, currency) },
    ],
  };
}

/** The content depends on neither payments nor today's date, so a reprint equals the signed copy. */
export function createContractContent(localization: Localization, contract: Contract): ContractContent {
  const { t, formatDate } = localization;
  const { horseName, buyerName, sellerStableName, sellerOwnerName, handoverDate, cancelledDate } = contract;
  const title = t(`documents:titles.${contract.type}`);
  const signedDate = formatDate(contract.signedDate);
  const seller = {
    stableName: sellerStableName,
    ownerName: sellerOwnerName,
    address: contract.sellerAddress,
    contact: contract.sellerContact,
  };
  return {
    fileNameParts: [title, horseName, buyerName],
    letterhead: createLetterhead(localization, seller, title, signedDate),
    reference: joinFacts(title, horseName, signedDate),
    cancellationNotice: cancelledDate && t('documents:contract.cancelled', { date: formatDate(cancelledDate) }),
    parties: listParties(localization, contract),
    horse: {
      title: t('finances:fields.horse'),
      fields: [
        { label: t('horses:fields.name'), value: horseName },
        ...listIdentityFields(localization, getSnapshotHorse(contract)),
      ],
    },
    amounts: createAmountGroup(localization, contract),
    terms: {
      title: t('sales:fields.terms'),
      fields: [
        { label: t('sales:fields.signedDate'), value: signedDate },
        { label: t('sales:fields.handoverDate'), value: handoverDate && formatDate(handoverDate) },
      ],
      paragraphs: listTermParagraphs(contract.terms),
    },
    signatures: {
      title: t('documents:contract.signatures'),
      placeAndDateLabel: t('documents:contract.placeAndDate'),
      signers: [
        joinFacts(t('sales:groups.seller'), sellerOwnerName ?? sellerStableName),
        joinFacts(t('sales:groups.buyer'), buyerName),
      ],
    },
  };
}
