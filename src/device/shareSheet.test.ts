import { createFakeServices } from '@dev/fakes/createFakeServices';
import { shareAsync } from 'expo-sharing';

import { createDeviceShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a stored file by its URI', async () => {
  await createDeviceShareSheet(createFakeServices().fileStore).shareFile('temporary/Bella.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('memory://temporary/Bella.pdf', { mimeType: 'application/pdf' });
});
