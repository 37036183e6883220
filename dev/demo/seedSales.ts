import { loadDefaultTerms } from '@/i18n/contractTerms';
import type { ContractInput } from '@/models/sales/contract';
import { createPaymentSuggestion } from '@/models/sales/sale';
import { getTransactionDefaults, saveTransaction } from '@/storage/repositories/finances/transactions';
import { getContract, getContractDefaults } from '@/storage/repositories/sales/contractQueries';
import { createContract, setFoalStatus } from '@/storage/repositories/sales/contracts';
import { saveWaitingEntry } from '@/storage/repositories/sales/waitingEntries';

import type { DemoContext } from './demoContext';

const DEMO_ENTRIES: [personName: string, contact: string, wish: string, dayOffset: number][] = [
  ['Sample Buyer A', '+44 7700 900101, buyer.a@example.com', 'Filly for dressage, by Comet', -326],
  ['Sample Buyer B', '+44 7700 900102', 'Bella’s next foal', -215],
  ['Sample Buyer C', 'buyer.c@example.com', 'Colt, any colour, for driving', -136],
  ['Sample Buyer D', '+44 7700 900104', 'Calm filly for the family', -19],
];

async function seedContract(
  { session, getDate, getHorseId }: DemoContext,
  { horse, waitingEntryId, dayOffset }: { horse: string; waitingEntryId?: string; dayOffset: number },
  values: Partial<ContractInput> & Pick<ContractInput, 'price'>,
): Promise<string> {
  const defaults = await getContractDefaults(session, { horseId: await getHorseId(horse), waitingEntryId });
  const input = {
    ...defaults,
    buyerAddress: '2 Sample Road\n00000 Sampleton',
    signedDate: getDate(dayOffset),
    ...values,
  };
  return createContract(session, { ...input, terms: await loadDefaultTerms(input) });
}

async function seedPayment(
  { session, getDate }: DemoContext,
  contractId: string,
  { dayOffset, amount, isDeposit = false }: { dayOffset: number; amount: number; isDeposit?: boolean },
): Promise<void> {
  const suggestion = createPaymentSuggestion(await getContract(session, contractId));
  const defaults = await getTransactionDefaults(session);
  await saveTransaction(session, { ...defaults, ...suggestion, amount, isDeposit, date: getDate(dayOffset) });
}

async function seedCompletedSale(context: DemoContext): Promise<void> {
  const price = 950_000;
  const reservationId = await seedContract(
    context,
    { horse: 'Ember', dayOffset: -130 },
    { price, deposit: 200_000, buyerName: 'Sample Buyer E', buyerContact: 'buyer.e@example.com' },
  );
  await seedPayment(context, reservationId, { dayOffset: -126, amount: 200_000, isDeposit: true });
  const purchaseId = await seedContract(
    context,
    { horse: 'Ember', dayOffset: -62 },
    { price, handoverDate: context.getDate(14) },
  );
  await setFoalStatus(context.session, await context.getHorseId('Ember'), 'sold');
  await seedPayment(context, purchaseId, { dayOffset: -58, amount: 750_000 });
}

export async function seedSales(context: DemoContext): Promise<void> {
  const { session, getDate, getHorseId } = context;
  const entryIds: string[] = [];
  for (const [personName, contact, wish, dayOffset] of DEMO_ENTRIES) {
    entryIds.push(await saveWaitingEntry(session, { personName, contact, wish, addedAt: getDate(dayOffset) }));
  }
  const reservationId = await seedContract(
    context,
    { horse: 'Cinnamon', waitingEntryId: entryIds[0], dayOffset: -38 },
    { price: 1_200_000, deposit: 150_000, handoverDate: getDate(45) },
  );
  await seedPayment(context, reservationId, { dayOffset: -35, amount: 150_000, isDeposit: true });
  await seedCompletedSale(context);
  await setFoalStatus(session, await getHorseId('Bolero'), 'staying');
}
