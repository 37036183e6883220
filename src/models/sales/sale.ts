import { getSignedAmount, type Transaction, type TransactionDraft } from '../finances/transaction';
import type { FoalStatus } from '../horses/horse';
import { createSearchKey } from '../searchText';
import type { Contract, ContractInput } from './contract';

/** `continued` is a reservation that has a purchase contract. */
export type ContractStatus = 'cancelled' | 'continued' | 'open' | 'paid';

/** A contract with the state of its sale. A reservation and the purchase contract that continues it are one sale. */
export interface ContractWithPayments extends Contract {
  /** The purchase contract that continues this reservation. */
  purchaseId: string | null;
  /** The transactions linked to either contract of the sale, in any currency. */
  payments: Transaction[];
}

export interface ContractDetail extends ContractWithPayments {
  /** Null for a deleted horse and for one that was never a foal of the stable. */
  foalStatus: FoalStatus | null;
  linkableIncome: Transaction[];
  isSnapshotOutdated: boolean;
}

export interface HorseSale {
  horseId: string;
  horseName: string;
  foalStatus: FoalStatus | null;
  /** The latest contract of the horse's one sale that is not cancelled. */
  activeContract: ContractWithPayments | null;
  /** The horse's sale income that belongs to no contract. */
  unlinkedIncome: Transaction[];
}

export type PaymentSuggestion = Partial<TransactionDraft>;

export type SaleStep =
  | { kind: 'recordDeposit' | 'recordBalance' | 'recordRefund'; suggestion: PaymentSuggestion }
  | { kind: 'writePurchase' | 'markSold'; horseId: string }
  | { kind: 'openPurchase'; contractId: string };

/** Returns linked income less linked refunds. Payments in another currency are left out. */
export function calculatePaidAmount({ payments, currency }: ContractWithPayments): number {
  return payments
    .filter((payment) => payment.currency === currency)
    .reduce((sum, payment) => sum + getSignedAmount(payment), 0);
}

/** Lists the payments that are not in the contract's currency. */
export function listForeignPayments({ payments, currency }: ContractWithPayments): Transaction[] {
  return payments.filter((payment) => payment.currency !== currency);
}

/** Negative when the buyer has paid more than the price. */
export function calculateBalance(contract: ContractWithPayments): number {
  return contract.price - calculatePaidAmount(contract);
}

export function isActiveContract({ cancelledDate, purchaseId }: ContractWithPayments): boolean {
  return cancelledDate === null && purchaseId === null;
}

export function getContractStatus(contract: ContractWithPayments): ContractStatus {
  if (contract.cancelledDate !== null) return 'cancelled';
  if (contract.purchaseId !== null) return 'continued';
  return calculateBalance(contract) > 0 ? 'open' : 'paid';
}

export function hasBuyer(foalStatus: FoalStatus | null): foalStatus is 'reserved' | 'sold' {
  return foalStatus === 'reserved' || foalStatus === 'sold';
}

/** Returns the id of the sale's other contract, if it has two. */
export function getRelatedContractId({ reservationId, purchaseId }: ContractWithPayments): string | null {
  return reservationId ?? purchaseId;
}

/** Returns the active reservation if the new contract `input` continues it. Any other active contract is a conflict. */
export function findContinuedReservation({ activeContract }: HorseSale, input: ContractInput): Contract | null {
  const isContinued =
    input.type === 'purchase' && activeContract?.type === 'reservation' && activeContract.id === input.reservationId;
  return isContinued ? activeContract : null;
}

export function createPaymentSuggestion(contract: Contract, amount?: number): PaymentSuggestion {
  const { id: contractId, horseId, currency, buyerName: counterparty } = contract;
  const horseName = horseId === null ? contract.horseName : null;
  return { type: 'income', category: 'foalSale', amount, currency, horseId, horseName, contractId, counterparty };
}

function suggestDeposit(contract: ContractWithPayments): PaymentSuggestion | null {
  const unpaidAmount = (contract.deposit ?? 0) - Math.max(0, calculatePaidAmount(contract));
  // A deposit received in another currency cannot be compared with the agreed one, but it has been recorded.
  const isPaidInOtherCurrency = listForeignPayments(contract).some((payment) => payment.isDeposit);
  if (unpaidAmount <= 0 || isPaidInOtherCurrency) return null;
  return { ...createPaymentSuggestion(contract, unpaidAmount), isDeposit: true };
}

function suggestBalance(contract: ContractWithPayments): PaymentSuggestion | null {
  const balance = calculateBalance(contract);
  return balance > 0 ? createPaymentSuggestion(contract, balance) : null;
}

/**
 * Returns the income to suggest for a sold horse, or null when its contract is paid. Without a contract there is no
 * price, so earlier income cannot prove that the sale is paid.
 */
export function suggestSaleIncome({ horseId, activeContract }: HorseSale): PaymentSuggestion | null {
  return activeContract ? suggestBalance(activeContract) : { type: 'income', category: 'foalSale', horseId };
}

/** Lists the horse's sale income that no balance includes: unlinked, or not in the active contract's currency. */
export function listUncountedIncome({ activeContract, unlinkedIncome }: HorseSale): Transaction[] {
  const foreignPayments = activeContract ? listForeignPayments(activeContract) : [];
  return [...unlinkedIncome, ...foreignPayments.filter((payment) => payment.type === 'income')];
}

/** Lists the unlinked sale income that names no payer other than `buyerName`, such as an earlier buyer. */
export function listLinkableIncome({ unlinkedIncome }: HorseSale, buyerName: string): Transaction[] {
  const buyerKey = createSearchKey(buyerName);
  return unlinkedIncome.filter(({ counterparty }) => buyerKey.includes(createSearchKey(counterparty ?? '')));
}

function listCancelledSaleSteps(contract: ContractWithPayments): SaleStep[] {
  const paidAmount = calculatePaidAmount(contract);
  if (paidAmount <= 0) return [];
  return [{ kind: 'recordRefund', suggestion: { ...createPaymentSuggestion(contract, paidAmount), type: 'expense' } }];
}

/** Lists what can be done next, the most likely step first. A finished sale has no steps. */
export function listSaleSteps(contract: ContractDetail): SaleStep[] {
  const { type, horseId, foalStatus, purchaseId } = contract;
  if (purchaseId !== null) return [{ kind: 'openPurchase', contractId: purchaseId }];
  if (contract.cancelledDate !== null) return listCancelledSaleSteps(contract);

  const steps: SaleStep[] = [];
  const isSold = foalStatus === 'sold';
  const deposit = suggestDeposit(contract);
  if (deposit && !isSold) steps.push({ kind: 'recordDeposit', suggestion: deposit });
  if (horseId !== null && type === 'purchase' && foalStatus !== null && !isSold) {
    steps.push({ kind: 'markSold', horseId });
  }
  const balance = suggestBalance(contract);
  const isBalanceDue = isSold || type === 'purchase' || horseId === null;
  if (balance && isBalanceDue) steps.push({ kind: 'recordBalance', suggestion: balance });
  if (horseId !== null && type === 'reservation') steps.push({ kind: 'writePurchase', horseId });
  return steps;
}
