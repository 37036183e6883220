import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailComposer } from '@/services/MailComposer';

import { deviceLogger } from './logger';

export const deviceMailComposer: MailComposer = {
  async openDraft({ recipient, subject, body }) {
    if (!(await isAvailableAsync())) return 'unavailable';
    try {
      await composeAsync({ recipients: [recipient], subject, body });
      return 'opened';
    } catch (error) {
      // Android throws when no mail client is installed.
      deviceLogger.logError('Opening a mail draft', error);
      return 'unavailable';
    }
  },
};
