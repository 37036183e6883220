import { launchApp, openHorse, pressButton, pressControl, pressDialogButton, typeText } from '@test/appDriver';
import { insertAttachment, PDF_BYTES } from '@test/factories/documents';
import { insertFoal } from '@test/factories/horses';
import { insertPair } from '@test/factories/pedigree';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

/** The stable has the mare Bella with an attached passport, the stallion Comet and the foal Cinnamon. */
async function openDocuments(horseName = 'Bella') {
  const device = await createTestDevice();
  const { mare } = await insertPair(device.database);
  await insertFoal(device.database);
  await insertAttachment(device, mare.id);
  await launchApp(device.services);
  await openHorse(horseName, 'Documents');
  return device.services;
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

describe('exports', () => {
  it.each([
    ['Health-record-Bella.pdf', 'the section', 'Bella', [/^Health record/]],
    ['Foal-record-Cinnamon.pdf', 'the menu', 'Cinnamon', ['More actions', 'Export foal record PDF']],
    [
      'Planned-mating-Comet-Bella.pdf',
      'the planner',
      'Bella',
      ['More actions', 'Plan a mating', /^Comet/, 'Export pedigree PDF'],
    ],
  ])('shares %s from %s', async (name, _origin, horseName, buttonNames) => {
    const { shareSheet } = await openDocuments(horseName);

    await pressButtons(...buttonNames);

    expect(shareSheet.sharedFiles).toMatchObject([{ name, mimeType: 'application/pdf' }]);
  });

  it('shares the pedigree from its screen', async () => {
    const { shareSheet } = await openDocuments();
    await pressControl('tab', 'Profile');

    await pressButtons('View pedigree', 'Export pedigree PDF');

    expect(shareSheet.sharedFiles).toMatchObject([{ name: 'Pedigree-Bella.pdf' }]);
  });

  it('offers no foal record for a mare', async () => {
    await openDocuments();

    expect(screen.queryByText('Foal record')).toBeNull();
  });

  it('shows progress for one export at a time', async () => {
    const { pdfPrinter } = await openDocuments();
    jest.spyOn(pdfPrinter, 'printToFile').mockReturnValue(new Promise(() => undefined));

    await pressButtons(/^Health record/, /^Pedigree/);

    expect(screen.getAllByLabelText('Creating the document')).toHaveLength(1);
  });

  it('reports a full disk', async () => {
    const { faults, dialogService } = await openDocuments();
    faults.failWhen((operation) => operation.startsWith('write temporary/'));

    await pressButton(/^Health record/);

    expect(dialogService.openDialog).toMatchObject({
      title: 'The file could not be exported',
      message: 'The phone has no free space. Free some up and try again.',
    });
  });
});

describe('attachments', () => {
  it('titles a picked file by its name', async () => {
    const { filePicker } = await openDocuments();
    filePicker.queuedFiles.push({ name: 'DNA test.pdf', bytes: PDF_BYTES });

    await pressButtons('Attach papers', 'Choose a PDF or image file');

    expect(screen.getByText('DNA test')).toBeOnTheScreen();
  });

  it('names the limit for a file that is too large', async () => {
    const { filePicker, dialogService } = await openDocuments();
    filePicker.queuedFiles.push({ name: 'X-rays.pdf', bytes: new Uint8Array(20_000_001) });

    await pressButtons('Attach papers', 'Choose a PDF or image file');

    expect(dialogService.openDialog?.message).toContain('the limit of 20 MB');
  });

  it('explains a denied camera', async () => {
    const { photoPicker, dialogService } = await openDocuments();
    photoPicker.behaviour = 'denied';

    await pressButtons('Attach papers', 'Take a photo');

    expect(dialogService.openDialog?.title).toBe('No access to the camera');
  });

  it('opens a photo in the viewer', async () => {
    await openDocuments();

    await pressButtons('Attach papers', 'Take a photo', /^Photo/);

    expect(screen.getByRole('heading', { name: 'Photo' })).toBeOnTheScreen();
  });

  it('opens a PDF through the share sheet', async () => {
    const { shareSheet } = await openDocuments();

    await pressButton(/^Passport/);

    expect(shareSheet.sharedFiles).toEqual([
      { name: 'Passport-Bella.pdf', mimeType: 'application/pdf', bytes: PDF_BYTES },
    ]);
  });

  it('reports a PDF whose file is missing', async () => {
    const { fileStore, dialogService } = await openDocuments();
    fileStore.files.clear();

    await pressButton(/^Passport/);

    expect(dialogService.openDialog?.message).toContain('no longer on the phone');
  });

  it('renames an attachment', async () => {
    await openDocuments();

    await pressButton('Edit: Passport');
    await typeText(/^Title/, 'Old passport');
    await pressButton('Save');

    expect(screen.getByText('Old passport')).toBeOnTheScreen();
  });

  it('deletes an attachment after confirmation', async () => {
    const services = await openDocuments();

    await pressButtons('Edit: Passport', 'Delete this record');
    await pressDialogButton(services, 'Delete');

    expect(screen.getByText(/^Keep a photo or PDF/)).toBeOnTheScreen();
  });
});
