import { flushUpdates, launchApp, openHorse, pressButton, pressControl } from '@test/appDriver';
import { insertHeat, insertPregnancy } from '@test/factories/breeding';
import { insertFoal, insertMare, insertStallion } from '@test/factories/horses';
import { createTestDevice } from '@test/testDevice';
import { act, fireEvent, screen } from '@testing-library/react-native';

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

it('opens one screen for a double tap on a horse', async () => {
  const { services, database } = await createTestDevice();
  await insertMare(database);
  await launchApp(services);
  const horseCard = await screen.findByRole('button', { name: /^Bella,/ });

  await act(async () => {
    fireEvent.press(horseCard);
    fireEvent.press(horseCard);
  });
  await flushUpdates();
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Horses' })).toBeOnTheScreen();
});

describe('a gelding', () => {
  async function geldStallionWithCovering() {
    const { services, database } = await createTestDevice();
    await insertPregnancy(database);
    await launchApp(services);
    await openHorse('Comet');
    await pressButton('Edit horse');
    await pressControl('radio', 'Gelding');
    await pressButton('Save horse');
    await pressControl('tab', 'Coverings');
  }

  it('keeps his coverings', async () => {
    await geldStallionWithCovering();

    expect(screen.getByRole('button', { name: /^Bella/ })).toBeOnTheScreen();
  });

  it('is offered no new covering', async () => {
    await geldStallionWithCovering();

    expect(screen.queryByRole('button', { name: 'Add covering' })).toBeNull();
  });

  it('has no Coverings section without coverings', async () => {
    const { services, database } = await createTestDevice();
    await insertStallion(database, { sex: 'gelding' });
    await launchApp(services);

    await openHorse('Comet', 'Profile');

    expect(screen.queryByRole('tab', { name: 'Coverings' })).toBeNull();
  });
});

describe('deleting', () => {
  it('closes one screen when the user goes back during the write', async () => {
    const { services, database } = await createTestDevice();
    await insertFoal(database, { damId: (await insertMare(database)).id });
    await launchApp(services);
    await openHorse('Bella', 'Offspring');
    await openHorse('Cinnamon');
    const backButton = screen.getByRole('button', { name: 'Back' });
    await pressButton('More actions');
    await pressButton('Delete');

    fireEvent.press(screen.getByRole('button', { name: 'Delete for good' }));
    fireEvent.press(backButton);
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Bella' })).toBeOnTheScreen();
  });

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
