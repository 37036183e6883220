import { createDocumentContext, readDocxPart, readDocxText, readMarkupText } from '@test/factories/documents';
import { insertFoal } from '@test/factories/horses';
import { insertContract, insertDeposit } from '@test/factories/sales';
import { createTestDevice } from '@test/testDevice';

import type { ContractInput } from '@/models/sales/contract';
import type { StableProfile } from '@/models/settings/settings';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';
import { cancelContract } from '@/storage/repositories/sales/contracts';
import { updateSettings } from '@/storage/repositories/settings/settings';

import { createContractDocx, createContractPdf } from './contractExport';
import type { DocumentContext } from './documentContext';

async function createReservation(
  overrides: Partial<ContractInput> = {},
  stableName: StableProfile['stableName'] = null,
) {
  const device = await createTestDevice();
  await updateSettings(device.database, { stableName });
  const foal = await insertFoal(device.database, { breedCode: 'hanoverian', sireName: 'Comet' });
  const contract = await insertContract(device.database, { ...overrides, horseId: foal.id });
  return { ...device, foal, contract, context: await createDocumentContext(device) };
}

async function exportPdfText(context: DocumentContext, contractId: string) {
  return readMarkupText((await createContractPdf(context, contractId)).printJob.html);
}

async function exportDocxText(context: DocumentContext, contractId: string) {
  return readDocxText((await createContractDocx(context, contractId)).bytes);
}

describe.each([
  ['PDF', exportPdfText],
  ['Word', exportDocxText],
])('%s', (_format, exportText) => {
  it.each<[string, Partial<ContractInput>, string]>([
    ['the amounts', {}, 'Amounts in EUR Price €12,000.00 Deposit €2,000.00 Price less deposit €10,000.00'],
    ['the full price without a deposit', { deposit: null }, 'Deposit €0.00 Price less deposit €12,000.00'],
    ['the sire', {}, 'Sire Comet'],
    ['the handover date', { handoverDate: '2026-03-01' }, 'Handover date 1 Mar 2026'],
    ['each line of the terms', { terms: '1. First\n\n2. Second\nThird' }, '1. First 2. Second Third'],
    ['both signature lines', {}, 'Place and date Seller Place and date Buyer · Buyer A'],
    ['markup as text', { buyerName: '<b>&"Łucja"' }, 'Name <b>&"Łucja"'],
    ['names in the contract’s language', { language: 'de' }, 'Hannoveraner'],
    ['amounts in the contract’s locale', { language: 'de' }, '12.000,00 €'],
  ])('prints %s', async (_description, overrides, expectedText) => {
    const { context, contract } = await createReservation(overrides);

    expect(await exportText(context, contract.id)).toContain(expectedText);
  });

  it('does not change when a payment arrives', async () => {
    const { context, contract, database } = await createReservation();
    const signedText = await exportText(context, contract.id);

    await insertDeposit(database, contract, { amount: 500_000 });

    expect(await exportText(context, contract.id)).toBe(signedText);
  });

  it('does not change when the horse is deleted', async () => {
    const { context, contract, database, services, foal } = await createReservation();
    const signedText = await exportText(context, contract.id);

    await deleteHorse(database, services, foal.id);

    expect(await exportText(context, contract.id)).toBe(signedText);
  });

  it('prints the seller as saved with the contract', async () => {
    const { context, contract, database } = await createReservation({}, 'Old Stud');

    await updateSettings(database, { stableName: 'New Stud' });

    expect(await exportText(context, contract.id)).toMatch(/^Old Stud .* Stable Old Stud /);
  });

  it('marks a cancelled contract', async () => {
    const { context, contract, database } = await createReservation();

    await cancelContract(database, contract.id);

    expect(await exportText(context, contract.id)).toContain('This contract was cancelled on 23 Jan 2026.');
  });
});

it('leaves a line for the seller’s name without a stable profile', async () => {
  const { context, contract } = await createReservation();

  expect((await createContractPdf(context, contract.id)).printJob.html).toContain('<th>Name</th><td class="blank">');
});

it.each(['word/document.xml', 'docProps/core.xml'])('removes control characters from %s', async (partName) => {
  const { context, contract } = await createReservation({}, 'Sample\u0001 St\u001bud');

  const { bytes } = await createContractDocx(context, contract.id);

  expect(readDocxPart(bytes, partName)).toContain('>Sample Stud<');
});
