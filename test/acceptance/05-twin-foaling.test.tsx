import { launchApp, openHorse, pressButton, pressControl } from '@test/appDriver';
import { insertPregnancy } from '@test/factories/breeding';
import { createTestDevice } from '@test/testDevice';

import { listOffspring } from '@/storage/repositories/horses/horseLists';
import { getHorse } from '@/storage/repositories/horses/horses';

it('creates two linked foals out of Bella by Comet', async () => {
  const { services, database } = await createTestDevice();
  const { mare, stallion } = await insertPregnancy(database);
  await launchApp(services);
  await openHorse('Bella', 'Breeding');
  await pressButton('Open pregnancy');

  await pressButton('Record foaling');
  await pressButton('The foal is born');
  await pressControl('radio', 'Filly');
  await pressControl('radio', 'Twins');
  await pressControl('radio', 'Foal 2');
  await pressButton('The foal is born');
  await pressControl('radio', 'Colt');
  await pressButton('Finish foaling');

  const foals = await Promise.all((await listOffspring(database, mare.id)).map(({ id }) => getHorse(database, id)));
  expect(foals).toMatchObject([
    { name: 'Bella’s foal 2026 (1)', sex: 'mare', damId: mare.id, sireId: stallion.id, twinOfId: foals[1]?.id },
    { name: 'Bella’s foal 2026 (2)', sex: 'stallion', damId: mare.id, sireId: stallion.id, twinOfId: foals[0]?.id },
  ]);
});
