import { launchApp, openHorse, pressButton } from '@test/appDriver';
import { readDocxText, readPrintedText } from '@test/factories/documents';
import { createReservedFoalDevice } from '@test/factories/sales';
import { waitFor } from '@testing-library/react-native';

it.each([
  ['Export PDF', 'Reservation-contract-Cinnamon-Buyer-A.pdf', readPrintedText],
  ['Export Word', 'Reservation-contract-Cinnamon-Buyer-A.docx', readDocxText],
])('%s shares %s with the foal and buyer data', async (buttonName, expectedFileName, readText) => {
  const { services } = await createReservedFoalDevice();
  const { sharedFiles } = services.shareSheet;
  await launchApp(services);
  await openHorse('Cinnamon', 'Documents');
  await pressButton(/^Reservation contract/);

  await pressButton(buttonName);

  await waitFor(() => expect(sharedFiles.map(({ name }) => name)).toEqual([expectedFileName]));
  expect(readText(sharedFiles[0]?.bytes)).toMatch(/Name Buyer A .* Horse Name Cinnamon .* Price €12,000.00/);
});
