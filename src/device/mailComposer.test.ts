import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { deviceMailComposer } from './mailComposer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn(async () => true) }));
jest.mock('./logger');

const DRAFT = { recipient: 'support@example.com', subject: 'Subject', body: 'Body' };

it('opens a draft', async () => {
  expect(await deviceMailComposer.openDraft(DRAFT)).toBe('opened');
  expect(composeAsync).toHaveBeenCalledWith({ recipients: ['support@example.com'], subject: 'Subject', body: 'Body' });
});

it('is unavailable without a mail account', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(false);

  expect(await deviceMailComposer.openDraft(DRAFT)).toBe('unavailable');
});

it('is unavailable when no mail client handles the draft', async () => {
  jest.mocked(composeAsync).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  expect(await deviceMailComposer.openDraft(DRAFT)).toBe('unavailable');
});
