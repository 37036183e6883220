import { flushUpdates, launchApp, openHorse, pressButton, pressControl, typeText } from '@test/appDriver';
import { insertMare, insertStallion } from '@test/factories/horses';
import { insertHalfSiblings, insertPair, insertSire, saveTestResults } from '@test/factories/pedigree';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { fireEvent, screen, within } from '@testing-library/react-native';

let services: TestDevice['services'];
let database: TestDevice['database'];
beforeEach(async () => {
  ({ services, database } = await createTestDevice());
});

async function openMenuItem(label: string, horseName = 'Bella') {
  await launchApp(services);
  await openHorse(horseName);
  await pressButton('More actions');
  await pressButton(label);
}

async function openPlanWithComet() {
  await openMenuItem('Plan a mating');
  await pressButton(/^Comet/);
}

async function openCoveringWithComet(mareName: string) {
  await launchApp(services);
  await openHorse(mareName, 'Breeding');
  await pressButton('Add covering');
  await pressButton('Stallion: Choose');
  await pressControl('radio', 'Comet');
}

describe('pedigree screen', () => {
  it('fills an empty slot with a typed name', async () => {
    await insertMare(database);
    await openMenuItem('Pedigree');

    await pressButton('Dam of Bella: Add dam');
    await typeText('Search', 'Luna');
    await pressButton('Add “Luna” as an ancestor');

    expect(screen.getByRole('button', { name: 'Dam of Bella: Luna' })).toBeOnTheScreen();
  });

  it.each(['Sire of Bella: Orion · Name only', 'Orion: Add parents'])(
    'gives a name-only parent slots of its own through "%s"',
    async (buttonName) => {
      await insertMare(database, { sireName: 'Orion' });
      await openMenuItem('Pedigree');

      await pressButton(buttonName);
      await pressButton('Add “Orion” as an ancestor');

      expect(screen.getByRole('button', { name: 'Sire of Orion: Add sire' })).toBeOnTheScreen();
    },
  );

  it('lets the user choose between horses of the same name', async () => {
    await insertMare(database, { sireName: 'Orion' });
    await insertSire(database, 'Orion', { birthDate: '1990' });
    await insertSire(database, 'ORION', { birthDate: '2001' });
    await openMenuItem('Pedigree');

    await pressButton('Choose a horse');
    await pressControl('radio', 'ORION');

    expect(screen.getByRole('button', { name: 'Sire of Bella: ORION · 2001' })).toBeOnTheScreen();
  });

  it('explains why a descendant cannot be the sire', async () => {
    await insertStallion(database, { damId: (await insertMare(database)).id });
    await openMenuItem('Pedigree');

    await pressButton('Sire of Bella: Add sire');
    await pressControl('radio', 'Comet');

    expect(services.dialogService.openDialog?.message).toBe('A horse cannot be its own ancestor.');
  });
});

describe('mating planner', () => {
  it('shows half-siblings by a typed name as unknown', async () => {
    await insertPair(database, { sireName: 'Orion' });

    await openPlanWithComet();

    expect(screen.getByLabelText('Inbreeding of the foal: Unknown')).toBeOnTheScreen();
  });

  it('recalculates after linking a typed name to its horse', async () => {
    await insertPair(database, { sireName: 'Orion' });
    await insertSire(database);
    await openPlanWithComet();

    await pressButton('Link to Orion');

    expect(screen.getByLabelText('Inbreeding of the foal: At least 12.5%')).toBeOnTheScreen();
  });

  it('returns to the ranking that opened it instead of stacking another', async () => {
    await insertPair(database);
    await openPlanWithComet();

    await pressButton('Compare stallions');
    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  it('asks for the mare when it starts from a stallion', async () => {
    await insertHalfSiblings(database);
    await openMenuItem('Plan a mating', 'Comet');

    await pressButton('Choose a mare');
    await pressControl('radio', 'Bella');

    expect(screen.getByLabelText('Inbreeding of the foal: 12.5%')).toBeOnTheScreen();
  });

  it('names the untested partner of a carrier', async () => {
    await saveTestResults(database, (await insertPair(database)).mare.id, { wffs: 'oneCopy' });

    await openPlanWithComet();

    expect(screen.getAllByText(/^Comet has not been tested\..*25%/)[0]).toBeOnTheScreen();
  });

  it('updates the risk after a test result is entered', async () => {
    await saveTestResults(database, (await insertPair(database)).mare.id, { wffs: 'oneCopy' });
    await openPlanWithComet();

    await pressButton('Tests of Comet');
    fireEvent.press(within(screen.getByLabelText('WFFS')).getByRole('radio', { name: 'Carrier' }));
    await flushUpdates();
    await pressButton('Save');

    expect(screen.getAllByText('25% chance of an affected foal.')[0]).toBeOnTheScreen();
  });
});

describe('covering form', () => {
  it('shows the coefficient of the chosen stallion', async () => {
    await insertHalfSiblings(database);

    await openCoveringWithComet('Bella');

    expect(screen.getByText('Inbreeding of the foal: 12.5%')).toBeOnTheScreen();
  });

  it('calculates an embryo transfer from the donor mare', async () => {
    await insertHalfSiblings(database);
    await insertMare(database, { name: 'Hazel' });
    await openCoveringWithComet('Hazel');

    await pressButton(/^Method:/);
    await pressControl('radio', 'Embryo transfer');
    await pressButton('Donor mare: Choose');
    await pressControl('radio', 'Bella');

    expect(screen.getByText('Inbreeding of the foal: 12.5%')).toBeOnTheScreen();
  });

  it('opens the planner without the button for a second covering', async () => {
    await insertHalfSiblings(database);
    await openCoveringWithComet('Bella');

    await pressButton(/See pedigree and risks/);

    expect(screen.getByText('Orion is on both sides')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record this covering' })).toBeNull();
  });
});
