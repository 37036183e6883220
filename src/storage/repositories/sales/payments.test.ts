import { insertTransaction } from '@test/factories/finances';
import { insertFoal, insertMare } from '@test/factories/horses';
import { createReservedFoalDevice, insertContract, insertDeposit } from '@test/factories/sales';
import { createTestDatabase } from '@test/testDevice';

import { listSaleSteps } from '@/models/sales/sale';
import type { Database } from '@/storage/database';
import { linkTransaction } from '@/storage/repositories/finances/transactions';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';

import { getContractDetail } from './contractQueries';
import { cancelContract, deleteContract, setFoalStatus } from './contracts';

async function getSteps(database: Database, contractId: string) {
  return listSaleSteps(await getContractDetail(database, contractId));
}

describe('the income suggested for a sold foal', () => {
  it.each([
    ['deducts a linked deposit', {}, 1_000_000],
    ['ignores a payment in another currency', { currency: 'CZK' }, 1_200_000],
    ['ignores income that is not linked to the contract', { contractId: null }, 1_200_000],
  ])('%s', async (_title, depositOverrides, expectedAmount) => {
    const { database, foal, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation, depositOverrides);

    expect(await setFoalStatus(database, foal.id, 'sold')).toMatchObject({ amount: expectedAmount, currency: 'EUR' });
  });

  it('deducts the deposit of the reservation from the price of the purchase contract', async () => {
    const { database, foal, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation);
    const purchase = await insertContract(database, { horseId: foal.id, price: 1_100_000 });

    expect(await setFoalStatus(database, foal.id, 'sold')).toMatchObject({ amount: 900_000, contractId: purchase.id });
  });

  it('adds a refund back', async () => {
    const { database, foal, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation);
    await insertDeposit(database, reservation, { type: 'expense', amount: 50_000 });

    expect(await setFoalStatus(database, foal.id, 'sold')).toMatchObject({ amount: 1_050_000 });
  });

  it('deducts income that was linked afterwards', async () => {
    const { database, foal, reservation } = await createReservedFoalDevice();
    const income = await insertDeposit(database, reservation, { contractId: null });
    await linkTransaction(database, income.id, reservation.id);

    expect(await setFoalStatus(database, foal.id, 'sold')).toMatchObject({ amount: 1_000_000 });
  });

  it.each(['reservation', 'purchase'] as const)(
    'ignores the deposit of the buyer that a new %s replaced',
    async (type) => {
      const { database, foal, reservation } = await createReservedFoalDevice();
      await insertDeposit(database, reservation);
      await insertContract(database, { horseId: foal.id, type, reservationId: null, buyerName: 'Buyer B' });

      expect(await setFoalStatus(database, foal.id, 'sold')).toMatchObject({
        amount: 1_200_000,
        counterparty: 'Buyer B',
      });
    },
  );

  it.each(['reservation', 'purchase'] as const)('still deducts the payments of a deleted %s', async (deletedType) => {
    const { database, foal, reservation } = await createReservedFoalDevice();
    const contracts = { reservation, purchase: await insertContract(database, { horseId: foal.id }) };
    await insertDeposit(database, contracts[deletedType]);
    await deleteContract(database, contracts[deletedType].id);

    expect(await setFoalStatus(database, foal.id, 'sold')).toMatchObject({ amount: 1_000_000 });
  });

  it('is not repeated once the balance is recorded', async () => {
    const { database, foal } = await createReservedFoalDevice();
    await insertTransaction(database, { ...(await setFoalStatus(database, foal.id, 'sold')) });
    await setFoalStatus(database, foal.id, 'reserved');

    expect(await setFoalStatus(database, foal.id, 'sold')).toBeNull();
  });

  it('has no amount without a contract', async () => {
    const database = await createTestDatabase();
    const foal = await insertFoal(database);

    expect(await setFoalStatus(database, foal.id, 'sold')).toEqual({
      type: 'income',
      category: 'foalSale',
      horseId: foal.id,
    });
  });

  it('is still made after a part payment without a contract', async () => {
    const database = await createTestDatabase();
    const foal = await insertFoal(database);
    const saleIncome = { type: 'income', category: 'foalSale', horseId: foal.id } as const;
    await insertTransaction(database, { ...saleIncome, amount: 200_000 });

    expect(await setFoalStatus(database, foal.id, 'sold')).toEqual(saleIncome);
  });

  it('is still made when only the deposit of a deleted contract is recorded', async () => {
    const { database, foal, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation);
    await deleteContract(database, reservation.id);

    expect(await setFoalStatus(database, foal.id, 'sold')).toMatchObject({ category: 'foalSale' });
  });
});

describe('the income offered for linking to a contract', () => {
  it.each([
    [null, 1],
    ['buyer a', 1],
    ['Buyer B', 0],
  ])('with counterparty %s has %d transactions', async (counterparty, expectedCount) => {
    const { database, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation, { contractId: null, counterparty });

    expect((await getContractDetail(database, reservation.id)).linkableIncome).toHaveLength(expectedCount);
  });
});

describe('listSaleSteps', () => {
  it('starts with the unpaid part of the deposit', async () => {
    const { database, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation, { amount: 50_000 });

    expect(await getSteps(database, reservation.id)).toMatchObject([
      { kind: 'recordDeposit', suggestion: { type: 'income', amount: 150_000, contractId: reservation.id } },
      { kind: 'writePurchase' },
    ]);
  });

  it.each(['EUR', 'CZK'])('does not suggest a deposit again that was recorded in %s', async (currency) => {
    const { database, foal, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation, { currency });
    const purchase = await insertContract(database, { horseId: foal.id });

    expect(await getSteps(database, purchase.id)).toMatchObject([{ kind: 'markSold' }, { kind: 'recordBalance' }]);
  });

  it('leads from a continued reservation only to its purchase contract', async () => {
    const { database, foal, reservation } = await createReservedFoalDevice();
    const purchase = await insertContract(database, { horseId: foal.id });

    expect(await getSteps(database, reservation.id)).toEqual([{ kind: 'openPurchase', contractId: purchase.id }]);
  });

  it('offers to refund the payments of a cancelled contract', async () => {
    const { database, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation);
    await cancelContract(database, reservation.id);

    expect(await getSteps(database, reservation.id)).toMatchObject([
      { kind: 'recordRefund', suggestion: { type: 'expense', amount: 200_000 } },
    ]);
  });

  it('suggests the balance of an adult horse without a status change', async () => {
    const database = await createTestDatabase();
    const purchase = await insertContract(database, { horseId: (await insertMare(database)).id, deposit: null });

    expect(await getSteps(database, purchase.id)).toMatchObject([{ kind: 'recordBalance' }]);
  });

  it('suggests the balance under the stored name of a deleted horse', async () => {
    const { database, services, foal, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation);
    await deleteHorse(database, services, foal.id);

    expect(await getSteps(database, reservation.id)).toMatchObject([
      { kind: 'recordBalance', suggestion: { amount: 1_000_000, horseId: null, horseName: 'Cinnamon' } },
    ]);
  });
});
