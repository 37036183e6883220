import { launchApp, pressButton, pressControl, pressDialogButton } from '@test/appDriver';
import { createXlsx, encodeText, readFixture } from '@test/factories/importer';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { TEMPORARY_DIRECTORY } from '@/services/FileStore';
import { listStoredIdentities } from '@/storage/repositories/importer/storedIdentities';

// With Node's Buffer present, the decoder mistakes Expo's UTF-8-only TextDecoder for Node's. Hermes has no Buffer.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  let decoderModule: unknown;
  Object.assign(globalThis, { Buffer: undefined });
  jest.isolateModules(() => {
    decoderModule = jest.requireActual('@exodus/bytes/encoding-lite.js');
  });
  globalThis.Buffer = nodeBuffer;
  return decoderModule;
});

async function openImportScreen(bytes: Uint8Array) {
  const device = await createTestDevice();
  device.services.filePicker.queuedFiles.push({ name: 'herd.csv', bytes });
  await launchApp(device.services);
  await pressButton('Import from a spreadsheet');
  return device;
}

async function openPreview(bytes = readFixture('herd.csv')) {
  const device = await openImportScreen(bytes);
  await pressButton('Choose a file');
  return device;
}

describe('HorseImportScreen', () => {
  it('imports a file from the empty Horses list', async () => {
    await openPreview();

    await pressButton('Import 4 horses');
    await pressButton('Show my horses');

    expect(screen.getByRole('button', { name: /^Amber, Mare, Hanoverian/ })).toBeOnTheScreen();
  });

  it('reads XLSX with the TextDecoder that Expo installs', async () => {
    await openPreview(createXlsx({ Herd: [['Name'], ['Šárka']] }));

    expect(await screen.findByText('To import: 1')).toBeOnTheScreen();
  });

  it('undoes the import', async () => {
    const { services, database } = await openPreview();
    await pressButton('Import 4 horses');

    await pressButton('Undo import');
    await pressDialogButton(services, 'Undo import');

    expect(await listStoredIdentities(database)).toEqual([]);
  });

  it('blocks the import while questions are open', async () => {
    await openPreview(readFixture('stud-list.csv'));

    expect(screen.getByText('Answer 2 questions first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d+ horses$/ })).toBeNull();
  });

  it('imports with the chosen encoding', async () => {
    const { database } = await openPreview(
      new Uint8Array(Buffer.from('Jm\xe9no;Pohlav\xed\nJi\xf8ina;klisna', 'latin1')),
    );

    await pressButton('Encoding: Choose');
    await pressControl('radio', 'Central European (Windows)');
    await pressButton('Import 1 horse');

    expect(await listStoredIdentities(database)).toMatchObject([{ name: 'Jiřina', sex: 'mare' }]);
  });

  it('imports with a changed mapping', async () => {
    const { database } = await openPreview(encodeText('Name,Sex,Mum\nAmber,Mare,Luna'));

    await pressButton('Mum: Notes');
    await pressControl('radio', 'Dam');
    await pressButton('Import 1 horse');

    expect(await listStoredIdentities(database)).toMatchObject([{ damName: 'Luna' }]);
  });

  it('refuses a file over 10 MB without reading it', async () => {
    const { services } = await openImportScreen(new Uint8Array(10 * 1024 * 1024 + 1));
    const readBytes = jest.spyOn(services.fileStore, 'readBytes');

    await pressButton('Choose a file');

    expect(services.dialogService.openDialog?.message).toContain('larger than 10 MB');
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('deletes its copy of the picked file', async () => {
    const { services } = await openPreview();

    expect(await services.fileStore.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  it('keeps the preview after a failed save', async () => {
    const { services } = await openPreview();
    services.faults.failWhen((operation) => operation.startsWith('INSERT'));

    await pressButton('Import 4 horses');
    await pressDialogButton(services, 'OK');

    expect(screen.getByRole('button', { name: 'Import 4 horses' })).toBeEnabled();
  });
});
