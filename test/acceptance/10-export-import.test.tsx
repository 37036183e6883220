import { createFakeServices } from '@dev/fakes/createFakeServices';
import { launchApp, pressButton, pressControl } from '@test/appDriver';
import { createDeviceWithMare, readAllData } from '@test/factories/backup';
import { insertFinishedFoaling, insertPregnancy } from '@test/factories/breeding';
import { screen } from '@testing-library/react-native';

import { openDatabase } from '@/storage/openDatabase';

it('returns all records and byte-identical photos after export, reinstall and import', async () => {
  const oldDevice = await createDeviceWithMare('Luna');
  const { covering } = await insertPregnancy(oldDevice.database);
  await insertFinishedFoaling(oldDevice.database, covering.id, [{}, {}]);
  await launchApp(oldDevice.services);
  await pressControl('tab', 'Settings');
  await pressButton(/^Backup and restore/);
  await pressButton(/^Export a backup file/);
  screen.unmount();

  const services = createFakeServices();
  services.filePicker.queuedFiles.push(...oldDevice.services.shareSheet.sharedFiles);
  await launchApp(services);
  await pressButton('Restore from a backup');
  await pressButton('Choose a file');
  await pressButton('Restore');

  expect(await screen.findByRole('button', { name: /^Luna,/ })).toBeOnTheScreen();
  expect(await readAllData({ services, database: await openDatabase(services) })).toEqual(await readAllData(oldDevice));
});
