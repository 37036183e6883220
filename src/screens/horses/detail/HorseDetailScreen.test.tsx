import { launchApp, openHorse, pressButton, pressControl } from '@test/appDriver';
import { insertHeat } from '@test/factories/breeding';
import { insertFoal, insertMare, insertStallion } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

async function openDeleteConfirmation() {
  const { services, database } = await createTestDevice();
  await insertHeat(database, (await insertMare(database)).id, '2025-05-01');
  await launchApp(services);
  await openHorse('Bella');
  await pressButton('More actions');
  await pressButton('Delete');
}

it('has no Breeding section for a stallion', async () => {
  const { services, database } = await createTestDevice();
  await insertStallion(database);
  await launchApp(services);

  await openHorse('Comet');

  expect(screen.getByRole('tab', { name: 'Offspring' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Breeding' })).toBeNull();
});

it('lists a foal among the offspring as a filly', async () => {
  const { services, database } = await createTestDevice();
  await insertFoal(database, { damId: (await insertMare(database)).id });
  await launchApp(services);

  await openHorse('Bella', 'Offspring');

  expect(screen.getByRole('button', { name: 'Cinnamon, Filly, 8 months, Foal · available' })).toBeOnTheScreen();
});

describe('deleting', () => {
  it('lists what it removes', async () => {
    await openDeleteConfirmation();

    expect(screen.getByText(/• Heats \(1\)/)).toBeOnTheScreen();
  });

  it('returns to a list without the horse', async () => {
    await openDeleteConfirmation();

    await pressButton('Delete for good');

    expect(screen.getByRole('heading', { name: 'Start with your first horse' })).toBeOnTheScreen();
  });

  it('offers archiving, which moves the horse behind a filter', async () => {
    await openDeleteConfirmation();

    await pressButton('Archive instead');
    await pressButton('Archive');
    await pressButton('Back');
    await pressControl('checkbox', 'Archived');

    expect(screen.getByRole('button', { name: 'Bella, Mare, Archived · sold' })).toBeOnTheScreen();
  });
});
